import { create } from 'zustand';

interface Connection {
  /** The phone says that it is on a network. The queue pauses on this alone. */
  hasNetwork: boolean;
  /** The last request got a reply. Wi-Fi that leads nowhere makes this false. */
  serverAnswers: boolean;
}

export const useConnectionStore = create<Connection>(() => ({
  hasNetwork: true,
  serverAnswers: true,
}));

export function isOffline(connection = useConnectionStore.getState()): boolean {
  return !connection.hasNetwork || !connection.serverAnswers;
}

export function useIsOffline(): boolean {
  return useConnectionStore(isOffline);
}
