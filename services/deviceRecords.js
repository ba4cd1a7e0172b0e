import { shareableItems } from "@fornovia/domain/celebrations/celebrations.js";
import * as v from "valibot";
import { FORMAT, RECORD_SCHEMAS } from "./recordFormats.js";
import { upgradeRecord } from "./recordUpgrade.js";

const PREFIX = "fornovia:";

const keyOf = ({ kind, id }) => `${PREFIX}${kind}:${id}`;
const assertWhole = ({ kind, value }) => v.assert(RECORD_SCHEMAS[kind], value);

/** One storage key for each record, so that a damaged one can't take the others with it. */
export function createDeviceRecords(storage) {
  const unreadableKeys = new Set();
  let hasLoaded = false;

  // The cache is only a copy of the server's, so it may be written over.
  const leaveAlone = (record) => record.kind !== "cache" && unreadableKeys.add(keyOf(record));

  const store = (record) =>
    storage.write(keyOf(record), JSON.stringify({ format: FORMAT, value: record.value }));

  /** `{kind, id, value, isOld}`, with no value for one that is gone, or null for an unreadable one. */
  async function read(key) {
    const [, kind, id] = key.split(":");
    try {
      const text = await storage.read(key);
      const { format = FORMAT, value } = text === null ? {} : JSON.parse(text);
      v.assert(v.picklist([1, FORMAT]), format);
      if (text !== null && format === FORMAT) assertWhole({ kind, value });
      unreadableKeys.delete(key);
      return { kind, id, value, isOld: format < FORMAT };
    } catch {
      leaveAlone({ kind, id });
      return null;
    }
  }

  /** An old record is replaced only once all that takes its place is stored. */
  async function upgrade(old, others) {
    let records = [];
    try {
      const upgraded = upgradeRecord(old, others);
      upgraded.forEach(assertWhole);
      records = upgraded;
      for (const record of records) await store(record);
    } catch {
      // On a full device it opens all the same, and is upgraded again at the next start.
      if (records.length === 0) leaveAlone(old);
    }
    return records;
  }

  async function upgradeAll(records) {
    const valuesOf = (kind) => records.filter((one) => one.kind === kind).map(({ value }) => value);
    const items = shareableItems({
      preferences: valuesOf("preferences"),
      dates: valuesOf("dates"),
    });
    const submissions = valuesOf("submissions");
    const others = { submissions, itemsById: new Map(items.map((item) => [item.id, item])) };

    const upgraded = [];
    for (const record of records.filter(({ isOld, kind }) => isOld && kind !== "submissions")) {
      upgraded.push(...(await upgrade(record, others)));
    }
    for (const { id, planId } of submissions) {
      const key = keyOf({ kind: "plans", id: planId });
      const isDone = !unreadableKeys.has(key) && (await read(key))?.isOld === false;
      if (isDone) await storage.remove(keyOf({ kind: "submissions", id }));
    }
    return upgraded;
  }

  return {
    async load() {
      const keys = (await storage.keys()).filter((key) => key.startsWith(PREFIX));
      const records = (await Promise.all(keys.map(read))).filter(
        (record) => (record?.value ?? null) !== null,
      );
      const upgraded = await upgradeAll(records);
      hasLoaded = true;
      return [...records.filter(({ isOld }) => !isOld), ...upgraded];
    },

    /** An undefined `value` removes the record. */
    async write(record) {
      if (!hasLoaded || unreadableKeys.has(keyOf(record))) {
        throw new Error("This would write over a record that wasn't read.");
      }
      await (record.value === undefined ? storage.remove(keyOf(record)) : store(record));
    },

    onChangeElsewhere: (listener) =>
      storage.onChangeElsewhere(async (key) => {
        const record = key.startsWith(PREFIX) && (await read(key));
        if (record && !record.isOld) listener(record);
      }),

    unreadableCount: () => unreadableKeys.size,

    async eraseUnreadable() {
      await Promise.all([...unreadableKeys].map((key) => storage.remove(key)));
      unreadableKeys.clear();
    },
  };
}
