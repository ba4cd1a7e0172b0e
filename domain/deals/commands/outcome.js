// A command takes an outcome so far, `{deal, entries, mail}`, through some steps.

export const begin = (deal) => ({ deal, entries: [], mail: [] });

export const refuse = (code, message) => ({ refusal: { code, message } });

export const isRefusal = (outcome) => "refusal" in outcome;

export const SUPERSEDED = refuse(
  "superseded",
  "This plan has been revised since. Look at what changed first.",
);

export const IS_BOOKED = refuse("booked", "This inquiry is booked. Cancel the booking first.");

/** Takes each step that isn't falsy, until one refuses. */
export const after = (outcome, ...steps) =>
  steps.reduce((soFar, step) => (step && !isRefusal(soFar) ? step(soFar) : soFar), outcome);

export const change = (fields) => (outcome) => ({
  ...outcome,
  deal: { ...outcome.deal, ...fields },
});

const changeOne = (list) => (id, fields) => (outcome) =>
  change({
    [list]: outcome.deal[list].map((item) => (item.id === id ? { ...item, ...fields } : item)),
  })(outcome);

export const changeInquiry = changeOne("inquiries");
export const changeProposal = changeOne("proposals");

/** An entry never changes, so it mustn't hold contact details, which may have to be erased. */
export const record = (actor, kind, text, more) => (outcome) => ({
  ...outcome,
  entries: [...outcome.entries, { actor, kind, text, ...more }],
});

export const recordPrivately = (text) => record("caterer", "note", text, { isPrivate: true });

export const tell = (to, news, more) => (outcome) => ({
  ...outcome,
  mail: [...outcome.mail, { to, news, ...more }],
});
