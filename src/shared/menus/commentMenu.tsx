import { commentActions, type Actor, type CommentAction } from '@pinweek/contract';
import { openMenu, type MenuItem } from '../../store/menu';
import { Age } from '../components/notice/NoticeTimes';
import { Text } from '../components/Text';
import { t } from '../i18n';
import { colors } from '../theme';
import {
  confirmDelete,
  confirmReport,
  hide,
  restore,
  type CommentOnNotice,
} from './commentCommands';
import { copyItem } from './copyItem';

function reportItem(comment: CommentOnNotice): MenuItem {
  const item: MenuItem = {
    icon: 'report',
    tone: 'amber',
    label: t('menu.comment.report'),
    hint: t('menu.comment.reportHint'),
    onPress: () => confirmReport(comment),
  };
  if (!comment.reportedByMe) return item;
  return {
    ...item,
    icon: 'check',
    tone: 'grey',
    label: t('comments.reported'),
    hint: t('menu.comment.reportedHint'),
    disabled: true,
  };
}

function commentItems(user: Actor, comment: CommentOnNotice): MenuItem[] {
  const items: Record<CommentAction, MenuItem> = {
    copy: copyItem(comment.text),
    report: reportItem(comment),
    hide: {
      icon: 'hide',
      tone: 'amber',
      label: t('menu.comment.hide'),
      hint: t('menu.comment.hideHint'),
      onPress: () => hide(comment),
    },
    restore: {
      icon: 'view',
      tone: 'green',
      label: t('menu.comment.restore'),
      hint: t('menu.comment.restoreHint'),
      onPress: () => restore(comment),
    },
    delete: {
      icon: 'delete',
      tone: 'red',
      label: t('common.delete'),
      onPress: () => confirmDelete(user, comment),
    },
  };
  return commentActions(user, comment).map((action) => items[action]);
}

function CommentHead({ comment }: { comment: CommentOnNotice }) {
  return (
    <>
      <Text variant="detail" color={colors.muted} numberOfLines={2}>
        <Text variant="detailStrong">{comment.authorName}</Text> · <Age of={comment.createdAt} />
      </Text>
      <Text numberOfLines={3}>{comment.text}</Text>
    </>
  );
}

export function openCommentMenu(user: Actor, comment: CommentOnNotice): void {
  openMenu({
    head: <CommentHead comment={comment} />,
    items: commentItems(user, comment),
    target: { noticeId: comment.noticeId, commentId: comment.id },
  });
}
