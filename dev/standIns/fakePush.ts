import type { PushGateway, PushMessage, PushPermission } from '../../src/shared/device/push';
import { createInbox } from './inbox';

export interface FakePush {
  gateway: PushGateway;
  /** The token that the phone is registered under now. */
  token: string | null;
  /** Every push that was ever shown, in order. */
  shown: PushMessage[];
  /** The pushes that are showing now. */
  tray: PushMessage[];
  permission: PushPermission;
  /** What the user says to the system's prompt. */
  answer: PushPermission;
  /** Before the app is opened, this is the tap that starts it. */
  tap(noticeId: string): void;
}

/** Notifications that show nowhere, for a test to read and tap. */
export function createFakePush(): FakePush {
  const taps = createInbox<string>();

  function takeDown(noticeId: string) {
    fake.tray = fake.tray.filter((message) => message.noticeId !== noticeId);
  }

  const fake: FakePush = {
    token: null,
    shown: [],
    tray: [],
    permission: 'granted',
    answer: 'granted',
    tap(noticeId) {
      takeDown(noticeId);
      taps.deliver(noticeId);
    },
    gateway: {
      async register(token) {
        fake.token = token;
      },
      async unregister() {
        fake.token = null;
        fake.tray = [];
      },
      async show(message) {
        fake.shown.push(message);
        fake.tray.push(message);
      },
      withdraw: async (noticeId) => takeDown(noticeId),
      onOpen: taps.watch,
      permission: async () => fake.permission,
      async requestPermission() {
        if (fake.permission === 'askable') fake.permission = fake.answer;
        return fake.permission;
      },
    },
  };
  return fake;
}
