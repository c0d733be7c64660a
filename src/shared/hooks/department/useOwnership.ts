import { showToast } from '../../../store/toast';
import { t } from '../../i18n';
import { fetchMe, updateMe } from '../../services/account';
import { createDepartment, deleteDepartment, transferOwnership } from '../../services/departments';
import { useUserMutation } from '../account/useAccount';
import { useMember, useUser } from '../account/useUser';

/** Somebody who picked "I'm a student" by mistake becomes staff by creating a department. */
export function useCreateDepartment() {
  const { role } = useUser();
  return useUserMutation(async (name: string) => {
    if (role !== 'staff') await updateMe({ role: 'staff' });
    await createDepartment(name);
    return fetchMe();
  });
}

export function useTransferOwnership() {
  const { departmentId } = useMember();
  return useUserMutation((userId: string) => transferOwnership(departmentId, userId));
}

export function useDeleteDepartment() {
  const { departmentId, departmentName } = useMember();
  return useUserMutation(async (typedName: string) => {
    const user = await deleteDepartment(departmentId, typedName);
    showToast(t('department.delete.deleted', { department: departmentName }));
    return user;
  });
}
