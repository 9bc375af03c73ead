import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

const ANDROID_12 = 31;

/** Whether it is granted cannot be read from JavaScript, so the way there is always offered. */
export function hasExactAlarmSetting(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12;
}

export async function openExactAlarmSetting(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}
