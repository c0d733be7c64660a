import type { Invitation } from '@pinweek/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { RowsCard } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { LinkRow, Row } from '../../../shared/components/Row';
import { TextLink } from '../../../shared/components/TextLink';
import {
  useDeleteInvitation,
  useSentInvitations,
} from '../../../shared/hooks/department/useInvitations';
import { formatDay } from '../../../shared/utils/dates';
import { confirm } from '../../../store/dialog';
import { showErrorToast } from '../../../store/toast';

/** The owner's way to invite a colleague, and the invitations that have no answer yet. */
export function SentInvitations() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: invitations, isLoadingError, refetch } = useSentInvitations();
  const deletion = useDeleteInvitation();

  async function withdraw({ id, email }: Invitation) {
    const isSure = await confirm({
      icon: 'email',
      tone: 'red',
      title: t('department.invite.withdrawTitle'),
      message: t('department.invite.withdrawMessage', { email }),
      action: t('department.invite.withdraw'),
    });
    if (isSure) await deletion.mutateAsync(id);
  }

  return (
    <RowsCard>
      <LinkRow
        icon="invite"
        tone="green"
        label={t('department.invite.title')}
        onPress={() => navigation.navigate('InviteColleague')}
      />
      {isLoadingError && (
        <Banner icon="error" tone="red" message={t('department.invite.loadFailed')}>
          <TextLink label={t('common.retry')} onPress={refetch} />
        </Banner>
      )}
      {invitations?.map((invitation) => (
        <Row
          key={invitation.id}
          icon="clock"
          tone="amber"
          label={invitation.email}
          hint={t('department.invite.sentOn', { day: formatDay(invitation.createdAt) })}
        >
          <IconButton
            icon="close"
            label={t('department.invite.withdrawFrom', { email: invitation.email })}
            onPress={() => withdraw(invitation).catch(showErrorToast)}
          />
        </Row>
      ))}
    </RowsCard>
  );
}
