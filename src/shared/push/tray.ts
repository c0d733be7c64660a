/** What the phone's notification tray shows: each notice once, and only while it is news. */
import { hasExpired, type Push } from '@pinweek/contract';
import { device } from '../device';
import { t } from '../i18n';
import { oneAtATime } from '../utils/oneAtATime';
import { currentRecipient } from './recipient';
import { readPushRecord, savePushRecord } from './record';

const inTurn = oneAtATime();

/** Notices that went, or were opened. A reply that was already on its way may still list them. */
const oldNews = new Set<string>();

export const showPush = (push: Push, recipient = currentRecipient()) =>
  inTurn(async () => {
    const { noticeId, expiresAt, title } = push;
    const { announcements } = await readPushRecord();
    const isNews =
      !announcements.some((earlier) => earlier.noticeId === noticeId) &&
      !oldNews.has(noticeId) &&
      !hasExpired(push, Date.now());
    if (!isNews || !recipient || recipient !== currentRecipient()) return;

    // Recorded even without permission, so that allowing it later brings no flood.
    const isShowing = (await device().push.permission()) === 'granted';
    const body = t('push.from', { author: push.authorName, department: push.departmentName });
    if (isShowing) await device().push.show({ noticeId, title, body });
    try {
      await savePushRecord({
        announcements: [...announcements, { noticeId, expiresAt, isShowing }],
      });
    } catch (error) {
      // On a full phone, only memory can keep it from sounding again.
      oldNews.add(noticeId);
      device().reportError(error);
    }
  });

export function withdrawPush(noticeId: string): Promise<void> {
  oldNews.add(noticeId);

  return inTurn(async () => {
    const { announcements } = await readPushRecord();
    const shown = announcements.find((each) => each.noticeId === noticeId && each.isShowing);
    if (!shown) return;

    await device().push.withdraw(noticeId);
    const others = announcements.filter((each) => each !== shown);
    await savePushRecord({ announcements: [...others, { ...shown, isShowing: false }] });
  });
}

export const withdrawExpiredPushes = () =>
  inTurn(async () => {
    const { announcements } = await readPushRecord();
    const expired = announcements.filter((each) => hasExpired(each, Date.now()));
    if (expired.length === 0) return;

    await Promise.all(expired.map(({ noticeId }) => device().push.withdraw(noticeId)));
    const live = announcements.filter((each) => !expired.includes(each));
    await savePushRecord({ announcements: live });
  });

export async function noticesInTray(): Promise<string[]> {
  const { announcements } = await readPushRecord();
  return announcements.filter(({ isShowing }) => isShowing).map(({ noticeId }) => noticeId);
}

export const openTray = (token: string) => inTurn(() => device().push.register(token));

export const closeTray = () =>
  inTurn(async () => {
    await device().push.unregister();
    const { announcements } = await readPushRecord();
    if (announcements.length > 0) await savePushRecord({ announcements: [] });
  });
