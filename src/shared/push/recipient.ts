import type { User } from '@pinweek/contract';
import { useSessionStore } from '../../store/session';

export const getsPushes = (user: User) => user.departmentId !== null && user.pushEnabled;

/** Names the sign-in and membership that this phone shows pushes for. Null when it shows none. */
export function currentRecipient({ session } = useSessionStore.getState()): string | null {
  if (!session || !getsPushes(session.user)) return null;
  return `${session.token}/${session.user.departmentId}/${session.user.space}`;
}
