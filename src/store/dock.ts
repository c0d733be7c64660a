import { create } from 'zustand';

/** How far above the home bar each control on screen reaches, so that no toast covers one. */
export const useDockStore = create<{ reaches: { height: number }[] }>(() => ({ reaches: [] }));

/** Returns the way to give the room back. */
export function keepDockAbove(height: number): () => void {
  const reach = { height };
  useDockStore.setState(({ reaches }) => ({ reaches: [...reaches, reach] }));
  return () =>
    useDockStore.setState(({ reaches }) => ({
      reaches: reaches.filter((other) => other !== reach),
    }));
}
