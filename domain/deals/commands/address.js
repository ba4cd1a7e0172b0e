// A deal has one address, where all of its mail goes.
import { shownInquiry } from "../deal.js";
import { after, change, record } from "./outcome.js";
import { usualNote } from "./reservation.js";

const NOBODY = { name: "", email: "", phone: "" };

const moveTo = (email, actor) => (outcome) =>
  after(
    outcome,
    outcome.deal.email && record(actor, "address", "Email address changed"),
    change({ email, requestedEmail: null }),
  );

/** The caterer's word on the address. Naming the present one turns down a request to move it. */
export function moveAddress(outcome, { email }) {
  const { deal } = outcome;
  if (email === deal.email) return after(outcome, change({ requestedEmail: null }));
  const correctedEmails = [...deal.correctedEmails, deal.email].filter(
    (other) => other && other !== email,
  );
  return after(outcome, change({ correctedEmails }), moveTo(email, "caterer"));
}

/** A version with another address moves the deal while nothing is at stake, and else asks to. */
export const followAddress =
  ({ contact: { email }, source }, { isFirstKey, parent }) =>
  (outcome) => {
    const { deal } = outcome;
    if (email === deal.email || email === "") return outcome;
    const wasCorrected = deal.correctedEmails.includes(email);
    // A device that hasn't heard of a correction sends the old address again, and means nothing by it.
    if (wasCorrected && email === parent?.contact.email) return outcome;

    const isAtStake = deal.proposals.length > 0 || deal.booking || deal.hasPaperwork;
    const isFirstAddress = deal.email === "" && (source === "caterer" || isFirstKey);
    const moves = isFirstAddress || (isFirstKey && !isAtStake && !wasCorrected);
    return after(outcome, moves ? moveTo(email, source) : change({ requestedEmail: email }));
  };

/** Takes one person out of a deal that is someone else's. */
export function blankContact(outcome, { email }) {
  const { inquiries, correctedEmails, requestedEmail, reservation } = outcome.deal;
  const isTheirs = ({ contact }) => contact.email === email;
  const blanked = after(
    outcome,
    change({
      inquiries: inquiries.map((one) => (isTheirs(one) ? { ...one, contact: NOBODY } : one)),
      correctedEmails: correctedEmails.filter((other) => other !== email),
      requestedEmail: requestedEmail === email ? null : requestedEmail,
    }),
  );
  const namesThem = inquiries
    .filter(isTheirs)
    .some(({ contact }) => reservation?.note.includes(contact.name));
  const note = usualNote(blanked.deal, shownInquiry(blanked.deal));
  return after(blanked, namesThem && change({ reservation: { ...reservation, note } }));
}
