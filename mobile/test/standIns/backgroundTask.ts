import { phone } from '../phone';

export const { BackgroundTaskResult, BackgroundTaskStatus } = jest.requireActual(
  'expo-background-task/build/BackgroundTask.types',
);

export const getStatusAsync = async () => BackgroundTaskStatus.Available;

export async function registerTaskAsync(name) {
  if (!phone.taskBodies.has(name)) throw new Error(`Task '${name}' is not defined.`);
  phone.backgroundTasks.add(name);
}

export const unregisterTaskAsync = async (name) => void phone.backgroundTasks.delete(name);
