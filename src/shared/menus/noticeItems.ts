import { noticeActions, type Actor, type Notice, type NoticeAction } from '@pinweek/contract';
import { useConnectionStore } from '../../store/connection';
import { confirm } from '../../store/dialog';
import type { MenuItem } from '../../store/menu';
import { showToast } from '../../store/toast';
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

type OpenCompose = (mode: 'edit' | 'postAgain') => void;

const textOf = ({ title, body }: Notice) => `${title}\n\n${body}`.trim();

async function switchComments({ id, title }: Notice, commentsEnabled: boolean): Promise<void> {
  const payload = { noticeId: id, noticeTitle: title, commentsEnabled };
  await enqueue({ type: 'toggleComments', payload });
  showToast(t(commentsEnabled ? 'menu.notice.turnedOn' : 'menu.notice.turnedOff'));
}

async function confirmDelete({ id, title }: Notice): Promise<void> {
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
}

async function retry(post: PendingAction): Promise<void> {
  await retryAction(post.id);
  if (!useConnectionStore.getState().hasNetwork) showToast(t('menu.notice.sendsLater'));
}

function editItem(compose: OpenCompose): MenuItem {
  return { icon: 'edit', tone: 'blue', label: t('common.edit'), onPress: () => compose('edit') };
}

function unsentItems(post: PendingAction, compose: OpenCompose): MenuItem[] {
  // The post may have been tried since the menu opened, which changes the question.
  const discard = () => confirmDiscard(findAction(post.id) ?? post);
  return [
    editItem(compose),
    { icon: 'retry', tone: 'green', label: t('common.retry'), onPress: () => retry(post) },
    { icon: 'delete', tone: 'red', label: t('common.discard'), onPress: discard },
  ];
}

export function noticeItems(user: Actor, notice: ShownNotice, compose: OpenCompose): MenuItem[] {
  if (notice.unsent) return unsentItems(notice.unsent, compose);

  const items: Record<Exclude<NoticeAction, 'download'>, MenuItem> = {
    edit: editItem(compose),
    postAgain: {
      icon: 'postAgain',
      tone: 'blue',
      label: t('menu.notice.postAgain'),
      hint: t('menu.notice.postAgainHint'),
      onPress: () => compose('postAgain'),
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
      label: t('menu.notice.shareText'),
      onPress: () => device().sharing.shareText(textOf(notice)),
    },
    delete: {
      icon: 'delete',
      tone: 'red',
      label: t('common.delete'),
      onPress: () => confirmDelete(notice),
    },
  };
  return noticeActions(user, notice)
    .filter((action) => action !== 'download')
    .map((action) => items[action]);
}
