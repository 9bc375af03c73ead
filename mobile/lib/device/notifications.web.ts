import type { PushMessage } from '@pondok/core';
import { toast } from '../store/overlays';
import type { Reminder } from './notifications';

let openMessage: ((message: PushMessage) => void) | undefined;

export async function askToNotify(_channelName: string): Promise<void> {}

/** In a browser, news shows inside the page. */
export async function raiseNotification(text: string, message: PushMessage): Promise<void> {
  toast(text, { onPress: () => openMessage?.(message) });
}

export function onNotificationTap(open: (message: PushMessage) => void): () => void {
  openMessage = open;
  return () => (openMessage = undefined);
}

export async function clearNotifications(): Promise<void> {}

export async function replaceReminders(_reminders: Reminder[], _channel: string): Promise<void> {}

export async function areNotificationsDenied(): Promise<boolean> {
  return false;
}
