import { create } from 'zustand';

/** The phone's clock as last read. Screens select from it, and draw again only when that changes. */
export const useClockStore = create(() => ({ now: Date.now() }));

export function readClock(): void {
  useClockStore.setState({ now: Date.now() });
}
