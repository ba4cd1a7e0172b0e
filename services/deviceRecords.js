import * as v from "valibot";
import { FORMAT, RECORD_SCHEMAS } from "./recordFormats.js";

const PREFIX = "fornovia:";

const keyOf = (kind, id) => `${PREFIX}${kind}:${id}`;

/** One storage key for each record, so that a damaged one can't take the others with it. */
export function createDeviceRecords(storage) {
  const unreadableKeys = new Set();
  let hasLoaded = false;

  /** `{kind, id, value}`, with no value for a record that is gone, or null for an unreadable one. */
  async function read(key) {
    const [, kind, id] = key.split(":");
    try {
      const text = await storage.read(key);
      const record = text === null ? null : JSON.parse(text);
      if (text !== null) {
        v.assert(v.object({ format: v.literal(FORMAT), value: RECORD_SCHEMAS[kind] }), record);
      }
      unreadableKeys.delete(key);
      return { kind, id, value: record?.value };
    } catch {
      // The cache is only a copy of the server's, so it may be written over.
      if (kind !== "cache") unreadableKeys.add(key);
      return null;
    }
  }

  return {
    async load() {
      const keys = (await storage.keys()).filter((key) => key.startsWith(PREFIX));
      const records = await Promise.all(keys.map(read));
      hasLoaded = true;
      return records.filter((record) => record?.value !== undefined);
    },

    /** An undefined `value` removes the record. */
    async write({ kind, id, value }) {
      const key = keyOf(kind, id);
      if (!hasLoaded || unreadableKeys.has(key)) {
        throw new Error("This would write over a record that wasn't read.");
      }
      await (value === undefined
        ? storage.remove(key)
        : storage.write(key, JSON.stringify({ format: FORMAT, value })));
    },

    onChangeElsewhere: (listener) =>
      storage.onChangeElsewhere(async (key) => {
        const record = key.startsWith(PREFIX) && (await read(key));
        if (record) listener(record);
      }),

    unreadableCount: () => unreadableKeys.size,

    async eraseUnreadable() {
      await Promise.all([...unreadableKeys].map((key) => storage.remove(key)));
      unreadableKeys.clear();
    },
  };
}
