/** What a user is asked, or told, before a code or an invitation changes where they belong. */
import { isStaffMember, type JoinPreview, type User } from '@pinweek/contract';
import { isInDepartment, type DepartmentUser } from '../../../shared/hooks/account/useUser';
import { t } from '../../../shared/i18n';
import { isWaiting } from '../../../shared/offline/queue/actions';
import { spaceTones } from '../../../shared/theme';
import { confirm, inform } from '../../../store/dialog';
import { useQueueStore } from '../../../store/queue';

/** Resolves to whether the user should be joined with the code. */
export function agreesToJoin(user: User, place: JoinPreview): Promise<boolean> {
  if (user.departmentId === place.departmentId) return agreesToMove(user, place);

  const department = place.departmentName;
  const outcome: string[] = [
    t('department.join.confirm.message', { space: t(`common.spaceInFull.${place.space}`) }),
  ];
  if (user.role === 'staff') outcome.push(t('department.join.confirm.notStaff'));
  if (isInDepartment(user)) return agreesToLeave(user, department, outcome.join(' '));

  return confirm({
    icon: 'department',
    tone: spaceTones[place.space],
    title: t('department.join.confirm.title', { department }),
    message: outcome.join(' '),
    action: t('department.join.confirm.action'),
  });
}

/** For a code of the user's own department. */
async function agreesToMove(user: User, place: JoinPreview): Promise<boolean> {
  const names = { department: place.departmentName, space: t(`common.spaceInFull.${place.space}`) };

  if (user.space === null || user.space === place.space) {
    const reason = isStaffMember(user) ? 'works' : 'already';
    await inform({
      icon: 'check',
      tone: 'green',
      title: t(`department.join.${reason}.title`),
      message: t(`department.join.${reason}.message`, names),
    });
    return false;
  }

  const current = t(`common.spaceInFull.${user.space}`);
  return confirm({
    icon: 'move',
    tone: spaceTones[place.space],
    title: t('department.join.move.title', names),
    message: t('department.join.move.message', { ...names, current }),
    action: t('department.join.move.action'),
  });
}

/** For joining another department. `outcome` says what the user will be there. */
export async function agreesToLeave(
  user: DepartmentUser,
  department: string,
  outcome: string,
): Promise<boolean> {
  const names = { department, current: user.departmentName };

  if (user.isOwner) {
    await inform({
      icon: 'owner',
      tone: 'amber',
      title: t('department.join.owner.title', names),
      message: t('department.join.owner.message', names),
    });
    return false;
  }

  const paragraphs = [outcome, t('department.join.leave.message', names)];
  const count = useQueueStore.getState().actions.filter(isWaiting).length;
  if (count > 0) paragraphs.push(t('queue.willBeLost', { count }));

  return confirm({
    icon: 'leave',
    tone: count > 0 ? 'red' : 'amber',
    title: t('department.join.confirm.title', names),
    message: paragraphs.join('\n\n'),
    action: t('department.join.leave.action'),
  });
}
