import { create } from 'zustand';

/** How far above the home bar each control on screen reaches, so that no toast covers one. */
export const useToastClearanceStore = create<{ clearances: { height: number }[] }>(() => ({
  clearances: [],
}));

/** Returns how to undo it. */
export function keepToastsAbove(height: number): () => void {
  const clearance = { height };
  useToastClearanceStore.setState(({ clearances }) => ({ clearances: [...clearances, clearance] }));
  return () =>
    useToastClearanceStore.setState(({ clearances }) => ({
      clearances: clearances.filter((other) => other !== clearance),
    }));
}
