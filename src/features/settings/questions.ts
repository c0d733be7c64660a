/** What Settings says before each step that takes something away. */
import type { DepartmentUser } from '../../shared/hooks/useUser';
import { t } from '../../shared/i18n';
import { choose, confirm } from '../../store/dialog';

function withWaitingActions(message: string, step: 'leave' | 'signOut', count: number): string {
  if (count === 0) return message;
  const warning = t(`settings.${step}.waiting`, { count });
  return `${warning}\n\n${message}`;
}

export function confirmLeave(user: DepartmentUser, waitingCount: number) {
  const message = t(user.role === 'staff' ? 'settings.leave.staff' : 'settings.leave.student');
  return confirm({
    icon: 'leave',
    tone: 'red',
    title: t('settings.leave.title', { department: user.departmentName }),
    message: withWaitingActions(message, 'leave', waitingCount),
    action: t('settings.leave.action'),
  });
}

export function confirmSignOut(waitingCount: number) {
  return confirm({
    icon: 'signOut',
    tone: waitingCount > 0 ? 'amber' : 'grey',
    title: t('settings.signOut.title'),
    message: withWaitingActions(t('settings.signOut.message'), 'signOut', waitingCount),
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
      { answer: 'delete', label: t('settings.deleteDepartment'), variant: 'outline' },
      { answer: 'stay', label: t('common.cancel'), variant: 'quiet' },
    ],
  );
}
