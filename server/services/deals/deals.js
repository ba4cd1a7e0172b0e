import { randomUUID } from "node:crypto";
import { decide } from "@fornovia/domain/deals/decide.js";
import { monthOf } from "@fornovia/domain/time/calendarDay.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { conflict, mustExist } from "../../errors.js";
import { inboxLineOf } from "./inboxLine.js";

/** Applies commands to deals. Nothing else writes a stage, a status or a price. */
export function createDeals({ repo, calendar, dealEvents, dealMail, live, mailQueue }) {
  function moveAlong({ id: dealId, email }, { inquiry }) {
    repo.customers.readdressDeal({ dealId, email });
    repo.keys.endLinksViaAddress(dealId);
    // A guest's new address is unverified, so it gets its own receipt and no backlog.
    if (inquiry?.source === "guest" || !email) repo.customers.dropUnsentDealMail({ dealId });
    else repo.customers.readdressDealMail({ dealId, email });
    mailQueue.wake();
  }

  const list = (deal) =>
    repo.inbox.save(inboxLineOf(deal, repo.timeline.ofDeal(deal.id), repo.checklistItems.list()));

  /** In one transaction. Gives the deal as it then is, or throws the refusal. */
  const apply = (dealId, command, now = new Date().toISOString()) =>
    repo.transaction(() => {
      const before = mustExist(repo.deals.find(dealId), "inquiry");
      const { actor = "caterer", requestId = null } = command;
      if (repo.timeline.hasRequest(dealId, actor, requestId)) return before;

      const { refusal, deal, entries, mail } = decide(before, command, {
        now,
        settings: repo.settings.read(),
        clashesWith: (reservation) => calendar.clashes(reservation, dealId),
      });
      if (refusal) throw conflict(refusal.code, refusal.message);

      // First, so that a link which is about to end hears of it too.
      if (entries.some(({ isPrivate }) => !isPrivate)) live.tellGuests(dealId);
      repo.deals.save(deal, before, now);
      for (const entry of entries) repo.timeline.add({ ...entry, dealId, at: now, requestId });
      list(deal);
      if (before.inquiries.length > 0 && deal.email !== before.email) moveAlong(deal, command);
      dealEvents.follow(deal, before, command);
      for (const news of mail) dealMail.send(deal, news);
      return deal;
    });

  /** A deal with no inquiry yet. Call it in the transaction that gives it one. */
  function start(keyHash, now) {
    const id = randomUUID();
    repo.deals.addEmpty({ id, keyHash, firstMonth: monthOf(easternDay(now)) });
    return id;
  }

  function erase(dealId) {
    live.tellGuests(dealId);
    repo.customers.eraseDeal({ dealId });
  }

  /** Works out these deals' lines again, when something besides the deal has changed them. */
  function relist(ids) {
    if (ids.length > 0) repo.transaction(() => ids.forEach((id) => list(repo.deals.find(id))));
  }

  relist(repo.inbox.missingDealIds());

  return { apply, start, erase, relist };
}
