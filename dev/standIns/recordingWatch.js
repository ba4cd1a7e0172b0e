import { createStore } from "zustand/vanilla";

/** Keeps what the watch was last sent, for the drawer, and passes it on to a real watch. */
export function createRecordingWatch(realLink) {
  const record = createStore(() => ({ cards: [] }));
  return {
    record,
    send(summary) {
      record.setState(summary);
      realLink?.send(summary);
    },
  };
}
