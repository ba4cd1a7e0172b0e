import { createStore } from "zustand/vanilla";

function createMemoryNotifier() {
  const reminders = new Map();
  return {
    hasPermission: async () => true,
    requestPermission: async () => true,
    schedule: async (id, date, text) => reminders.set(id, { id, date, text }),
    cancel: async (id) => reminders.delete(id),
    list: async () => [...reminders.values()],
    onOpen: () => () => {},
  };
}

/** A Notifier whose schedule the drawer can show. On a phone it passes each call on to the real one. */
export function createRecordingNotifier(realNotifier) {
  const inner = realNotifier?.canSchedule ? realNotifier : createMemoryNotifier();
  const record = createStore(() => ({ scheduled: [], deniesPermission: false, open: null }));
  const unlessDenied = (ask) => async () => !record.getState().deniesPermission && ask();

  async function list() {
    const scheduled = await inner.list();
    record.setState({ scheduled });
    return scheduled;
  }

  return {
    record,
    canSchedule: true,
    list,
    hasPermission: unlessDenied(inner.hasPermission),
    requestPermission: unlessDenied(inner.requestPermission),
    schedule: (id, date, text) => inner.schedule(id, date, text).then(list),
    cancel: (id) => inner.cancel(id).then(list),
    onOpen(listener) {
      record.setState({ open: listener });
      return inner.onOpen(listener);
    },
  };
}
