import { createSavedStore } from '../../store/savedStore';

interface Announcement {
  noticeId: string;
  expiresAt: string;
  isShowing: boolean;
}

interface PushRecord {
  token: string | null;
  hasAskedPermission: boolean;
  /** Each is kept until its notice expires, so that none is shown twice. */
  announcements: Announcement[];
}

const record = createSavedStore<PushRecord>({
  name: 'push',
  version: 1,
  empty: { token: null, hasAskedPermission: false, announcements: [] },
});

/** Reads the disk, because the background task starts with nothing in memory. Call before saving. */
export async function readPushRecord(): Promise<PushRecord> {
  await record.open();
  return record.getState();
}

export const savePushRecord = (changes: Partial<PushRecord>) => record.save(() => changes);
