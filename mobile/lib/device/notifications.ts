import type { PushMessage } from '@pondok/core';
import * as Notifications from 'expo-notifications';

const INBOX_CHANNEL = 'inbox';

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
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}
