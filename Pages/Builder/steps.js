import { EventStep } from "./EventStep.js";
import { FoodStep } from "./FoodStep.js";
import { GuestsStep } from "./GuestsStep.js";
import { ServiceStep } from "./ServiceStep.js";
import { SetupStep } from "./SetupStep.js";
import { SharingStep } from "./SharingStep.js";
import { VenueStep } from "./VenueStep.js";

export const STEPS = [
  {
    name: "Event and date",
    Step: EventStep,
    fields: ["eventType", "date", "startTime", "endTime", "title"],
  },
  { name: "Venue", Step: VenueStep, fields: ["venueName", "address", "indoor"] },
  { name: "Guests", Step: GuestsStep, fields: ["adults", "children"] },
  { name: "Package and dishes", Step: FoodStep, fields: ["packageId", "dishIds"] },
  { name: "Cooking setup", Step: SetupStep, fields: ["setup"] },
  {
    name: "Service and payment",
    Step: ServiceStep,
    fields: ["serviceOptions", "paymentPref", "notes"],
  },
  { name: "Preferences to share", Step: SharingStep, fields: ["sharedPreferences"] },
];

/** The first thing that is wrong on each step, or undefined. */
export const problemsByStep = (problems) =>
  STEPS.map(({ fields }) =>
    fields
      .flatMap((field) => Object.keys(problems).filter((path) => path.split(".")[0] === field))
      .map((path) => problems[path])
      .at(0),
  );

/** The first step that a refusal's `fields` point at, such as "plan.dishIds", or else the first of all. */
export function stepAtFault(fields = {}) {
  const problems = Object.entries(fields).map(([path, text]) => [
    path.replace(/^plan\./, ""),
    text,
  ]);
  return Math.max(0, problemsByStep(Object.fromEntries(problems)).findIndex(Boolean));
}
