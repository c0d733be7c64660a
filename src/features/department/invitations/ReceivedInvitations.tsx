import type { Invitation } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { useReceivedInvitations } from '../../../shared/hooks/department/useInvitations';
import { colors } from '../../../shared/theme';
import { useInvitationAnswers } from './useInvitationAnswers';

/** A card for each invitation that waits for the user's answer. */
export function ReceivedInvitations() {
  const { data: invitations = [] } = useReceivedInvitations();
  return invitations.map((invitation) => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}

function InvitationCard({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation();
  const { accept, decline, isAccepting, isDeclining } = useInvitationAnswers();

  return (
    <Card style={styles.card}>
      <Row
        icon="email"
        tone="green"
        label={t('department.invitation.title', { department: invitation.departmentName })}
        hint={t('department.invitation.from', { owner: invitation.ownerName })}
      />
      <ButtonRow>
        <Button
          label={t('department.invitation.decline')}
          variant="outline"
          compact
          busy={isDeclining}
          disabled={isAccepting}
          onPress={() => decline(invitation)}
        />
        <Button
          label={t('department.invitation.accept')}
          compact
          busy={isAccepting}
          disabled={isDeclining}
          onPress={() => accept(invitation)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.action },
});
