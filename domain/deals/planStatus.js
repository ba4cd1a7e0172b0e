export const PLAN_STATUSES = {
  draft: "Draft",
  pending: "Pending",
  not_sent: "Not sent",
  submitted: "Submitted",
  revised: "Revised",
  proposal_sent: "Proposal sent",
  confirmed: "Confirmed",
  declined: "Declined",
};

export const isSent = ({ outboxState }) => outboxState === "sent";

/** Oldest first: what the server holds in the order it arrived, then what waits on the device. */
export function inSendingOrder(submissions) {
  const arrival = (submission) =>
    isSent(submission) ? Date.parse(submission.sentAt) : Number.MAX_VALUE;
  return [...submissions].sort(
    (one, other) =>
      arrival(one) - arrival(other) ||
      one.position - other.position ||
      (one.id < other.id ? -1 : 1),
  );
}

export function submissionStatus({ outboxState, kind, status }) {
  if (outboxState === "pending") return "pending";
  if (outboxState === "failed") return "not_sent";
  if (status in PLAN_STATUSES) return status;
  return kind === "revision" ? "revised" : "submitted";
}

const isAnswered = ({ status }) => status === "confirmed" || status === "declined";

/** The inquiry that a plan's status speaks of: the latest, or the booking once that is answered. */
export function currentInquiry(inquiries) {
  const latest = inquiries.at(-1);
  const booking = inquiries.find(({ booked }) => booked);
  return booking && isAnswered(latest) ? booking : latest;
}

/** What a plan's chip says, given its submissions in sending order. */
export function planStanding(submissions) {
  const current = currentInquiry(submissions);
  const status = current ? submissionStatus(current) : "draft";
  const booking = submissions.find(({ booked }) => booked);
  return {
    status,
    label: PLAN_STATUSES[status],
    current,
    booking,
    bookingStands: Boolean(booking) && booking !== current,
  };
}
