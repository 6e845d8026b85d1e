// The native halves of expo-background-task and expo-task-manager.

const [RESTRICTED, AVAILABLE] = [1, 2];
const listeners = new Set();

export const tasks = { registered: new Map(), restricted: false, results: [] };

/** The system wakes the app. Each task's result arrives in `tasks.results`. */
export function wakeForTasks() {
  tasks.results = [];
  for (const taskName of tasks.registered.keys()) {
    const executionInfo = { eventId: 'event', taskName };
    for (const listener of listeners) listener({ data: null, error: null, executionInfo });
  }
}

const unregisterTaskAsync = async (name) => void tasks.registered.delete(name);

export const scheduler = {
  getStatusAsync: async () => (tasks.restricted ? RESTRICTED : AVAILABLE),
  registerTaskAsync: async (name, options) => void tasks.registered.set(name, options),
  unregisterTaskAsync,
};

export const manager = {
  // Has LegacyEventEmitter use this object as the emitter that it is.
  __expo_module_name__: 'ExpoTaskManager',
  EVENT_NAME: 'TaskManager.executeTask',
  addListener: (_event, listener) => void listeners.add(listener),
  isTaskRegisteredAsync: async (name) => tasks.registered.has(name),
  notifyTaskFinishedAsync: async (_name, { result }) => void tasks.results.push(result),
  unregisterTaskAsync,
};
