import { formatDay, formatGuests } from "../../format.js";
import { MAX_VERSIONS } from "../../limits.js";
import { sharedTexts } from "../../plans/facts.js";
import { formatChange } from "../../plans/planChanges.js";
import { describePrice } from "../../prices/quoteRows.js";
import { isContactChange, versionName, whatChanged } from "../changes.js";
import { findInquiry, latestInquiry } from "../deal.js";
import { needsAfterVersion } from "../dietaryNeeds.js";
import { followAddress } from "./address.js";
import { after, change, record, refuse, tell } from "./outcome.js";

const recordVersion = (inquiry) => (outcome) => {
  const { id, revisionOf, source, plan, estimate } = inquiry;
  const details = revisionOf
    ? whatChanged(outcome.deal, inquiry).map((one) =>
        isContactChange(one) ? "Contact details changed" : formatChange(one),
      )
    : [`${formatDay(plan.date)}, ${formatGuests(plan)}`, describePrice(estimate)];
  const text = [versionName(inquiry), ...new Set(details)].join("\n");
  return after(outcome, record(source, "inquiry", text, { inquiryId: id }));
};

/** Whether someone else changed the plan after the version that the sender last saw. */
const missesAChange = ({ inquiries }, seenId, sender) =>
  inquiries
    .slice(inquiries.findIndex(({ id }) => id === seenId) + 1)
    .some((other) => other.sender !== sender);

/**
 * Files a priced `inquiry`. `seen` is what its sender knew of the deal when writing it:
 * `{inquiryId, dietaryNeeds}`. Without it, they knew the version that it revises.
 */
export function receive(outcome, { inquiry: given, seen, isFirstKey }) {
  const { deal } = outcome;
  if (deal.inquiries.length >= MAX_VERSIONS) {
    return refuse("too_many", `A plan can be sent up to ${MAX_VERSIONS} times. Please call us.`);
  }
  // The sender may not know of the latest inquiry, when its reply was lost.
  const parent = findInquiry(deal, given.revisionOf) ?? latestInquiry(deal);
  const staysJunk = deal.closedReason === "junk" && given.source === "guest";
  const inquiry = {
    ...given,
    revisionOf: parent?.id ?? null,
    status: staysJunk ? "declined" : "new",
    message: "",
    isStale: missesAChange(deal, seen ? seen.inquiryId : parent?.id, given.sender),
  };
  const dietaryNeeds = needsAfterVersion(deal.dietaryNeeds, {
    lists: sharedTexts(inquiry.plan, "dietary"),
    shown: seen?.dietaryNeeds ?? (parent ? sharedTexts(parent.plan, "dietary") : []),
    source: inquiry.source,
  });
  return after(
    outcome,
    change({ inquiries: [...deal.inquiries, inquiry], dietaryNeeds }),
    !staysJunk && change({ closedReason: null }),
    recordVersion(inquiry),
    followAddress(inquiry, { isFirstKey, parent }),
    !staysJunk && tell("guest", "received", { inquiryId: inquiry.id }),
    inquiry.source === "guest" && tell("caterer", "received", { inquiryId: inquiry.id }),
  );
}
