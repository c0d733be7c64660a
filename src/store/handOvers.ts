import type { Attachment } from '@pinweek/contract';
import { create } from 'zustand';

/** An attachment on its way to another app, or to the user's own files. */
export interface HandOver {
  attachment: Attachment;
  /** Null unless it is downloading a copy of its own. */
  fraction: number | null;
  cancel(): void;
}

/** By file key. */
export const useHandOverStore = create<{ handOvers: Record<string, HandOver> }>(() => ({
  handOvers: {},
}));

export function putHandOver(handOver: HandOver): void {
  useHandOverStore.setState(({ handOvers }) => ({
    handOvers: { ...handOvers, [handOver.attachment.fileKey]: handOver },
  }));
}

export function endHandOver(fileKey: string): void {
  useHandOverStore.setState(({ handOvers: { [fileKey]: ended, ...handOvers } }) => ({ handOvers }));
}

export function cancelHandOvers(): void {
  Object.values(useHandOverStore.getState().handOvers).forEach(({ cancel }) => cancel());
}
