import { bookedInquiry, priceOf, waitingChange } from "@fornovia/domain/deals/deal.js";
import { planChanges } from "@fornovia/domain/plans/planChanges.js";
import { describePrice } from "@fornovia/domain/prices/quoteRows.js";
import { Section } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";
import { ChangeList } from "../../Components/plan/ChangeList.js";

/** What the guest has asked to change in a booking, beside the booking and never in its place. */
export function WaitingChange({ dossier: { deal, send }, children }) {
  const change = send?.body ?? waitingChange(deal);
  return (
    <Section
      title={deal.canAct ? "Your change" : "A change"}
      hint="The booking stays as it is until we confirm this."
    >
      <ChangeList changes={planChanges(bookedInquiry(deal).plan, change.plan)}>
        <Text tone="muted">
          {describePrice(send ? change.estimate : priceOf(deal, change))}, with this change
        </Text>
      </ChangeList>
      {children}
    </Section>
  );
}
