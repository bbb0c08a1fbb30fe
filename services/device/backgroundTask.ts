import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "refresh";
/** The least that Android takes. The library's default is once or twice a day. */
const INTERVAL_MINUTES = 15;

/** Call as the code loads: the system may run it with no screens. */
export const defineBackgroundTask = (work: () => Promise<void>): void =>
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );

/** The system decides when it runs, and waits for a network. */
export const setBackgroundTask = (isWanted: boolean): Promise<void> =>
  isWanted
    ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK);
