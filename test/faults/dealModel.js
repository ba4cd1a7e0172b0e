// A deal as its two sides would keep it on paper. It shares no code with the server.

const TAX_PER_THOUSAND = 89;
const STAFF_HOURS = 10;

const halfUp = (numerator, denominator) =>
  Math.floor((2 * numerator + denominator) / (2 * denominator));

export const PLAIN_TERMS = { flatCents: 0, perGuestCents: 0, percentOff: 0, travelCents: 0 };

function listedCents({ adults, children }, terms) {
  const { packageCents, staffCents, flatCents, perGuestCents, percentOff } = terms;
  const lines =
    adults * packageCents +
    halfUp(children * packageCents, 2) +
    STAFF_HOURS * staffCents +
    flatCents +
    (adults + children) * perGuestCents;
  return lines - halfUp(lines * percentOff, 100);
}

export function totalOf(version, terms) {
  const taxed = Math.max(0, listedCents(version, terms) + (terms.adjustmentCents ?? 0));
  return taxed + halfUp(taxed * TAX_PER_THOUSAND, 1000) + terms.travelCents;
}

/** Each method gives the code of the refusal that it expects, or applies the change. */
export class DealModel {
  versions = [];
  proposals = [];
  /** The proposal that revisions are priced on. */
  offer = null;
  booking = null;
  closedReason = null;
  beforeClosing = null;
  heldDate = null;
  ticks = new Set();
  unreadCount = 0;
  hadBooking = false;
  needs = new Set();
  crewNote = "";
  messages = [];
  correctedAway = new Set();

  constructor(email, planKey) {
    this.email = email;
    /** The first device's, and then each link's. */
    this.keys = [{ secret: planKey, canAct: true }];
  }

  get latest() {
    return this.versions.at(-1);
  }

  get stage() {
    if (this.booking) return "booked";
    return this.closedReason ? "closed" : this.latest.stage;
  }

  get price() {
    const proposal = this.proposalFor(this.latest);
    const [basis, version, terms] = this.booking
      ? ["booking", this.booking.version, this.booking.terms]
      : [proposal ? "proposal" : "estimate", this.latest, (proposal ?? this.latest).terms];
    return { basis, totalCents: totalOf(version, terms), partial: false };
  }

  get hasWaitingChange() {
    return Boolean(this.booking) && !["booked", "closed"].includes(this.latest.stage);
  }

  proposalFor(version) {
    return this.proposals.findLast((proposal) => proposal.version === version);
  }

  isReplaced(version) {
    return (
      version !== this.booking?.version && (version !== this.latest || version.stage === "booked")
    );
  }

  /** The version whose price, agreed by phone, still stands. */
  get agreedByPhone() {
    const isSettled = (version) =>
      ["booked", "closed"].includes(version.stage) || this.proposalFor(version);
    const last = this.versions.findLast((version) => version.isAgreed || isSettled(version));
    return last && !isSettled(last) ? last : null;
  }

  /** With no `key`, the caterer took it by phone. */
  revise(version, { todaysPrices, key, agreedCents }) {
    if (key?.hasEnded) return "link_ended";
    if (key?.canAct === false) return "view_only";
    const staysJunk = key && this.closedReason === "junk";
    const terms = {
      ...PLAIN_TERMS,
      ...todaysPrices,
      ...(this.agreedByPhone ?? this.offer ?? this.booking)?.terms,
    };
    version.isAgreed = Boolean(agreedCents);
    if (agreedCents) terms.adjustmentCents = agreedCents - listedCents(version, terms);
    this.versions.push(Object.assign(version, { terms, stage: staysJunk ? "closed" : "new" }));
    if (!staysJunk) this.closedReason = null;
    if (version.need) this.needs.add(version.need);
    const isAtStake = this.proposals.length > 0 || this.hadBooking;
    const mayMove = key === this.keys[0] && !isAtStake;
    if (mayMove && !this.correctedAway.has(version.email)) this.email = version.email;
  }

  takeCall(version, { book, isFinalCount, deletedNeed, ...pricing }) {
    if (isFinalCount && !this.booking) return "not_booked";
    if (isFinalCount && this.hasWaitingChange) return "change_waiting";
    if (version.email !== this.email) this.correct(version.email);
    this.revise(version, pricing);
    this.needs.delete(deletedNeed);
    if (book || isFinalCount) this.confirm(version);
    if (isFinalCount) this.tick("final-count");
  }

