import { create } from 'zustand';
import type { PendingAction } from '../shared/offline/queue/actions';
import { createSavedStore } from './savedStore';

/** The signed-in account's actions, oldest first. Only `shared/offline/queue` changes them. */
export const useQueueStore = createSavedStore<{ actions: PendingAction[] }>({
  name: 'queue',
  version: 1,
  empty: { actions: [] },
});

/** How far the running upload is. It is never saved: after a kill, an upload starts again. */
export const useUploadStore = create<{ actionId: string | null; bytesDone: number }>(() => ({
  actionId: null,
  bytesDone: 0,
}));
