import { useMutation, useQuery } from '@tanstack/react-query';
import { refreshQueries } from '../../api/refreshQueries';
import {
  acceptInvitation,
  deleteInvitation,
  fetchReceivedInvitations,
  fetchSentInvitations,
  sendInvitation,
} from '../../services/invitations';
import { useUserMutation } from '../account/useAccount';
import { useMember } from '../account/useUser';
import { useServerEvent } from '../connection/useServerEvent';

const INVITATIONS = 'invitations';

const refreshInvitations = () => refreshQueries([INVITATIONS]);

export function useLiveInvitations(): void {
  useServerEvent('account.changed', refreshInvitations);
}

export function useReceivedInvitations() {
  return useQuery({ queryKey: [INVITATIONS, 'received'], queryFn: fetchReceivedInvitations });
}

/** For the owner. */
export function useSentInvitations() {
  const { departmentId } = useMember();
  return useQuery({
    queryKey: [INVITATIONS, 'sent'],
    queryFn: () => fetchSentInvitations(departmentId),
  });
}

export function useSendInvitation() {
  const { departmentId } = useMember();
  return useMutation({
    mutationFn: (email: string) => sendInvitation(departmentId, email),
    onSuccess: refreshInvitations,
  });
}

export function useAcceptInvitation() {
  return useUserMutation(acceptInvitation);
}

/** The owner withdraws an invitation this way, and the invited person declines it. */
export function useDeleteInvitation() {
  return useMutation({ mutationFn: deleteInvitation, onSuccess: refreshInvitations });
}
