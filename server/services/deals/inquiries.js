import { randomUUID } from "node:crypto";
import { inquirySchema } from "@fornovia/domain/deals/inquiry.js";
import { currentInquiry } from "@fornovia/domain/deals/planStatus.js";
import { checkPlan, packageOf } from "@fornovia/domain/plans/planChecks.js";
import { snapshotPlan } from "@fornovia/domain/plans/summaries.js";
import { estimatePlan } from "@fornovia/domain/prices/pricing.js";
import { searchable } from "@fornovia/domain/search.js";
import { monthOf } from "@fornovia/domain/time/calendarDay.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { ApiError, badInput, parse } from "../../errors.js";
import { hashSecret } from "../secrets.js";

const searchTerms = ({ contact, plan }) => [
  contact.name,
  contact.email,
  contact.phone,
  contact.phone.replace(/\D/g, ""),
  plan.title,
  plan.venueName,
  plan.address?.city,
  plan.date,
];

export function createInquiries({ repo, live, notices, places }) {
  /** Brings a plan's inbox row up to date after any change, and tells the guest's device. */
  function settle(dealId) {
    const plan = repo.deals.find(dealId);
    const inquiries = repo.inquiries.ofDeal(dealId);
    const current = currentInquiry(inquiries);
    repo.deals.setSummary({
      id: dealId,
      status: current.status,
      currentInquiryId: current.id,
      latestSequence: inquiries.at(-1).sequence,
      searchText: searchable(...new Set([plan.email, ...inquiries.flatMap(searchTerms)])),
    });
    live.tellGuest(plan);
  }

  function checkAndPrice({ estimate: seen, ...details }, now) {
    const catalog = { packages: repo.packages.listActive(), menu: repo.menu.listActive() };
    const problems = Object.entries(checkPlan(details, { ...catalog, today: easternDay(now) }));
    if (problems.length > 0) {
      throw badInput(
        Object.fromEntries(problems.map(([field, message]) => [`plan.${field}`, message])),
      );
    }
    const estimate = estimatePlan(details, {
      menuPackage: packageOf(details, catalog.packages),
      settings: repo.settings.read(),
      place: details.address && places.check(details.address),
      now,
    });
    const seenTotalCents = seen && seen.totalCents !== estimate.totalCents ? seen.totalCents : null;
    return { plan: snapshotPlan(details, catalog), estimate, seenTotalCents };
  }

  /** A guest reaches a plan only through its key. The caterer may revise any. */
  function findPlan({ revisionOf, keyHash }) {
    const namedDealId = revisionOf && repo.inquiries.find(revisionOf)?.dealId;
    const plan = keyHash
      ? repo.deals.findByKeyHash(keyHash)
      : namedDealId && repo.deals.find(namedDealId);
    if (revisionOf && (!plan || plan.id !== namedDealId)) {
      throw new ApiError(404, "no_parent", "The inquiry that this revises wasn't found.");
    }
    return plan;
  }

  const findRepeat = ({ submissionId }) =>
    typeof submissionId === "string" ? repo.inquiries.findBySubmission(submissionId) : undefined;

  /** Files an inquiry once. Without a `planKey`, it is one that the caterer took by phone. */
  const receive = (body, { planKey, id = randomUUID(), now = new Date().toISOString() } = {}) =>
    repo.transaction(() => {
      const repeat = findRepeat(body);
      if (repeat) return { inquiry: repeat, isNew: false };

      const { submissionId, revisionOf, contact, plan: details } = parse(inquirySchema, body);
      const keyHash = planKey ? hashSecret(planKey) : null;
      const plan =
        findPlan({ revisionOf, keyHash }) ||
        repo.deals.add({
          id: randomUUID(),
          keyHash,
          email: contact.email,
          firstMonth: monthOf(easternDay(now)),
        });
      // The sender may not know of the latest inquiry, when its reply was lost.
      const parent = revisionOf
        ? repo.inquiries.find(revisionOf)
        : repo.inquiries.ofDeal(plan.id).at(-1);
      repo.inquiries.add({
        id,
        submissionId,
        dealId: plan.id,
        revisionOf: parent?.id ?? null,
        source: planKey ? "guest" : "caterer",
        contact,
        ...checkAndPrice(details, now),
        createdAt: now,
      });
      const inquiry = repo.inquiries.find(id);
      notices.inquiryReceived(inquiry, parent);
      settle(plan.id);
      return { inquiry, isNew: true };
    });

  const planWithKey = (planKey) => repo.deals.findByKeyHash(hashSecret(planKey));

  /** A plan's inquiries as the holder of its key may see them: no contact and no private notes. */
  function historyFor(planKey) {
    const plan = planWithKey(planKey);
    if (!plan) return [];
    const proposals = repo.proposals.ofDeal(plan.id);
    return repo.inquiries.ofDeal(plan.id).map(({ sequence, dealId, contact, ...inquiry }) => ({
      ...inquiry,
      message: repo.inquiries.statusChanges(inquiry.id).at(-1)?.message ?? "",
      proposalTotalCents:
        proposals.findLast(({ inquiryId }) => inquiryId === inquiry.id)?.totalCents ?? null,
    }));
  }

  return { receive, findRepeat, planWithKey, historyFor, settle };
}
