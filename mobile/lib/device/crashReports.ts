import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants, { ExecutionEnvironment } from 'expo-constants';

let firebase: typeof Crashlytics | undefined;

/** Loaded late, since its native code is only in a build made with the school’s Google files. */
export function startCrashReports(): void {
  const isExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
  if (isExpoGo || !Constants.expoConfig?.extra?.crashReports) return;
  firebase = require('@react-native-firebase/crashlytics');
  // Making the instance installs its handlers for uncaught errors and rejections.
  firebase?.getCrashlytics();
}

export function identifyInReports(userId: string): void {
  void firebase?.setUserId(firebase.getCrashlytics(), userId);
}

/** A message can quote what someone typed, so only the error's kind and call stack are sent. */
export function reportError(error: unknown): void {
  const { name, message, stack } = error instanceof Error ? error : new Error();
  const report = Object.assign(new Error(name), { stack: stack?.replace(message, '') });
  firebase?.recordError(firebase.getCrashlytics(), report);
}
