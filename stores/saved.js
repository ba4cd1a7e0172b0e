import { createStore } from "zustand/vanilla";
import { RECORD_SCHEMAS } from "../services/recordFormats.js";
import { oneAtATime } from "../utils/oneAtATime.js";

const noRecords = () => Object.fromEntries(Object.keys(RECORD_SCHEMAS).map((kind) => [kind, {}]));

// A plan's records are filed under its id, or name it.
const planIdOf = ({ id, value }) => value?.planId ?? id;

/**
 * Everything kept on the device, as a table of records by id for each kind. A change shows at
 * once and is written behind it. One that can't be written is kept and tried again.
 */
export function createSavedStore({ deviceRecords, tabRecords }) {
  const store = createStore(() => ({ ...noRecords(), unreadableCount: 0, problem: null }));
  const unwritten = new Map();
  const slotOf = ({ kind, id }) => `${kind}:${id}`;

  function show({ kind, id, value }) {
    const records = { ...store.getState()[kind], [id]: value };
    if (value === undefined) delete records[id];
    store.setState({ [kind]: records });
  }

  /** A visit's records go to the tab's storage, and never to the device's. */
  function placed(record) {
    const plan = record.kind === "plans" ? record.value : store.getState().plans[planIdOf(record)];
    return { ...record, isForTab: plan?.isVisit };
  }

  const dropFromTab = ({ kind, id }) => tabRecords?.write({ kind, id });

  async function write(record) {
    if (record.isForTab) return tabRecords.write(record);
    await deviceRecords.write(record);
    await dropFromTab(record);
  }

  const writeAll = oneAtATime(async () => {
    if (store.getState().problem === "load") return;
    let problem = null;
    for (const [slot, record] of [...unwritten]) {
      try {
        await write(record);
        if (unwritten.get(slot) === record) unwritten.delete(slot);
      } catch {
        problem = "write";
      }
    }
    if (problem !== store.getState().problem) store.setState({ problem });
  });

  function put(kind, id, value) {
    const record = placed({ kind, id, value });
    unwritten.set(slotOf(record), record);
    show(record);
    return writeAll();
  }

  /** For a record that must not be acted on unless it is safely stored. Rejects when it can't be. */
  async function putOnceWritten(kind, id, value) {
    await write(placed({ kind, id, value }));
    show({ kind, id, value });
  }

  async function load() {
    const loaded = noRecords();
    try {
      const records = await Promise.all([tabRecords?.load() ?? [], deviceRecords.load()]);
      for (const { kind, id, value } of records.flat()) loaded[kind][id] = value;
    } catch {
      return store.setState({ problem: "load" });
    }
    store.setState({ ...loaded, unreadableCount: deviceRecords.unreadableCount(), problem: null });
    unwritten.forEach(show);
    await writeAll();
  }

  const drop = (kind, id) => put(kind, id, undefined);

  /** Writes all of a plan's records again, to where they now belong. */
  function refile(planId) {
    for (const kind of Object.keys(RECORD_SCHEMAS)) {
      for (const [id, value] of Object.entries(store.getState()[kind])) {
        if (planIdOf({ id, value }) === planId) put(kind, id, value);
      }
    }
    return writeAll();
  }

  function hearOtherTab(record) {
    if (unwritten.has(slotOf(record))) return;
    show(record);
    dropFromTab(record);
  }

  return {
    ...store,
    load,
    put,
    putOnceWritten,
    drop,
    refile,
    dropAll: (kind) => Promise.all(Object.keys(store.getState()[kind]).map((id) => drop(kind, id))),
    tryAgain: () => (store.getState().problem === "load" ? load() : writeAll()),
    followOtherTabs: () => deviceRecords.onChangeElsewhere(hearOtherTab),
    async eraseUnreadable() {
      await deviceRecords.eraseUnreadable();
      store.setState({ unreadableCount: 0 });
      await writeAll();
    },
  };
}
