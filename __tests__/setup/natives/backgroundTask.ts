// Stands in for expo-task-manager and expo-background-task, after BackgroundTask.ts in the latter.
const defined = new Map();
const registered = new Map();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const defineTask = (name, task) => void defined.set(name, task);

export async function registerTaskAsync(name, options) {
  if (!registered.has(name)) registered.set(name, options);
}

export const unregisterTaskAsync = async (name) => void registered.delete(name);

export const backgroundTasks = {
  registered,
  /** What the system does when it grants some time. */
  run: () => Promise.all([...registered.keys()].map((name) => defined.get(name)({}))),
};
