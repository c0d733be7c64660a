import { t } from '../../shared/i18n';
import { fileOf, type PendingAction } from '../../shared/offline/queue';

/** An action in plain words: what it does, and to or with what. */
export function describeAction(action: PendingAction): { title: string; detail: string | null } {
  const { type, payload } = action;
  const file = fileOf(action);
  const withFile = file && t('pendingSync.withFile', { name: file.name });

  switch (type) {
    case 'createNotice':
      return { title: t(`pendingSync.action.${type}`, { title: payload.title }), detail: withFile };
    case 'editNotice':
    case 'deleteNotice':
      return {
        title: t(`pendingSync.action.${type}`, { title: payload.noticeTitle }),
        detail: withFile,
      };
    case 'hideComment':
    case 'restoreComment':
    case 'deleteComment':
      return {
        title: t(`pendingSync.action.${type}`),
        detail: t('pendingSync.commentOnNotice', {
          author: payload.authorName,
          title: payload.noticeTitle,
        }),
      };
    case 'toggleComments':
      return {
        title: t(`pendingSync.action.${payload.commentsEnabled ? 'commentsOn' : 'commentsOff'}`),
        detail:
          'space' in payload
            ? t('pendingSync.forSpace', { space: t(`common.spaceInFull.${payload.space}`) })
            : t('pendingSync.onNotice', { title: payload.noticeTitle }),
      };
  }
}
