import { FACTS } from "@fornovia/domain/plans/facts.js";
import { EventStep } from "./EventStep.js";
import { FoodStep } from "./FoodStep.js";
import { GuestsStep } from "./GuestsStep.js";
import { ServiceStep } from "./ServiceStep.js";
import { SetupStep } from "./SetupStep.js";
import { SharingStep } from "./SharingStep.js";
import { VenueStep } from "./VenueStep.js";

export const STEPS = [
  { name: "Event and date", Step: EventStep },
  { name: "Venue", Step: VenueStep },
  { name: "Guests", Step: GuestsStep },
  { name: "Package and dishes", Step: FoodStep },
  { name: "Cooking setup", Step: SetupStep },
  { name: "Service and extras", Step: ServiceStep },
  { name: "Allergies and preferences", Step: SharingStep },
];

const stepOf = (path) => FACTS[path.replace(/^plan\./, "").split(".")[0]]?.step;

/** The first thing that is wrong on each step, or undefined. */
export const problemsByStep = (problems) =>
  STEPS.map((_step, at) => Object.entries(problems).find(([path]) => stepOf(path) === at)?.[1]);

/** The same without a date that is still open, which stops an inquiry but not an estimate. */
export const obstaclesToPrice = (plan, { date, ...others }) =>
  problemsByStep(plan.date && date ? { date, ...others } : others);

/** The first step that a refusal's `fields` point at, such as "plan.dishIds", or else the first of all. */
export const stepAtFault = (fields = {}) => Math.max(0, problemsByStep(fields).findIndex(Boolean));
