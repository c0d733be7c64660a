import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../shared/components/Row';
import { signOut, useDeleteAccount } from '../../shared/hooks/account/useAccount';
import { isInDepartment, useUser, type DepartmentUser } from '../../shared/hooks/account/useUser';
import { useLeaveDepartment } from '../../shared/hooks/department/useJoining';
import { useWaitingCount } from '../../shared/hooks/queue/useQueue';
import { showErrorToast } from '../../store/toast';
import {
  chooseOwnersWayOut,
  confirmDeleteAccount,
  confirmLeave,
  confirmSignOut,
} from './questions';
import { Section } from './Section';

export function AccountSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useUser();
  const waitingCount = useWaitingCount();
  const leaving = useLeaveDepartment();
  const deleting = useDeleteAccount(user.id);

  async function handOverFirst(owner: DepartmentUser) {
    const way = await chooseOwnersWayOut(owner);
    if (way === 'transfer') navigate('Members', { group: 'staff' });
    if (way === 'delete') navigate('DeleteDepartment');
  }

  async function askToLeave(member: DepartmentUser) {
    if (member.isOwner) return handOverFirst(member);
    if (await confirmLeave(member, waitingCount)) leaving.mutateAsync().catch(showErrorToast);
  }

  async function askToSignOut() {
    if (await confirmSignOut(waitingCount)) await signOut();
  }

  async function askToDeleteAccount() {
    if (isInDepartment(user) && user.isOwner) return handOverFirst(user);
    if (await confirmDeleteAccount()) deleting.mutateAsync().catch(showErrorToast);
  }

  return (
    <Section title={t('settings.sections.account')}>
      {isInDepartment(user) && (
        <LinkRow
          icon="leave"
          tone="amber"
          label={t('settings.leave.label')}
          busy={leaving.isPending}
          onPress={() => askToLeave(user)}
        />
      )}
      <LinkRow
        icon="signOut"
        tone="grey"
        label={t('settings.signOut.label')}
        onPress={askToSignOut}
      />
      {user.isOwner && (
        <LinkRow
          icon="department"
          tone="red"
          label={t('department.delete.title')}
          onPress={() => navigate('DeleteDepartment')}
        />
      )}
      <LinkRow
        icon="delete"
        tone="red"
        label={t('settings.deleteAccount.label')}
        busy={deleting.isPending}
        onPress={askToDeleteAccount}
      />
    </Section>
  );
}
