import { HOUR_MS } from "@fornovia/domain/time/durations.js";

const RECEIPTS_AN_HOUR = 5;

/** Anyone can type a stranger's address. Returns what says whether it may get one more receipt. */
export function createReceiptLimit() {
  const counts = new Map();

  function forgetOne(mailbox) {
    if (counts.get(mailbox) === 1) counts.delete(mailbox);
    else counts.set(mailbox, counts.get(mailbox) - 1);
  }

  return (email) => {
    const mailbox = email.replace(/\+.*@/, "@");
    const count = counts.get(mailbox) ?? 0;
    if (count === RECEIPTS_AN_HOUR) return false;
    counts.set(mailbox, count + 1);
    setTimeout(forgetOne, HOUR_MS, mailbox).unref();
    return true;
  };
}
