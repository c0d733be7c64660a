import { create } from 'zustand';

/** A file on its way into a draft. */
export interface Job {
  name: string;
  step: 'preparing' | 'compressing' | 'downloading';
  fraction: number;
  cancel(): void;
}

/** By the draft's notice id. */
export const useJobStore = create<Record<string, Job | undefined>>(() => ({}));
