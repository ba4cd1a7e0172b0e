// The sample's bookings are mostly up to date, and a few things are due.
import { checklistOf } from "@fornovia/domain/deals/checklist.js";
import { addDays } from "@fornovia/domain/time/calendarDay.js";
import { toInstant } from "@fornovia/domain/time/easternTime.js";

const STILL_DUE = { park: "deposit", reyes: "venue-approval", marchetti: "final-count" };
const NOTES = { deposit: "By check", "venue-approval": "Agreed with their events manager" };

export function seedChecklists({ repo, checklists, deals }, today) {
  const items = repo.checklistItems
    .list()
    .map((item) => ({ ...item, addedOn: addDays(today, -365) }));
  for (const item of items) checklists.save(item, item);

  for (const id of ["okafor", "lindqvist", "reyes", "nguyen", "park", "fairbanks", "marchetti"]) {
    const deal = repo.deals.find(repo.deals.findInquiry(id).dealId);
    for (const item of checklistOf(deal, items)) {
      if (item.dueOn >= today || STILL_DUE[id] === item.id) continue;
      const tick = { type: "tick", item, note: NOTES[item.id] };
      deals.apply(deal.id, tick, toInstant(`${item.dueOn}T10:00`));
    }
  }
}
