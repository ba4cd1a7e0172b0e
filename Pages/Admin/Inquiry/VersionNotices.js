import { bookedInquiry, currentInquiry } from "@fornovia/domain/deals/deal.js";
import { formatDay, formatGuests } from "@fornovia/domain/format.js";
import { describePrice } from "@fornovia/domain/prices/quoteRows.js";
import { Button } from "../../../Components/Button.js";
import { Notice } from "../../../Components/Notice.js";

/** How this inquiry stands among the deal's others. */
export function VersionNotices({ inquiry: { id, deal, booked, isStale }, onOpen }) {
  const current = currentInquiry(deal);
  const booking = !booked && bookedInquiry(deal);
  return (
    <>
      {current.id !== id && !current.booked && (
        <Notice
          tone="crust"
          text={
            booked
              ? "A revision of this booking is waiting for your answer."
              : "This plan has been revised since."
          }
        >
          <Button kind="outline" label="Open the revision" onPress={() => onOpen(current.id)} />
        </Notice>
      )}
      {booking && (
        <Notice
          tone="basil"
          title="The booking stands unless you confirm this version"
          text={`${formatDay(booking.plan.date)}, ${formatGuests(booking.plan)}\n${describePrice(deal.price)}`}
        >
          <Button kind="outline" label="Open the booking" onPress={() => onOpen(booking.id)} />
        </Notice>
      )}
      {isStale && !booked && (
        <Notice
          tone="crust"
          text="This revision is older than the change before it. It was written without seeing that change, and may undo it."
        />
      )}
    </>
  );
}
