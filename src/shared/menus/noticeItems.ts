import { noticeActions, type Actor, type Notice, type NoticeAction } from '@pinweek/contract';
import { useConnectionStore } from '../../store/connection';
import { confirm } from '../../store/dialog';
import type { MenuItem } from '../../store/menu';
import { showToast } from '../../store/toast';
import { downloadAttachment, shareAttachment } from '../attachments/handOver';
import { device } from '../device';
import { t } from '../i18n';
import {
  confirmDiscard,
  enqueue,
  findAction,
  retryAction,
  type PendingAction,
  type ShownNotice,
} from '../offline/queue';
import { copyItem } from './copyItem';

/** The parts of the menu that need the screen it was opened from. */
interface MenuScreen {
  compose(mode: 'edit' | 'postAgain'): void;
  onDeleted?(): void;
}

const textOf = ({ title, body }: Notice) => `${title}\n\n${body}`.trim();

function share(notice: ShownNotice): Promise<void> {
  return notice.attachment ? shareAttachment(notice) : device().sharing.shareText(textOf(notice));
}

async function switchComments({ id, title }: Notice, commentsEnabled: boolean): Promise<void> {
  const payload = { noticeId: id, noticeTitle: title, commentsEnabled };
  await enqueue({ type: 'toggleComments', payload });
  showToast(t(commentsEnabled ? 'menu.notice.turnedOn' : 'menu.notice.turnedOff'));
}

async function confirmDelete({ id, title }: Notice, screen: MenuScreen): Promise<void> {
  const isSure = await confirm({
    icon: 'delete',
    tone: 'red',
    title: t('menu.notice.deleteTitle'),
    message: t('menu.notice.deleteMessage', { title }),
    action: t('common.delete'),
  });
  if (!isSure) return;
  await enqueue({ type: 'deleteNotice', payload: { noticeId: id, noticeTitle: title } });
  showToast(t('menu.notice.deleted'));
  screen.onDeleted?.();
}

async function retry(post: PendingAction): Promise<void> {
  await retryAction(post.id);
  if (!useConnectionStore.getState().hasNetwork) showToast(t('menu.notice.sendsLater'));
}

function editItem({ compose }: MenuScreen): MenuItem {
  return { icon: 'edit', tone: 'blue', label: t('common.edit'), onPress: () => compose('edit') };
}

function unsentItems(post: PendingAction, screen: MenuScreen): MenuItem[] {
  // The post may have been tried since the menu opened, which changes the question.
  const discard = () => confirmDiscard(findAction(post.id) ?? post);
  return [
    editItem(screen),
    { icon: 'retry', tone: 'green', label: t('common.retry'), onPress: () => retry(post) },
    { icon: 'delete', tone: 'red', label: t('common.discard'), onPress: discard },
  ];
}

export function noticeItems(user: Actor, notice: ShownNotice, screen: MenuScreen): MenuItem[] {
  if (notice.unsent) return unsentItems(notice.unsent, screen);

  const items: Record<NoticeAction, MenuItem> = {
    edit: editItem(screen),
    postAgain: {
      icon: 'postAgain',
      tone: 'blue',
      label: t('menu.notice.postAgain'),
      hint: t('menu.notice.postAgainHint'),
      onPress: () => screen.compose('postAgain'),
    },
    switchComments: {
      icon: 'commentSwitch',
      tone: 'blue',
      label: t(notice.commentsEnabled ? 'menu.notice.turnOff' : 'menu.notice.turnOn'),
      onPress: () => switchComments(notice, !notice.commentsEnabled),
    },
    copy: copyItem(textOf(notice)),
    share: {
      icon: 'share',
      tone: 'grey',
      label: t(notice.attachment ? 'menu.notice.shareAttachment' : 'menu.notice.shareText'),
      onPress: () => share(notice),
    },
    download: {
      icon: 'download',
      tone: 'grey',
      label: t('attachment.download'),
      onPress: () => downloadAttachment(notice),
    },
    delete: {
      icon: 'delete',
      tone: 'red',
      label: t('common.delete'),
      onPress: () => confirmDelete(notice, screen),
    },
  };
  return noticeActions(user, notice).map((action) => items[action]);
}
