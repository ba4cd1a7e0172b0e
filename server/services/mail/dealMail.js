import {
  bookedInquiry,
  contactOf,
  findInquiry,
  referenceOf,
  shownInquiry,
} from "@fornovia/domain/deals/deal.js";
import { formatDay, formatLongDay } from "@fornovia/domain/format.js";
import { EVENT_TYPES } from "@fornovia/domain/labels.js";
import { DEAL_LINK, button, smallPrint } from "./blocks.js";
import { CATERER_NEWS } from "./catererNews.js";
import { GUEST_NEWS, receipt } from "./guestNews.js";
import { createReceiptLimit } from "./receiptLimit.js";

const ABOUT_REPLIES = smallPrint(
  "A reply to this email goes straight to the guest, and isn't kept with the inquiry.",
);

const occasion = ({ plan: { eventType, date } }, format) =>
  `${eventType === "other" ? "Event" : EVENT_TYPES[eventType]} on ${format(date)}`;

/** A booking keeps its own date here until a change of it is confirmed. */
function about(deal, inquiry, news) {
  const named = bookedInquiry(deal) ?? inquiry;
  return {
    ...news,
    dealId: deal.id,
    subject: `${news.heading}: ${occasion(named, formatDay)}`,
    subheading: occasion(named, formatLongDay),
    reference: referenceOf(deal),
  };
}

/** Queues the mail that a deal's command asks for. */
export function createDealMail({ notices: { urlOf, toCustomer, toCaterers } }) {
  const mayGetReceipt = createReceiptLimit();

  function tellCaterers(deal, inquiry, { news, message }) {
    const open = (label) => button(label, urlOf(`/admin/inquiries/${inquiry.id}`));
    const { name } = contactOf(deal);
    const { heading, blocks } = CATERER_NEWS[news]({ deal, inquiry, message, name, open });
    toCaterers({
      ...about(deal, inquiry, { heading, blocks: [...blocks, deal.email && ABOUT_REPLIES] }),
      replyTo: deal.email,
    });
  }

  function tellGuest(deal, inquiry, { news, message }) {
    const isReceipt = news === "received" && inquiry.source === "guest";
    if (isReceipt && !mayGetReceipt(deal.email)) return;
    const open = (label) => button(label, DEAL_LINK);
    const words = isReceipt
      ? receipt({ deal, inquiry, urlOf })
      : GUEST_NEWS[news]({ deal, inquiry, message, open, urlOf });
    toCustomer({ ...about(deal, inquiry, words), recipient: deal.email });
  }

  function send(deal, mail) {
    const inquiry = findInquiry(deal, mail.inquiryId) ?? shownInquiry(deal);
    (mail.to === "guest" ? tellGuest : tellCaterers)(deal, inquiry, mail);
  }

  return { send };
}
