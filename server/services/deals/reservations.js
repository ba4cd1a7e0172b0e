import { conflict } from "../../errors.js";

export const partOfBooking = (what) =>
  conflict(
    "booked",
    `This ${what} belongs to a booking. Cancel the booking, or confirm a revision to change it.`,
  );

/** The caterer's edits to reserved times. One that is a deal's changes through that deal. */
export const createReservations = ({ repo, deals }) => ({
  save(window, before) {
    const { dealId, start, end, note, setup } = window;
    if (dealId && setup !== before.setup) throw partOfBooking("setup");
    if (dealId) deals.apply(dealId, { type: "editReservation", start, end, note });
    repo.windows.save(window);
  },

  remove({ id, dealId, heldUntil }) {
    if (!dealId) repo.windows.remove(id);
    else if (heldUntil) deals.apply(dealId, { type: "releaseHold" });
    else throw partOfBooking("time");
  },
});
