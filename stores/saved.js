import { createStore } from "zustand/vanilla";
import { RECORD_SCHEMAS } from "../services/recordFormats.js";
import { oneAtATime } from "../utils/oneAtATime.js";

const noRecords = () => Object.fromEntries(Object.keys(RECORD_SCHEMAS).map((kind) => [kind, {}]));

/**
 * Everything kept on the device, as a table of records by id for each kind. A change shows at
 * once and is written behind it. One that can't be written is kept and tried again.
 */
export function createSavedStore({ deviceRecords }) {
  const store = createStore(() => ({ ...noRecords(), unreadableCount: 0, problem: null }));
  const unwritten = new Map();
  const slotOf = ({ kind, id }) => `${kind}:${id}`;

  function show({ kind, id, value }) {
    const records = { ...store.getState()[kind], [id]: value };
    if (value === undefined) delete records[id];
    store.setState({ [kind]: records });
  }

  const writeAll = oneAtATime(async () => {
    if (store.getState().problem === "load") return;
    let problem = null;
    for (const [slot, record] of [...unwritten]) {
      try {
        await deviceRecords.write(record);
        if (unwritten.get(slot) === record) unwritten.delete(slot);
      } catch {
        problem = "write";
      }
    }
    if (problem !== store.getState().problem) store.setState({ problem });
  });

  function put(kind, id, value) {
    const record = { kind, id, value };
    unwritten.set(slotOf(record), record);
    show(record);
    return writeAll();
  }

  /** For a record that must not be acted on unless it is safely stored. Rejects when it can't be. */
  async function putOnceWritten(kind, id, value) {
    await deviceRecords.write({ kind, id, value });
    show({ kind, id, value });
  }

  async function load() {
    const loaded = noRecords();
    try {
      for (const { kind, id, value } of await deviceRecords.load()) loaded[kind][id] = value;
    } catch {
      return store.setState({ problem: "load" });
    }
    store.setState({ ...loaded, unreadableCount: deviceRecords.unreadableCount(), problem: null });
    unwritten.forEach(show);
    await writeAll();
  }

  const drop = (kind, id) => put(kind, id, undefined);

  return {
    ...store,
    load,
    put,
    putOnceWritten,
    drop,
    dropAll: (kind) => Promise.all(Object.keys(store.getState()[kind]).map((id) => drop(kind, id))),
    tryAgain: () => (store.getState().problem === "load" ? load() : writeAll()),
    followOtherTabs: () =>
      deviceRecords.onChangeElsewhere((record) => unwritten.has(slotOf(record)) || show(record)),
    async eraseUnreadable() {
      await deviceRecords.eraseUnreadable();
      store.setState({ unreadableCount: 0 });
      await writeAll();
    },
  };
}
