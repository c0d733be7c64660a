import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import type { PushGateway, PushPermission } from '../shared/device/push';

const CHANNEL = 'notices';
const TASK = 'check-for-notices';
/** The shortest that either system allows. Both may wait far longer. */
const CHECK_EVERY_MINUTES = 15;

/** Call as the bundle loads: the system may start the app for `checkForNotices` alone. */
export function setUpNotifications(checkForNotices: () => Promise<void>): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK, () =>
    checkForNotices().then(
      () => Success,
      () => Failed,
    ),
  );
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'New notices',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android says `denied` even before its first prompt, so only `canAskAgain` tells a refusal. */
function toPermission(answer: Notifications.NotificationPermissionsStatus): PushPermission {
  if (answer.status === 'granted') return 'granted';
  return answer.canAskAgain ? 'askable' : 'blocked';
}

/** Pushes come from our own server and are shown as local notifications: no vendor gets the token. */
export const push: PushGateway = {
  async register() {
    await createChannel();
    await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: CHECK_EVERY_MINUTES });
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await BackgroundTask.unregisterTaskAsync(TASK);
  },

  onOpen(listener) {
    // The tap that started the app can arrive both ways.
    const opened = new Set<string>();
    const open = (tap: Notifications.NotificationResponse | null) => {
      if (!tap) return;
      Notifications.clearLastNotificationResponse();
      const noticeId = tap.notification.request.identifier;
      if (!opened.has(noticeId)) listener(noticeId);
      opened.add(noticeId);
    };

    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  async show({ noticeId, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: noticeId,
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL },
    });
  },

  withdraw: (noticeId) => Notifications.dismissNotificationAsync(noticeId),
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
};
