// A move names a neighbor and not a place, so it can be repeated, and undoes nobody else's.
import * as v from "valibot";
import { shape } from "../validation.js";

export const moveSchema = shape({
  side: v.picklist(["before", "after"], "Say whether it goes before or after."),
  neighborId: v.string("Name the record that it goes beside."),
});

/** The records with one of them moved. If it or its neighbor is gone, they stay as they are. */
export function moved(records, { id, side, neighborId }) {
  const moving = records.find((record) => record.id === id);
  const others = records.filter((record) => record !== moving);
  const at = others.findIndex((record) => record.id === neighborId);
  if (!moving || at < 0) return records;
  others.splice(side === "before" ? at : at + 1, 0, moving);
  return others;
}
