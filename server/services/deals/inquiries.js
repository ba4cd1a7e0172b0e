import { randomUUID } from "node:crypto";
import { priceListFor } from "@fornovia/domain/deals/deal.js";
import { inquirySchema, phoneInquirySchema } from "@fornovia/domain/deals/requests.js";
import { snapshotPlan } from "@fornovia/domain/plans/plan.js";
import { checkPlan } from "@fornovia/domain/plans/planChecks.js";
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

  function checkAndPrice({ estimate: seen, ...details }, priceList, now) {
    const problems = Object.entries(checkPlan(details, { ...priceList, now, nameOf }));
    if (problems.length > 0) {
      throw badInput(
        Object.fromEntries(problems.map(([field, message]) => [`plan.${field}`, message])),
      );
    }
    const place = details.address && places.check(details.address);
    const estimate = estimatePlan(details, { priceList, place, now });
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

  /** Files an inquiry once. Without a `planKey`, it is one that the caterer took by phone. */
  const receive = (body, { planKey, id = randomUUID(), now = new Date().toISOString() } = {}) =>
    repo.transaction(() => {
      const sender = planKey && keys.senderOf(planKey);
      const repeat = findRepeat(body);
      if (repeat) return { inquiry: repeat, isNew: false };

      const { plan, seen, latestInquiryId, ...request } = parse(
        sender ? inquirySchema : phoneInquirySchema,
        body,
      );
      const deal = dealToRevise(request.revisionOf, sender);
      const inquiry = {
        ...request,
        ...checkAndPrice(plan, priceListOf(deal, now), now),
        id,
        source: sender ? "guest" : "caterer",
        sender: sender?.keyHash ?? null,
        createdAt: now,
      };
      const command = {
        type: "receive",
        inquiry,
        seen,
        latestInquiryId: deal && latestInquiryId,
        isFirstKey: sender?.isFirstKey,
      };
      deals.apply(deal?.id ?? deals.start(inquiry.sender, now), command, now);
      return { inquiry: repo.deals.findInquiry(id), isNew: true };
    });

  return { receive, findRepeat };
}
