import { randomUUID } from "node:crypto";
import { FINAL_COUNT_ITEM, callSchema } from "@fornovia/domain/deals/calls.js";
import { priceListFor } from "@fornovia/domain/deals/deal.js";
import { inquirySchema } from "@fornovia/domain/deals/requests.js";
import { snapshotPlan } from "@fornovia/domain/plans/plan.js";
import { checkPlan } from "@fornovia/domain/plans/planChecks.js";
import { withConcessions } from "@fornovia/domain/prices/concessions.js";
import { estimatePlan } from "@fornovia/domain/prices/pricing.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { ApiError, badInput, parse } from "../../errors.js";

/** Checks, prices and files each version of a plan. */
export function createInquiries({ repo, deals, keys, places }) {
  function priceListOf(deal, now) {
    const todays = { ...repo.offered(), settings: repo.settings.read() };
    return deal ? priceListFor(deal, todays, easternDay(now)) : todays;
  }

  const nameOf = (id) => (repo.menu.find(id) ?? repo.addOns.find(id))?.name;

  function checkAndPrice(request, priceList, now) {
    const { estimate: seen, ...details } = request.plan;
    const { waivesMinimum } = request;
    const problems = Object.entries(
      checkPlan(details, { ...priceList, now, nameOf, waivesMinimum }),
    );
    if (problems.length > 0) {
      throw badInput(
        Object.fromEntries(problems.map(([field, message]) => [`plan.${field}`, message])),
      );
    }
    const place = details.address && places.check(details.address);
    const estimate = withConcessions(
      estimatePlan(details, { priceList, place, now }),
      details,
      request,
    );
    const seenTotalCents = seen && seen.totalCents !== estimate.totalCents ? seen.totalCents : null;
    return { plan: snapshotPlan(details, priceList), estimate, seenTotalCents };
  }

  /** A guest reaches a deal only through a key. The caterer may revise any. */
  function dealToRevise(revisionOf, sender) {
    const namedId = revisionOf && repo.deals.findInquiry(revisionOf)?.dealId;
    const dealId = sender ? sender.dealId : namedId;
    if (revisionOf && (!dealId || dealId !== namedId)) {
      throw new ApiError(404, "no_parent", "The inquiry that this revises wasn't found.");
    }
    return dealId ? repo.deals.find(dealId) : null;
  }

  const findRepeat = ({ submissionId }) =>
    typeof submissionId === "string" ? repo.deals.findSubmission(submissionId) : undefined;

  /** Prices a request on the deal that it revises, and files it there or under `dealId`. */
  function file(request, command, { id, now, sender, dealId }) {
    const { submissionId, revisionOf, contact } = request;
    const deal = dealToRevise(revisionOf, sender);
    const inquiry = {
      ...checkAndPrice(request, priceListOf(deal, now), now),
      id,
      submissionId,
      revisionOf,
      contact,
      source: sender ? "guest" : "caterer",
      sender: sender?.keyHash ?? null,
      createdAt: now,
    };
    deals.apply(
      deal?.id ?? dealId ?? deals.start(inquiry.sender, now),
      { ...command, inquiry },
      now,
    );
    return { inquiry: repo.deals.findInquiry(id), isNew: true };
  }

  function fromGuest(body, planKey, filing) {
    const sender = keys.senderOf(planKey);
    const repeat = findRepeat(body);
    if (repeat) return { inquiry: repeat, isNew: false };
    const request = parse(inquirySchema, body);
    const command = { type: "receive", seen: request.seen, isFirstKey: sender.isFirstKey };
    return file(request, command, { ...filing, sender });
  }

  /** A later attempt was edited after a lost reply, so it revises the one that had arrived. */
  function byPhone(body, filing) {
    const { attempt, ...call } = parse(callSchema, body);
    const earlierTry = repo.deals.findLastAttempt(call.submissionId);
    if (earlierTry?.attempt >= attempt) return { inquiry: earlierTry, isNew: false };
    const latestInquiryId = call.revisionOf && !earlierTry ? call.latestInquiryId : null;
    const itemDone = call.isFinalCount && repo.checklistItems.find(FINAL_COUNT_ITEM);
    return file(
      { ...call, submissionId: attempt ? `${call.submissionId}.${attempt}` : call.submissionId },
      { ...call, type: "takeCall", earlierTry, latestInquiryId, itemDone },
      { ...filing, dealId: earlierTry?.dealId },
    );
  }

  /** Files an inquiry once. Without a `planKey`, it is one that the caterer took by phone. */
  const receive = (body, { planKey, id = randomUUID(), now = new Date().toISOString() } = {}) =>
    repo.transaction(() =>
      planKey ? fromGuest(body, planKey, { id, now }) : byPhone(body, { id, now }),
    );

  return { receive, findRepeat };
}
