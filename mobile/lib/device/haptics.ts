import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Confirms a save to a teacher whose eyes are on the mushaf. */
export function buzzSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
}
