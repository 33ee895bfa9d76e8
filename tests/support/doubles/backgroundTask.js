// expo-task-manager and expo-background-task, as far as the app uses them.
const defined = new Map();

/** Each registered task as `{ run, minimumInterval }`, by name. */
export const registeredTasks = new Map();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const defineTask = (name, run) => {
  defined.set(name, run);
};

export const registerTaskAsync = async (name, options) => {
  if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
  registeredTasks.set(name, { run: defined.get(name), ...options });
};
