import type { Invitation } from '@pinweek/contract';
import { useEffect, useEffectEvent } from 'react';
import { useReceivedInvitations } from '../../../shared/hooks/department/useInvitations';
import { t } from '../../../shared/i18n';
import { choose } from '../../../store/dialog';
import { useSeenNewsStore } from '../../../store/seenNews';
import { showErrorToast, showToast } from '../../../store/toast';
import { useInvitationAnswers } from './useInvitationAnswers';

function askAbout({ departmentName, ownerName }: Invitation) {
  return choose(
    {
      icon: 'email',
      tone: 'blue',
      title: t('department.invitation.title', { department: departmentName }),
      message: t('department.invitation.offer', { owner: ownerName }),
    },
    [
      { answer: 'accept', label: t('department.invitation.accept'), variant: 'primary' },
      { answer: 'decline', label: t('department.invitation.decline'), variant: 'outline' },
      { answer: null, label: t('common.notNow'), variant: 'quiet' },
    ],
  );
}

/** A member never passes the screens that list invitations, so each is brought to them once. */
export function useInvitationOffers(): void {
  const { data: invitations } = useReceivedInvitations();
  const answers = useInvitationAnswers();

  const offer = useEffectEvent(async (invitation: Invitation) => {
    const answer = await askAbout(invitation);
    if (answer) await answers[answer](invitation);
    else showToast(t('department.invitation.kept'));
  });

  useEffect(() => {
    if (!invitations) return;
    const seenIds = useSeenNewsStore.getState().invitationIds;
    const unseen = invitations.filter(({ id }) => !seenIds.includes(id));
    if (unseen.length === 0) return;

    for (const invitation of unseen) void offer(invitation);
    const invitationIds = invitations.map(({ id }) => id);
    useSeenNewsStore.save(() => ({ invitationIds })).catch(showErrorToast);
  }, [invitations]);
}
