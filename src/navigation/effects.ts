/** The hooks that run behind the screens. These components draw nothing. */
import { useKeepShares } from '../features/compose/sharing/inbox';
import { useShareIntake } from '../features/compose/sharing/useShareIntake';
import { useInterruptedDrafts } from '../features/compose/useInterruptedDrafts';
import { useFirstCodes } from '../features/department/create/useFirstCodes';
import { useInvitationOffers } from '../features/department/invitations/useInvitationOffers';
import { useFollowJoinLink, useKeepJoinLinks } from '../features/department/join/joinLinks';
import { useMembershipNews } from '../features/department/useMembershipNews';
import { useAccountSync, useFinishSignOut } from '../shared/hooks/account/useAccount';
import { useLiveComments } from '../shared/hooks/comments/useComments';
import { useLiveModeration } from '../shared/hooks/comments/useModeration';
import { useConnectionWatch } from '../shared/hooks/connection/useConnectionWatch';
import { useSocket } from '../shared/hooks/connection/useSocket';
import { useLiveDepartment } from '../shared/hooks/department/useDepartment';
import { useLiveInvitations } from '../shared/hooks/department/useInvitations';
import { useClockTicks } from '../shared/hooks/notices/useExpiry';
import { useLiveNotices } from '../shared/hooks/notices/useLiveNotices';
import { useOfflineReading } from '../shared/hooks/notices/useOfflineReading';
import { usePushDelivery, usePushTaps } from '../shared/hooks/push/usePushes';
import { usePushOffer } from '../shared/hooks/push/usePushPermission';
import { useQueueRunner } from '../shared/hooks/queue/useQueue';
import { useStayAwakeForFiles } from '../shared/hooks/queue/useStayAwakeForFiles';

/** Signed in or not. Unlike the others, it cannot navigate. */
export function AppEffects() {
  useConnectionWatch();
  useFinishSignOut();
  usePushDelivery();
  useKeepJoinLinks();
  useKeepShares();
  useStayAwakeForFiles();
  return null;
}

export function SignedInEffects({ token }: { token: string }) {
  useAccountSync();
  useSocket(token);
  useQueueRunner(token);
  useLiveInvitations();
  useMembershipNews();
  useFollowJoinLink();
  useShareIntake();
  return null;
}

export function MemberEffects() {
  useClockTicks();
  useLiveDepartment();
  useLiveNotices();
  useLiveComments();
  useOfflineReading();
  usePushOffer();
  usePushTaps();
  useInvitationOffers();
  return null;
}

export function StaffEffects() {
  useFirstCodes();
  useLiveModeration();
  useInterruptedDrafts();
  return null;
}
