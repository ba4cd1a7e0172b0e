import { contactOf, findInquiry, referenceOf, shownInquiry } from "@fornovia/domain/deals/deal.js";
import { formatDay } from "@fornovia/domain/format.js";
import { EVENT_TYPES } from "@fornovia/domain/labels.js";
import { CATERER_NEWS } from "./catererNews.js";
import { GUEST_NEWS } from "./guestNews.js";
import { createReceiptLimit } from "./receiptLimit.js";

const occasion = ({ plan }) => `${EVENT_TYPES[plan.eventType]} on ${formatDay(plan.date)}`;

/** Queues the mail that a deal's command asks for. */
export function createDealMail({ config, notices }) {
  const mayGetReceipt = createReceiptLimit();

  function send(deal, { to, news, inquiryId, message }) {
    const inquiry = findInquiry(deal, inquiryId) ?? shownInquiry(deal);
    const words = (to === "guest" ? GUEST_NEWS : CATERER_NEWS)[news];
    const { subject, paragraphs, ...attachment } = words({
      deal,
      inquiry,
      message,
      name: contactOf(deal).name,
    });
    const mail = { ...attachment, dealId: deal.id, subject: `${subject}: ${occasion(inquiry)}` };

    if (to === "caterer") {
      const link = `${config.publicUrl}/admin/inquiries/${inquiry.id}`;
      return notices.toCaterers({ ...mail, replyTo: deal.email }, [...paragraphs, link]);
    }
    const isReceipt = news === "received" && inquiry.source === "guest";
    if (isReceipt && !mayGetReceipt(deal.email)) return;
    notices.toCustomer({ ...mail, recipient: deal.email, opensDeal: !isReceipt }, [
      ...paragraphs,
      news === "confirmed" && notices.accountLink,
      `Your reference: ${referenceOf(deal)}`,
    ]);
  }

  return { send };
}
