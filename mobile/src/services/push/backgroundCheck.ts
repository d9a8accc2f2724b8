import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { inBackground } from '../../utils/tasks';

const RECALL_TASK = 'check-recalls';
const INTERVAL_MINUTES = 60;

/** Must run as the bundle loads, since the system may start the app with no screen. The system picks the moments. */
export function checkRecallsInBackground(check: () => Promise<void>): void {
  defineTask(RECALL_TASK, () =>
    check().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  inBackground(registerTaskAsync(RECALL_TASK, { minimumInterval: INTERVAL_MINUTES }));
}
