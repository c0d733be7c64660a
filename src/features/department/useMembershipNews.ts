import type { MembershipChange, Space } from '@pinweek/contract';
import { useEffect, useEffectEvent } from 'react';
import { useUser } from '../../shared/hooks/account/useUser';
import { t } from '../../shared/i18n';
import type { IconName, Tone } from '../../shared/theme';
import { inform } from '../../store/dialog';
import { useSeenNewsStore } from '../../store/seenNews';
import { showErrorToast } from '../../store/toast';

const looks: Record<MembershipChange['reason'], { icon: IconName; tone: Tone }> = {
  moved: { icon: 'move', tone: 'blue' },
  removed: { icon: 'leave', tone: 'amber' },
  departmentDeleted: { icon: 'department', tone: 'amber' },
  madeOwner: { icon: 'owner', tone: 'green' },
};

function explain({ reason, departmentName, at }: MembershipChange, space: Space | null): void {
  const names = {
    department: departmentName,
    space: space ? t(`common.spaceInFull.${space}`) : '',
  };
  void inform({
    ...looks[reason],
    title: t(`department.news.${reason}.title`, names),
    message: t(`department.news.${reason}.message`, names),
  });
  useSeenNewsStore.save(() => ({ changeAt: at })).catch(showErrorToast);
}

/** Explains, once, what somebody else did to the user's membership, even while the app was closed. */
export function useMembershipNews(): void {
  const { membershipChange: change, space } = useUser();

  const explainIfNew = useEffectEvent(() => {
    if (change && change.at !== useSeenNewsStore.getState().changeAt) explain(change, space);
  });
  useEffect(() => explainIfNew(), [change?.at]);
}
