import { randomUUID } from "node:crypto";
import { canUndoClose, currentInquiry } from "@fornovia/domain/deals/deal.js";

/** Closes leads silently and takes that back, many in one transaction. */
export function createClosings({ repo, deals }) {
  /** Each deal once, with an id that named it. One that was erased meanwhile is passed over. */
  function dealsNamed(ids) {
    const named = new Map(ids.map((id) => [repo.deals.findInquiry(id)?.dealId, id]));
    named.delete(undefined);
    return [...named].map(([dealId, id]) => [id, repo.deals.find(dealId)]);
  }

  function closeOne(id, deal, { reason, requestId }) {
    if (repo.timeline.hasRequest(deal.id, "caterer", requestId)) return "closed";
    if (deal.booking) return "booked";
    if (currentInquiry(deal).id !== id) return "revised";
    // What was declined or cancelled can turn out to be junk, but it wasn't lost.
    if (deal.closedReason && [deal.closedReason, "lost"].includes(reason)) return "alreadyClosed";
    deals.apply(deal.id, { type: "close", reason, requestId });
    return "closed";
  }

  /** Sorts the ids by what became of them. A repeated `requestId` gets the same answer. */
  const close = ({ ids, reason, requestId = randomUUID() }) =>
    repo.transaction(() => {
      const outcome = { closed: [], booked: [], revised: [], alreadyClosed: [] };
      for (const [id, deal] of dealsNamed(ids)) {
        outcome[closeOne(id, deal, { reason, requestId })].push(id);
      }
      return outcome;
    });

  const undo = ({ ids }) =>
    repo.transaction(() => {
      const undoable = dealsNamed(ids).filter(([, deal]) => canUndoClose(deal));
      for (const [, deal] of undoable) deals.apply(deal.id, { type: "undoClose" });
      return { restored: undoable.map(([id]) => id) };
    });

  return { close, undo };
}