  propose(proposal) {
    if (this.isReplaced(proposal.version)) return "superseded";
    this.proposals.push(proposal);
    [this.offer, this.closedReason] = [proposal, null];
    if (proposal.version !== this.booking?.version) proposal.version.stage = "proposed";
  }

  accept(proposal) {
    if (proposal === this.booking?.proposal) return;
    if (proposal !== this.proposals.at(-1) || this.isReplaced(proposal.version)) {
      return "superseded";
    }
    if (proposal !== this.offer) return "closed";
    if (proposal.version !== this.booking?.version) proposal.version.stage = "accepted";
  }

  confirm(version) {
    const proposal = this.proposalFor(version);
    const isBooked = version === this.booking?.version;
    if (isBooked && proposal === this.booking.proposal) return;
    if (!isBooked && this.latest.stage !== "booked") this.latest.stage = "closed";
    version.stage = "booked";
    this.booking = { version, proposal, terms: (proposal ?? version).terms };
    [this.offer, this.closedReason, this.heldDate, this.hadBooking] = [null, null, null, true];
  }

  #close(reason) {
    this.latest.stage = "closed";
    [this.offer, this.booking, this.closedReason, this.heldDate] = [null, null, reason, null];
    this.beforeClosing = null;
  }

  #turnDown(reason) {
    if (!this.booking) return this.#close(reason);
    this.latest.stage = "closed";
    if (this.offer?.version !== this.booking.version) this.offer = null;
  }

  decline(version) {
    if (version === this.booking?.version) return "booked";
    if (this.isReplaced(version)) return "superseded";
    if (version.stage !== "closed") this.#turnDown("declined");
  }

  withdraw() {
    if (this.closedReason) return "closed";
    if (this.booking && !this.hasWaitingChange) return "booked";
    this.#turnDown("withdrawn");
  }

  cancel() {
    if (this.booking) this.#close("cancelled");
    else if (this.closedReason !== "cancelled") return "not_booked";
  }

  closeSilently(reason) {
    if (this.booking) return "booked";
    if (this.closedReason === reason) return;
    const { latest, offer, closedReason, heldDate } = this;
    const before = { latest, stage: latest.stage, offer, closedReason, heldDate };
    this.#close(reason);
    this.beforeClosing = before;
  }

  closeAmongMany(reason) {
    if (reason === "junk" || !this.closedReason) this.closeSilently(reason);
  }

  undoClose() {
    if (!this.closedReason || !this.beforeClosing) return;
    const { latest, stage, offer, closedReason, heldDate } = this.beforeClosing;
    const isSame = latest === this.latest;
    [this.latest.stage, this.closedReason] = isSame ? [stage, closedReason] : ["new", null];
    [this.offer, this.beforeClosing] = [offer, null];
    if (isSame && heldDate === latest.date) this.heldDate = heldDate;
  }

  hold() {
    if (this.booking || this.closedReason) return this.stage;
    this.heldDate = this.latest.date;
  }

  releaseHold() {
    if (this.booking) return "booked";
    this.heldDate = null;
  }

  tick(itemId) {
    if (!this.booking) return "not_booked";
    this.ticks.add(itemId);
  }

  untick(itemId) {
    this.ticks.delete(itemId);
  }

  read() {
    this.unreadCount = 0;
  }

  write(text, { byGuest }) {
    this.messages.push(text);
    if (byGuest) this.unreadCount += 1;
    if (!byGuest && this.latest.stage === "new") this.latest.stage = "reviewing";
  }

  /** What the holder of a `key` may `act` on. */
  withKey(key, act) {
    if (key.hasEnded) return "not_found";
    return key.canAct ? act() : "view_only";
  }

  share(key) {
    this.keys.push(key);
  }

  endLinksBut(key) {
    for (const link of this.keys.slice(1)) link.hasEnded ||= link !== key;
  }

  correct(email) {
    this.correctedAway.add(this.email).delete(email);
    this.email = email;
  }

  erase(email) {
    if (email !== this.email) this.correctedAway.delete(email);
    else if (this.booking) return "booked";
    else this.isErased = true;
  }
}
