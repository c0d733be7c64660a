import type { User } from '@pinweek/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { currentSession } from '../../../store/session';
import { showErrorToast, showToast } from '../../../store/toast';
import { tokenRefused } from '../../api/http';
import { queryClient } from '../../api/queryClient';
import { refreshQueries } from '../../api/refreshQueries';
import { device } from '../../device';
import { t } from '../../i18n';
import { deleteMe, fetchMe, requestCode, updateMe, verifyCode } from '../../services/account';
import {
  beginSession,
  endSession,
  finishSignOut,
  giveUpSession,
  updateSessionUser,
} from '../../session';
import { eraseAccountData } from '../../session/accountData';
import { useOnReconnect } from '../connection/useOnReconnect';
import { useServerEvent } from '../connection/useServerEvent';
import { useOnForeground } from '../ui/useOnForeground';

const ME = ['me'];

export function useRequestCode() {
  return useMutation({ mutationFn: requestCode });
}

export function useVerifyCode() {
  return useMutation({ mutationFn: verifyCode, onSuccess: beginSession });
}

/** For any call that answers with the changed user. */
export function useUserMutation<Input = void>(call: (input: Input) => Promise<User>) {
  return useMutation({
    mutationFn: call,
    // One at a time, so that the reply taken in last is the newest.
    scope: { id: 'user' },
    onSuccess: async (user) => {
      // A refresh that set out before this call would bring the old user back.
      await queryClient.cancelQueries({ queryKey: ME });
      await updateSessionUser(user);
    },
  });
}

export function useUpdateProfile() {
  return useUserMutation(updateMe);
}

/** Works with or without a connection, and shows its own error. */
export const signOut = () => giveUpSession().catch(showErrorToast);

const sendPendingSignOut = () => void finishSignOut().catch(device().reportError);

/** A sign-out made offline reaches the server at the next contact. */
export function useFinishSignOut(): void {
  useEffect(sendPendingSignOut, []);
  useOnReconnect(sendPendingSignOut);
  useOnForeground(sendPendingSignOut);
}

export function useDeleteAccount(userId: string) {
  return useMutation({
    mutationFn: deleteMe,
    onSuccess: async () => {
      await endSession();
      await eraseAccountData(userId);
      showToast(t('settings.deleteAccount.done'));
    },
  });
}

function endRefusedSession(token: string): void {
  if (token !== currentSession()?.token) return;
  showToast(t('signIn.lapsed'));
  void endSession();
}

/** Keeps the signed-in user in step with the server, and ends a sign-in that it no longer accepts. */
export function useAccountSync(): void {
  useQuery({
    queryKey: ME,
    queryFn: async ({ signal }) => {
      const user = await fetchMe();
      if (!signal.aborted) await updateSessionUser(user);
      return user;
    },
  });

  useServerEvent('account.changed', () => refreshQueries(ME));
  useEffect(() => tokenRefused.listen(endRefusedSession), []);
}
