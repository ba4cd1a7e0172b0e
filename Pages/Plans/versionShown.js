import { quoteOf, shownInquiry } from "@fornovia/domain/deals/deal.js";
import { preferencesWith } from "@fornovia/domain/deals/dietaryNeeds.js";

/**
 * The booking, or else the latest version that was sent, as its `plan` and `price`. The `quote`
 * behind that price is missing until an upgraded device has connected.
 */
export function versionShown({ deal, send }) {
  if (send && !deal?.booking) {
    const { plan, estimate } = send.body;
    return { plan, price: estimate, quote: estimate };
  }
  if (!deal) return null;
  const { plan, seenTotalCents } = shownInquiry(deal);
  return {
    plan,
    preferences: preferencesWith(deal.dietaryNeeds, plan),
    price: deal.price,
    seenTotalCents,
    ...(!deal.isFromFormat1 && quoteOf(deal)),
  };
}
