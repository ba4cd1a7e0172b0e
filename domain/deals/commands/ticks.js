import { easternDay } from "../../time/easternTime.js";
import { after, change, recordPrivately, refuse } from "./outcome.js";

const tickOf = ({ ticks }, itemId) => ticks.find(({ id }) => id === itemId);

/** Ticks an item of a booking's checklist. Ticking it again changes only the details given. */
export function tick(outcome, { item: { id, name }, doneOn, note }, { now }) {
  const { deal } = outcome;
  if (!deal.booking) return refuse("not_booked", "Only a booking has a checklist.");
  const before = tickOf(deal, id);
  const ticked = {
    id,
    name,
    doneOn: doneOn ?? before?.doneOn ?? easternDay(now),
    note: note ?? before?.note ?? "",
  };
  return after(
    outcome,
    change({ ticks: [...deal.ticks.filter((other) => other !== before), ticked] }),
    !before && recordPrivately(`Ticked: ${name}`),
  );
}

export function untick(outcome, { itemId }) {
  const before = tickOf(outcome.deal, itemId);
  if (!before) return outcome;
  return after(
    outcome,
    change({ ticks: outcome.deal.ticks.filter((other) => other !== before) }),
    recordPrivately(`Unticked: ${before.name}`),
  );
}
