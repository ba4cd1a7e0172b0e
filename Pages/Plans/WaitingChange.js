import { bookedInquiry, priceOf, waitingChange } from "@fornovia/domain/deals/deal.js";
import { formatDay, formatGuests } from "@fornovia/domain/format.js";
import { planChanges } from "@fornovia/domain/plans/planChanges.js";
import { totalLabel } from "@fornovia/domain/prices/quoteRows.js";
import { Section } from "../../Components/Layout.js";
import { ChangeList } from "../../Components/plan/ChangeList.js";
import { TotalsCompared } from "../../Components/plan/TotalsCompared.js";

/** What the guest has asked to change in a booking, beside the booking and never in its place. */
export function WaitingChange({ dossier: { deal, send }, children }) {
  const booked = bookedInquiry(deal).plan;
  const change = send?.body ?? waitingChange(deal);
  const newPrice = send ? change.estimate : priceOf(deal, change);
  return (
    <Section title={deal.canAct ? "Your change" : "A change"}>
      <ChangeList changes={planChanges(booked, change.plan)}>
        <TotalsCompared
          price={deal.price}
          detail={`Booked for ${formatDay(booked.date)}, ${formatGuests(booked)}`}
          newPrice={newPrice}
          newLabel={totalLabel(newPrice)}
          newDetail="Once we confirm this"
        />
      </ChangeList>
      {children}
    </Section>
  );
}
