import { choicesFrom, newPlan } from "@fornovia/domain/plans/plan.js";
import { FORMAT } from "../../services/recordFormats.js";
import { someDetails } from "./examples.js";

export const somePlan = (id, changes) =>
  newPlan(
    { id, planKey: id.padEnd(32, "-key"), now: new Date().toISOString() },
    { ...choicesFrom(someDetails()), ...changes },
  );

/** Device storage's keys and values for these lists of records, by kind. */
export const deviceDump = (recordsByKind) =>
  Object.fromEntries(
    Object.entries(recordsByKind).flatMap(([kind, records]) =>
      records.map((value) => [
        `fornovia:${kind}:${value.id ?? "own"}`,
        JSON.stringify({ format: FORMAT, value }),
      ]),
    ),
  );
