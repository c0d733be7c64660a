import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useSessionStore } from '../../../store/session';
import { pollDue, socketOpened } from '../../api/socket';
import { device } from '../../device';
import { catchUpOnPushes, reportPushFault, stopPushes } from '../../push';
import { currentRecipient } from '../../push/recipient';
import { showPush, withdrawExpiredPushes, withdrawPush } from '../../push/tray';
import type { StackRoutes } from '../../routes';
import { useServerEvent } from '../connection/useServerEvent';
import { useOnForeground } from '../ui/useOnForeground';

const catchUp = () => void catchUpOnPushes().catch(reportPushFault);
const stop = () => void stopPushes().catch(reportPushFault);
const withdraw = (noticeId: string) => void withdrawPush(noticeId).catch(reportPushFault);
const withdrawExpired = () => void withdrawExpiredPushes().catch(reportPushFault);

/** Shows pushes while a member wants them. Mount it above sign-in, so that it sees a sign-out too. */
export function usePushDelivery(): void {
  const recipient = useSessionStore(currentRecipient);

  useEffect(() => {
    if (!recipient) return stop();
    withdrawExpired();
    catchUp();
    // The socket opens afresh on each foreground and reconnect.
    return socketOpened.listen(catchUp);
  }, [recipient]);
  useEffect(() => pollDue.listen(catchUp), []);

  useServerEvent('push', ({ push }) => showPush(push).catch(reportPushFault));
  useServerEvent('notice.removed', ({ noticeId }) => withdraw(noticeId));
  useOnForeground(withdrawExpired);
}

/** A tap on a push opens its notice, and opening a notice any other way takes its push down. */
export function usePushTaps(): void {
  const navigation = use(NavigationContainerRefContext);

  useEffect(() => {
    const open = (noticeId: string) =>
      navigation?.dispatch(StackActions.push('Notice', { noticeId }));
    return device().push.onOpen(open);
  }, [navigation]);

  useEffect(
    () =>
      navigation?.addListener('state', () => {
        const route = navigation.getCurrentRoute();
        if (route?.name === 'Notice') withdraw((route.params as StackRoutes['Notice']).noticeId);
      }),
    [navigation],
  );
}
