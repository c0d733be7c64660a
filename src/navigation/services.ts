/** What runs behind the screens. Each component draws nothing, and lives as long as its name says. */
import { useKeepShares } from '../features/compose/sharing/inbox';
import { useShareIntake } from '../features/compose/sharing/useShareIntake';
import { useInterruptedDrafts } from '../features/compose/useInterruptedDrafts';
import { useFirstCodes } from '../features/department/create/useFirstCodes';
import { useInvitationOffers } from '../features/department/invitations/useInvitationOffers';
import { useFollowJoinLink, useKeepJoinLinks } from '../features/department/join/joinLinks';
import { useMembershipNews } from '../features/department/useMembershipNews';
import { useAccountSync, useFinishSignOut } from '../shared/hooks/useAccount';
import { useLiveComments } from '../shared/hooks/useComments';
import { useConnectionWatch } from '../shared/hooks/useConnectionWatch';
import { useLiveDepartment } from '../shared/hooks/useDepartment';
import { useQueueRunner } from '../shared/hooks/useQueue';
import { useClockTicks } from '../shared/hooks/useExpiry';
import { useLiveInvitations } from '../shared/hooks/useInvitations';
import { useLiveNotices } from '../shared/hooks/useLiveNotices';
import { useLiveModeration } from '../shared/hooks/useModeration';
import { useOfflineReading } from '../shared/hooks/useOfflineReading';
import { usePushDelivery, usePushTaps } from '../shared/hooks/usePushes';
import { usePushOffer } from '../shared/hooks/usePushPermission';
import { useSocket } from '../shared/hooks/useSocket';
import { useStayAwakeForFiles } from '../shared/hooks/useStayAwake';

/** Signed in or not. Unlike the others, it cannot navigate. */
export function AppServices() {
  useConnectionWatch();
  useFinishSignOut();
  usePushDelivery();
  useKeepJoinLinks();
  useKeepShares();
  useStayAwakeForFiles();
  return null;
}

export function SignedInServices({ token }: { token: string }) {
  useAccountSync();
  useSocket(token);
  useQueueRunner(token);
  useLiveInvitations();
  useMembershipNews();
  useFollowJoinLink();
  useShareIntake();
  return null;
}

export function MemberServices() {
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

export function StaffServices() {
  useFirstCodes();
  useLiveModeration();
  useInterruptedDrafts();
  return null;
}
