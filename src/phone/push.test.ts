import * as Notifications from 'expo-notifications';
import { push, setUpNotifications } from './push';
import { describeOn } from './testing/platform';

let mockPhone;

// It has no way to fetch a vendor's token, so asking for one would fail these tests.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: (handler) => (mockPhone.handler = handler),
  setNotificationChannelAsync: async (id) => mockPhone.channels.push(id),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  async scheduleNotificationAsync(request) {
    const behaviour = await mockPhone.handler?.handleNotification();
    if (behaviour?.shouldShowBanner && behaviour.shouldShowList) {
      mockPhone.tray.set(request.identifier, request);
    }
  },
  dismissNotificationAsync: async (id) => mockPhone.tray.delete(id),
  dismissAllNotificationsAsync: async () => mockPhone.tray.clear(),
  getLastNotificationResponse: () => mockPhone.lastTap,
  clearLastNotificationResponse: () => (mockPhone.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    mockPhone.onTap = listener;
    return { remove: () => (mockPhone.onTap = null) };
  },
}));

jest.mock('expo-task-manager', () => ({
  defineTask: (name, run) => mockPhone.definedTasks.set(name, run),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  async registerTaskAsync(name, { minimumInterval = 12 * 60 } = {}) {
    if (!mockPhone.definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
    mockPhone.task = { minimumInterval, run: mockPhone.definedTasks.get(name) };
  },
  unregisterTaskAsync: async () => (mockPhone.task = null),
}));

const checkForNotices = jest.fn(async () => {});
const show = (noticeId) => push.show({ noticeId, title: 'Lab moved', body: 'Physics' });

function tap(identifier) {
  mockPhone.lastTap = { notification: { request: { identifier } } };
  mockPhone.onTap?.(mockPhone.lastTap);
}

function listen() {
  const opened = [];
  return { opened, stop: push.onOpen((noticeId) => opened.push(noticeId)) };
}

beforeEach(() => {
  mockPhone = { tray: new Map(), channels: [], definedTasks: new Map(), lastTap: null };
  setUpNotifications(checkForNotices);
});

test('a push shows while the app is open', async () => {
  await show('n1');

  expect(mockPhone.tray.get('n1').content).toMatchObject({ title: 'Lab moved', body: 'Physics' });
});

test('withdrawing one push leaves the others', async () => {
  await Promise.all([show('n1'), show('n2')]);

  await push.withdraw('n1');

  expect([...mockPhone.tray.keys()]).toEqual(['n2']);
});

test('registering asks the system to check as often as it allows', async () => {
  await push.register('token');

  expect(mockPhone.task.minimumInterval).toBe(15);
});

test('the background task tells the system how each check went', async () => {
  await push.register('token');
  checkForNotices.mockRejectedValueOnce(new Error('No network'));

  expect([await mockPhone.task.run(), await mockPhone.task.run()]).toEqual(['failed', 'success']);
});

test('unregistering stops the checks and empties the tray', async () => {
  await push.register('token');
  await show('n1');

  await push.unregister();

  expect([mockPhone.task, mockPhone.tray.size]).toEqual([null, 0]);
});

test('a tap opens its notice', () => {
  const { opened } = listen();

  tap('n1');

  expect(opened).toEqual(['n1']);
});

test('the tap that started the app opens its notice once, though it arrives twice', () => {
  tap('n1');
  const { opened } = listen();

  tap('n1');

  expect(opened).toEqual(['n1']);
});

test('a later listener does not hear an old tap', () => {
  tap('n1');
  listen().stop();

  expect(listen().opened).toEqual([]);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('%j counts as %s', async (answer, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);

  expect(await push.permission()).toBe(expected);
});

describeOn('android', () => {
  test('the channel exists before the prompt, which needs one', async () => {
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      status: mockPhone.channels.length > 0 ? 'granted' : 'denied',
    }));

    expect(await push.requestPermission()).toBe('granted');
  });

  test('a push goes to the channel that registering made', async () => {
    await push.register('token');

    await show('n1');

    expect(mockPhone.channels).toEqual([mockPhone.tray.get('n1').trigger.channelId]);
  });
});
