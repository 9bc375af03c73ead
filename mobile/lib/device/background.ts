import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'check-inbox';

export function defineBackgroundCheck(check: () => Promise<void>): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK, () =>
    check().then(
      () => Success,
      () => Failed,
    ),
  );
}

/** Fifteen minutes is the least that the systems allow, and they may wait much longer. */
export function startBackgroundCheck(): Promise<void> {
  return BackgroundTask.registerTaskAsync(TASK, { minimumInterval: 15 });
}
