import { useEffect } from 'react';
import { closeMenu, useMenuStore, type MenuTarget } from '../../store/menu';
import { showToast } from '../../store/toast';
import { useServerEvent } from '../hooks/connection/useServerEvent';
import { useNotice } from '../hooks/notices/useNotice';
import { useOnActionSettled } from '../hooks/queue/useQueue';
import { t } from '../i18n';

function closeBecause(reason: string): void {
  closeMenu();
  showToast(reason);
}

function TargetWatch({ noticeId, commentId }: MenuTarget) {
  const { goneReason } = useNotice(noticeId);

  useEffect(() => {
    if (goneReason) closeBecause(t(`menu.closed.${goneReason}`));
  }, [goneReason]);

  useServerEvent('comment.changed', (event) => {
    if (event.commentId === commentId && !event.comment) closeBecause(t('menu.closed.comment'));
  });

  // Retry and Discard mean nothing once the notice is up.
  useOnActionSettled((_, action) => {
    if (action.id === noticeId) closeBecause(t('menu.closed.posted'));
  });

  return null;
}

/** Closes the open menu, and says why, when its notice or comment disappears. It draws nothing. */
export function MenuWatch() {
  const target = useMenuStore(({ menu }) => menu?.target);
  return target ? <TargetWatch {...target} /> : null;
}
