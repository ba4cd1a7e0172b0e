import { whatChanged } from "@fornovia/domain/deals/changes.js";
import { checklistOf } from "@fornovia/domain/deals/checklist.js";
import { confirmWarnings } from "@fornovia/domain/deals/commands/booking.js";
import { reservationFor } from "@fornovia/domain/deals/commands/reservation.js";
import { currentInquiry, findInquiry } from "@fornovia/domain/deals/deal.js";
import { catererView } from "@fornovia/domain/deals/views.js";
import { pick } from "@fornovia/domain/pick.js";

const OTHER_DEALS = 10;
const VERSION = ["id", "revisionOf", "source", "status", "booked", "createdAt"];

/** All that the caterer reads about one inquiry and its deal. */
export function inquiryDetail({ repo, calendar }, { id, dealId }) {
  const deal = repo.deals.find(dealId);
  const view = catererView(deal, repo.timeline.ofDeal(dealId));
  const inquiry = findInquiry(deal, id);
  const reservation = reservationFor(deal, inquiry, repo.settings.read());
  return {
    ...findInquiry(view, id),
    deal: view,
    email: deal.email,
    hasOtherEmail: deal.requestedEmail !== null,
    notes: deal.notes,
    currentInquiryId: currentInquiry(deal).id,
    bookedInquiryId: deal.booking?.inquiryId ?? null,
    eventId: repo.events.ofDeal(dealId)?.id ?? null,
    window: pick(reservation, ["start", "end"]),
    clashes: calendar.clashes(reservation, dealId),
    warnings: confirmWarnings(deal, inquiry, new Date().toISOString()),
    changes: whatChanged(deal, inquiry),
    versions: view.inquiries.map((version) => ({
      ...pick(version, VERSION),
      totalCents: version.estimate.totalCents,
    })),
    statusChanges: repo.deals.statusChangesOf(id),
    proposals: deal.proposals,
    documents: repo.documents.ofDeal(dealId),
    checklist: checklistOf(deal, repo.checklistItems.list()),
    otherDeals: repo.inbox.ofSameCustomer({ dealId, limit: OTHER_DEALS }),
    mailProblems: repo.mail.inTroubleOfDeal(dealId),
  };
}
