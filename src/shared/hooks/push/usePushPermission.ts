import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useEffect } from 'react';
import { choose } from '../../../store/dialog';
import { queryClient } from '../../api/queryClient';
import { device } from '../../device';
import { t } from '../../i18n';
import { reportPushFault } from '../../push';
import { getsPushes } from '../../push/recipient';
import { readPushRecord, savePushRecord } from '../../push/record';
import { useMember } from '../account/useUser';
import { useOnForeground } from '../ui/useOnForeground';

const PERMISSION = ['pushPermission'];

async function askSystem(): Promise<void> {
  queryClient.setQueryData(PERMISSION, await device().push.requestPermission());
}

/** Whether the phone lets notifications show. `allow` asks or, if it cannot, opens Settings. */
export function usePushPermission() {
  const { data: permission = 'granted', refetch } = useQuery({
    queryKey: PERMISSION,
    queryFn: () => device().push.permission(),
  });
  useOnForeground(refetch);

  const canAskAgain = permission !== 'blocked';
  return {
    isRefused: permission !== 'granted',
    canAskAgain,
    allow: canAskAgain ? askSystem : openSettings,
  };
}

/** iOS shows its own prompt only once, so it is spent only on somebody who has said yes. */
async function offerNotifications(department: string): Promise<void> {
  const { hasAskedPermission } = await readPushRecord();
  if (hasAskedPermission || (await device().push.permission()) !== 'askable') return;

  const wantsThem = await choose(
    {
      icon: 'push',
      tone: 'green',
      title: t('push.prompt.title'),
      message: t('push.prompt.message', { department }),
    },
    [
      { answer: true, label: t('push.prompt.allow'), variant: 'primary' },
      { answer: false, label: t('common.notNow'), variant: 'quiet' },
    ],
  );
  await savePushRecord({ hasAskedPermission: true });
  if (wantsThem) await askSystem();
}

/** Asks a new member for permission, with the reason first, once on each phone. */
export function usePushOffer(): void {
  const member = useMember();
  const isNeeded = getsPushes(member);

  useEffect(() => {
    if (isNeeded) offerNotifications(member.departmentName).catch(reportPushFault);
  }, [isNeeded, member.departmentName]);
}
