// expo-background-task and expo-task-manager. A schedule outlives a kill; a definition does not.
import { nativeCall, state } from '../state';

const defined = new Map();

export const BackgroundTaskResult = { Success: 'success', Failed: 'failed' };

export const defineTask = (name, run) => void defined.set(name, run);

export const registerTaskAsync = nativeCall((name, options) => {
  if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
  if (!state().scheduledTasks.has(name)) state().scheduledTasks.set(name, options);
});

export const unregisterTaskAsync = nativeCall((name) => void state().scheduledTasks.delete(name));

/** The system's part: runs what is scheduled, and gives the results. */
export const runScheduledTasks = () =>
  Promise.all([...state().scheduledTasks.keys()].map((name) => defined.get(name)()));
