import type { User } from '@pinweek/contract';
import { create } from 'zustand';

export interface Session {
  token: string;
  user: User;
}

/** Only `shared/session` changes this. */
export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function currentSession(): Session | null {
  return useSessionStore.getState().session;
}
