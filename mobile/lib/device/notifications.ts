import type { PushMessage } from '@pondok/core';
import * as Notifications from 'expo-notifications';

const INBOX_CHANNEL = 'inbox';
const PRAYER_CHANNEL = 'prayer';

export interface Reminder {
  title: string;
  body: string;
  at: Date;
}

let lastChange: Promise<unknown> = Promise.resolve();

/** Changes to the schedule take turns, so that none doubles or outlives a sign-out. */
function inTurn(change: () => Promise<unknown>): Promise<unknown> {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows its permission prompt only once a channel exists. */
export async function askToNotify(channelName: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(INBOX_CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.requestPermissionsAsync();
}

export async function raiseNotification(text: string, message: PushMessage): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: message.item.id,
    content: { title: 'Pondok', body: text, data: { message } },
    trigger: { channelId: INBOX_CHANNEL },
  });
}

/** Includes the tap that started the app. */
export function onNotificationTap(open: (message: PushMessage) => void): () => void {
  function handle(response: Notifications.NotificationResponse | null): void {
    const message = response?.notification.request.content.data?.message;
    if (!message) return;
    Notifications.clearLastNotificationResponse();
    open(message as PushMessage);
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}

export async function clearNotifications(): Promise<void> {
  await inTurn(Notifications.cancelAllScheduledNotificationsAsync);
  await Notifications.dismissAllNotificationsAsync();
}

export async function replaceReminders(reminders: Reminder[], channelName: string): Promise<void> {
  await inTurn(async () => {
    await Notifications.setNotificationChannelAsync(PRAYER_CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(PRAYER_CHANNEL))
        await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    // iOS refuses a time that has just passed.
    for (const { at, ...words } of reminders.filter(({ at }) => at > new Date())) {
      await Notifications.scheduleNotificationAsync({
        identifier: `${PRAYER_CHANNEL}:${at.toISOString()}`,
        content: { ...words, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: PRAYER_CHANNEL,
        },
      });
    }
  });
}

export async function areNotificationsDenied(): Promise<boolean> {
  return !(await Notifications.getPermissionsAsync()).granted;
}
