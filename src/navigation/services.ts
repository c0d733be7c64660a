/** What runs behind the screens. Each component draws nothing, and lives as long as its name says. */
import { useAccountSync } from '../shared/hooks/useAccount';
import { useConnectionWatch } from '../shared/hooks/useConnectionWatch';
import { useLiveDepartment } from '../shared/hooks/useDepartment';
import { useQueueRunner } from '../shared/hooks/useQueue';
import { useClockTicks } from '../shared/hooks/useExpiry';
import { useLiveNotices } from '../shared/hooks/useLiveNotices';
import { useSocket } from '../shared/hooks/useSocket';

/** Signed in or not. Unlike the others, it cannot navigate. */
export function AppServices() {
  useConnectionWatch();
  return null;
}

export function SignedInServices({ token }: { token: string }) {
  useAccountSync();
  useSocket(token);
  useQueueRunner(token);
  return null;
}

export function MemberServices() {
  useClockTicks();
  useLiveDepartment();
  useLiveNotices();
  return null;
}

export function StaffServices() {
  return null;
}
