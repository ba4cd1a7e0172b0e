import { choicesFrom, newPlan } from "@fornovia/domain/plans/plan.js";
import { FORMAT } from "../../services/recordFormats.js";
import { someDetails } from "./examples.js";

export const somePlan = (id, changes) =>
  newPlan(
    { id, planKey: id.padEnd(32, "-key"), now: new Date().toISOString() },
    { ...choicesFrom(someDetails()), ...changes },
  );

/** Device storage's keys and values for these records by kind: each a list, or a table by id. */
export const deviceDump = (recordsByKind) =>
  Object.fromEntries(
    Object.entries(recordsByKind).flatMap(([kind, records]) =>
      Object.entries(records).map(([key, value]) => [
        `fornovia:${kind}:${Array.isArray(records) ? (value.id ?? "own") : key}`,
        JSON.stringify({ format: FORMAT, value }),
      ]),
    ),
  );
