import { MAX_CHECKLIST_ITEMS } from "@fornovia/domain/deals/checklist.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { badInput, conflict, mustExist, refuseConflicts } from "../../errors.js";

const today = () => easternDay(Date.now());

/** The caterer's list of what each booking needs, and the ticks on one booking. */
export function createChecklists({ repo, deals }) {
  const relistBookings = () => deals.relist(repo.inbox.bookedDealIds(today()));

  function save(item, before) {
    if (!before && repo.checklistItems.list().length >= MAX_CHECKLIST_ITEMS) {
      throw conflict("too_many", `The checklist can have up to ${MAX_CHECKLIST_ITEMS} items.`);
    }
    repo.checklistItems.save({ addedOn: today(), ...item });
    relistBookings();
  }

  function remove({ id }) {
    repo.checklistItems.remove(id);
    relistBookings();
  }

  function tick(dealId, itemId, details = {}) {
    const { doneOn, note } = details;
    if (doneOn > today()) throw badInput({ doneOn: "Choose today or an earlier day." });
    const before = repo.deals.find(dealId).ticks.find(({ id }) => id === itemId);
    const item = mustExist(repo.checklistItems.find(itemId) ?? before, "checklist item");
    if (before) refuseConflicts(details, before);
    deals.apply(dealId, { type: "tick", item, doneOn, note });
  }

  return { save, remove: (item) => repo.transaction(() => remove(item)), tick };
}
