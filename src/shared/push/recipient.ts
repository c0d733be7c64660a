import { useSessionStore } from '../../store/session';

/** Names the sign-in and membership that this phone shows pushes for. Null when it shows none. */
export function currentRecipient({ session } = useSessionStore.getState()): string | null {
  if (!session?.user.departmentId || !session.user.pushEnabled) return null;
  return `${session.token}/${session.user.departmentId}/${session.user.space}`;
}
