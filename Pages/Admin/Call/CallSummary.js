import { bookedInquiry, waitingChange } from "@fornovia/domain/deals/deal.js";
import { formatMoney } from "@fornovia/domain/format.js";
import { planChanges } from "@fornovia/domain/plans/planChanges.js";
import { sumLines } from "@fornovia/domain/prices/money.js";
import { quoteRows } from "@fornovia/domain/prices/quoteRows.js";
import { Card, Section } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { TextField } from "../../../Components/form/TextField.js";
import { ChangeList } from "../../../Components/plan/ChangeList.js";
import { MinimumWaiver } from "../../../Components/plan/MinimumWaiver.js";
import { PriceRow } from "../../../Components/plan/QuoteCard.js";

function Price({ call }) {
  const { plan, review, errors, onChange } = call;
  const { estimate, priceList } = review;
  return (
    <Section title="Price" hint={priceList.data.terms && "On the terms that they already have."}>
      {estimate && (
        <Card>
          {review.isBelowLeastSpend && !review.isBelowFewestGuests && <MinimumWaiver {...call} />}
          <TextField
            label="Agreed price (optional)"
            hint="Before travel and tax. The difference becomes one line."
            inputMode="decimal"
            prefix="$"
            placeholder={(sumLines(estimate.lines) / 100).toFixed(2)}
            value={plan.agreedText}
            error={errors.agreedCents}
            onChange={(agreedText) => onChange({ agreedText })}
          />
        </Card>
      )}
      <Card gap="sm">
        {estimate ? (
          quoteRows(estimate).map((row, at) => <PriceRow key={at} {...row} />)
        ) : (
          <Text tone="muted">Choose a package to see it.</Text>
        )}
      </Card>
    </Section>
  );
}

function Changes({ call: { plan, review }, deal }) {
  const baseline = bookedInquiry(deal) ?? plan.from;
  const hint = waitingChange(deal) && "This includes the change that was already waiting.";
  return (
    <Section title="What changes" hint={hint}>
      <ChangeList changes={planChanges(baseline.plan, review.snapshot)}>
        <Text kind="small" tone="muted">
          Until now: {formatMoney(deal.price.totalCents)}
        </Text>
      </ChangeList>
    </Section>
  );
}

/** The price as the call goes on, and what the call changes in a `deal`. */
export function CallSummary({ call, deal }) {
  return (
    <>
      {deal && <Changes call={call} deal={deal} />}
      <Price call={call} />
    </>
  );
}
