import type { Invitation } from '@pinweek/contract';
import { isInDepartment, useUser } from '../../../shared/hooks/account/useUser';
import {
  useAcceptInvitation,
  useDeleteInvitation,
} from '../../../shared/hooks/department/useInvitations';
import { t } from '../../../shared/i18n';
import { showErrorToast, showToast } from '../../../store/toast';
import { agreesToLeave } from '../join/questions';
import { explainingFailure } from '../join/useJoinWithCode';

export function useInvitationAnswers() {
  const user = useUser();
  const acceptance = useAcceptInvitation();
  const deletion = useDeleteInvitation();

  async function accept({ id, departmentId, departmentName }: Invitation): Promise<void> {
    const leaveCurrent = isInDepartment(user);
    if (leaveCurrent && user.departmentId !== departmentId) {
      const agrees = await agreesToLeave(user, departmentName, t('department.invitation.asStaff'));
      if (!agrees) return;
    }
    await explainingFailure(() => acceptance.mutateAsync({ id, leaveCurrent }));
  }

  function decline({ id }: Invitation): Promise<void> {
    return deletion
      .mutateAsync(id)
      .then(() => showToast(t('department.invitation.declined')), showErrorToast);
  }

  return { accept, decline, isAccepting: acceptance.isPending, isDeclining: deletion.isPending };
}
