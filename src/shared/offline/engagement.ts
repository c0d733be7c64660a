/** A student's views and downloads, kept on the phone until the server has counted them. */
import { isStaffMember } from '@pinweek/contract';
import { isOffline } from '../../store/connection';
import { createSavedStore } from '../../store/savedStore';
import { currentSession } from '../../store/session';
import { isGone } from '../api/errors';
import { recordDownload, recordView } from '../services/notices';
import { oneAtATime } from '../utils/oneAtATime';
import { createSignal } from '../utils/signal';

interface Engagement {
  noticeId: string;
  kind: 'view' | 'download';
}

export const unsentEngagements = createSavedStore<{ unsent: Engagement[] }>({
  name: 'engagements',
  version: 1,
  empty: { unsent: [] },
});

/** Carries the notice's id. */
export const viewCounted = createSignal<string>();

const inTurn = oneAtATime();

/** Resolves to whether the matter is closed. The server counts a repeat only once. */
async function send({ noticeId, kind }: Engagement): Promise<boolean> {
  const record = kind === 'view' ? recordView : recordDownload;
  try {
    await record(noticeId);
  } catch (error) {
    return isGone(error);
  }
  if (kind === 'view') viewCounted.emit(noticeId);
  return true;
}

async function sendOldestFirst(): Promise<void> {
  const [oldest] = unsentEngagements.getState().unsent;
  if (!oldest || isOffline() || !(await send(oldest))) return;

  await unsentEngagements.save(({ unsent }) => ({
    unsent: unsent.filter((one) => one !== oldest),
  }));
  await sendOldestFirst();
}

/** Whatever fails stays for the next call. */
export async function sendEngagements(): Promise<void> {
  await Promise.allSettled([inTurn(sendOldestFirst)]);
}

function count(engagement: Engagement): void {
  const user = currentSession()?.user;
  if (!user || isStaffMember(user)) return;

  const isOther = ({ noticeId, kind }: Engagement) =>
    noticeId !== engagement.noticeId || kind !== engagement.kind;
  // With the storage full it cannot be kept for later, but it can still go now.
  void unsentEngagements
    .save(({ unsent }) => ({ unsent: [...unsent.filter(isOther), engagement] }))
    .then(sendEngagements, () => send(engagement));
}

export const countView = (noticeId: string) => count({ noticeId, kind: 'view' });
export const countDownload = (noticeId: string) => count({ noticeId, kind: 'download' });
