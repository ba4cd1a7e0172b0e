import { formatDay, formatLongDay, formatMoney } from "@fornovia/domain/format.js";
import { EVENT_TYPES } from "@fornovia/domain/labels.js";
import { formatChange, planChanges } from "@fornovia/domain/plans/planChanges.js";
import {
  BOOKINGS_ARE_UNAFFECTED,
  NOTHING_IS_RESERVED,
  NOT_A_QUOTE,
  planRows,
  sharedRows,
  totalLabel,
} from "@fornovia/domain/plans/summaries.js";
import { proposalTotalLabel } from "@fornovia/domain/prices/proposal.js";

const STATUS_NEWS = {
  new: ["Your inquiry is open again", "We have reopened your inquiry."],
  reviewing: ["We are reviewing your inquiry", "We are looking at your plan and will be in touch."],
  proposal_sent: ["Your proposal is on its way", "We have sent you a written proposal."],
  confirmed: [
    "Your booking is confirmed",
    "Your event is booked. We look forward to cooking for you.",
  ],
  declined: [
    "About your inquiry",
    "We are sorry: we can't take this on, and have declined your inquiry.",
  ],
  changeDeclined: [
    "About your change",
    "We have declined this change. Your booking stands as it was.",
  ],
  cancelled: [
    "Your booking is cancelled",
    "Your booking has been cancelled, and the date is no longer held.",
  ],
};

const list = (rows) => rows.map(({ label, value }) => `${label}: ${value}`).join("\n");
const paragraphs = (...texts) => texts.filter(Boolean).join("\n\n");
const occasion = (plan) => `${EVENT_TYPES[plan.eventType]} on ${formatDay(plan.date)}`;

// The address is unverified, so whatever the sender could have typed is left out.
const chosenFacts = (plan) => list(planRows(plan, { without: ["Venue", "Notes"] }));

function totals({ estimate, seenTotalCents }) {
  const seen = seenTotalCents === null ? "" : ` (the app showed ${formatMoney(seenTotalCents)})`;
  return `${totalLabel(estimate)}: ${formatMoney(estimate.totalCents)}${seen}`;
}

/** Who is mailed about what, and in which words. */
export function createNotices({ config, repo, mailQueue }) {
  const accountLink = `Sign in with this address to see your events and documents:\n${config.publicUrl}/account`;

  function toCustomer({ body, ...mail }) {
    const { businessName, businessPhone, businessEmail } = repo.settings.read();
    mailQueue.add({
      recipient: mail.recipient ?? repo.deals.find(mail.dealId).email,
      ...mail,
      audience: "customer",
      replyTo: businessEmail || repo.accounts.catererEmails()[0],
      body: paragraphs(body, `${businessName}\n${businessPhone}`.trim()),
    });
  }

  function toCaterers(mail) {
    for (const recipient of repo.accounts.catererEmails()) {
      mailQueue.add({ ...mail, audience: "caterer", recipient });
    }
  }

  return {
    inquiryReceived(inquiry, parent) {
      const { dealId, plan, contact } = inquiry;
      const kind = parent ? "revision" : "inquiry";
      toCustomer({
        dealId,
        recipient: contact.email,
        subject: `We have your ${kind}: ${occasion(plan)}`,
        body: paragraphs(
          `Thank you. We have your ${kind} and will reply soon.`,
          chosenFacts(plan),
          totals(inquiry),
          NOT_A_QUOTE,
          parent ? BOOKINGS_ARE_UNAFFECTED : NOTHING_IS_RESERVED,
        ),
      });
      if (inquiry.source === "caterer") return;
      toCaterers({
        dealId,
        replyTo: contact.email,
        subject: `New ${kind} from ${contact.name}: ${occasion(plan)}`,
        body: paragraphs(
          `${contact.name}\n${contact.email}\n${contact.phone}`,
          parent && planChanges(parent.plan, plan).map(formatChange).join("\n"),
          list([...planRows(plan), ...sharedRows(plan)]),
          totals(inquiry),
          `${config.publicUrl}/admin/inquiries/${inquiry.id}`,
        ),
      });
    },

    statusChanged({ dealId, plan }, news, message) {
      const [subject, opening] = STATUS_NEWS[news];
      toCustomer({
        dealId,
        subject: `${subject}: ${occasion(plan)}`,
        body: paragraphs(opening, message, chosenFacts(plan), news === "confirmed" && accountLink),
      });
    },

    proposalSent({ dealId, plan }, { documentId, version, draft }, figures) {
      toCustomer({
        dealId,
        documentId,
        attachmentName: `Proposal ${version}.pdf`,
        subject: `Your proposal: ${occasion(plan)}`,
        body: paragraphs(
          "Your written proposal is attached. Reply to this mail to accept it or ask for a change.",
          draft.note,
          `${proposalTotalLabel(figures)}: ${formatMoney(figures.totalCents)}\nValid until ${formatLongDay(draft.validUntil)}`,
          accountLink,
        ),
      });
    },

    documentLinked({ id, dealId, customerEmail, title }) {
      toCustomer({
        dealId,
        documentId: id,
        recipient: customerEmail,
        subject: `A new document for you: ${title}`,
        body: paragraphs(`We have added "${title}" to your documents.`, accountLink),
      });
    },

    accountDeleted(email) {
      toCaterers({
        replyTo: email,
        subject: "A customer deleted their account",
        body: paragraphs(
          `${email} deleted their account. Their inquiries, bookings and documents stay with you.`,
          `If they ask, you can erase those too:\n${config.publicUrl}/admin/erase`,
        ),
      });
    },
  };
}
