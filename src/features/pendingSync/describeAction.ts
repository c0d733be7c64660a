import { t } from '../../shared/i18n';
import { fileOf, type PendingAction } from '../../shared/offline/queue';

const LONGEST_QUOTE = 40;

/** Enough of a title or a name to know it by. */
function brief(text: string): string {
  const characters = [...text];
  if (characters.length <= LONGEST_QUOTE) return text;
  return `${characters.slice(0, LONGEST_QUOTE).join('').trimEnd()}…`;
}

/** What an action does, in plain words. */
export function titleOf({ type, payload }: PendingAction): string {
  switch (type) {
    case 'createNotice':
      return t('pendingSync.action.createNotice', { title: brief(payload.title) });
    case 'editNotice':
    case 'deleteNotice':
      return t(`pendingSync.action.${type}`, { title: brief(payload.noticeTitle) });
    case 'toggleComments':
      return t(`pendingSync.action.${payload.commentsEnabled ? 'commentsOn' : 'commentsOff'}`);
    default:
      return t(`pendingSync.action.${type}`);
  }
}

/** What it acts on or carries, where its title does not say. */
export function detailOf(action: PendingAction): string | null {
  const { type, payload } = action;
  if ('space' in payload) {
    return t('pendingSync.forSpace', { space: t(`common.spaceInFull.${payload.space}`) });
  }
  if ('commentId' in payload) {
    const words = { author: brief(payload.authorName), title: brief(payload.noticeTitle) };
    return t('pendingSync.commentOnNotice', words);
  }
  if (type === 'toggleComments') {
    return t('pendingSync.onNotice', { title: brief(payload.noticeTitle) });
  }
  const file = fileOf(action);
  return file && t('pendingSync.withFile', { name: brief(file.name) });
}
