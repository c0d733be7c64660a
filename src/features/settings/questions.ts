/** What Settings says before each step that takes something away. */
import type { DepartmentUser } from '../../shared/hooks/account/useUser';
import { t } from '../../shared/i18n';
import { choose, confirm } from '../../store/dialog';

function withWarning(
  message: string,
  warning: 'queue.willBeLost' | 'settings.signOut.waiting',
  count: number,
): string {
  return count > 0 ? `${t(warning, { count })}\n\n${message}` : message;
}

export function confirmLeave(user: DepartmentUser, waitingCount: number) {
  const message = t(user.role === 'staff' ? 'settings.leave.staff' : 'settings.leave.student');
  return confirm({
    icon: 'leave',
    tone: 'red',
    title: t('settings.leave.title', { department: user.departmentName }),
    message: withWarning(message, 'queue.willBeLost', waitingCount),
    action: t('settings.leave.action'),
  });
}

export function confirmSignOut(waitingCount: number) {
  return confirm({
    icon: 'signOut',
    tone: waitingCount > 0 ? 'amber' : 'grey',
    title: t('settings.signOut.title'),
    message: withWarning(t('settings.signOut.message'), 'settings.signOut.waiting', waitingCount),
    action: t('settings.signOut.label'),
  });
}

export function confirmDeleteAccount() {
  return confirm({
    icon: 'delete',
    tone: 'red',
    title: t('settings.deleteAccount.title'),
    message: t('settings.deleteAccount.message'),
    action: t('settings.deleteAccount.label'),
  });
}

export function chooseOwnersWayOut({ departmentName }: DepartmentUser) {
  return choose(
    {
      icon: 'department',
      tone: 'amber',
      title: t('settings.owner.title', { department: departmentName }),
      message: t('settings.owner.message'),
    },
    [
      { answer: 'transfer', label: t('settings.owner.transfer'), variant: 'primary' },
      { answer: 'delete', label: t('department.delete.title'), variant: 'outline' },
      { answer: 'stay', label: t('common.cancel'), variant: 'quiet' },
    ],
  );
}
