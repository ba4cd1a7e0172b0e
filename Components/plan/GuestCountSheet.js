import { currentInquiry, priceOf } from "@fornovia/domain/deals/deal.js";
import { formatGuests, formatMoney } from "@fornovia/domain/format.js";
import { changedPlan, newPlan } from "@fornovia/domain/plans/plan.js";
import { formatChange, planChanges } from "@fornovia/domain/plans/planChanges.js";
import { choicesOfDeal } from "@fornovia/domain/plans/unsentEdits.js";
import { totalLabel } from "@fornovia/domain/prices/quoteRows.js";
import { useReducer, useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { usePlanReview } from "../../hooks/usePlanReview.js";
import { useTypedCounts } from "../../hooks/useTypedCounts.js";
import { conceded } from "../../utils/conceded.js";
import { Button } from "../Button.js";
import { DISCARD_CHANGES, useDialog } from "../Dialog.js";
import { Card, Column, Grid } from "../Layout.js";
import { Notice } from "../Notice.js";
import { Awaiting } from "../Remote.js";
import { Sheet } from "../Sheet.js";
import { Text } from "../Text.js";
import { Stepper } from "../form/Stepper.js";
import { MinimumWaiver } from "./MinimumWaiver.js";

function describeDifference(cents) {
  if (cents === 0) return "No change in price";
  return `${formatMoney(Math.abs(cents))} ${cents > 0 ? "more" : "less"}`;
}

function Total({ label, amount, tone, lines }) {
  return (
    <Column accessible gap="none">
      <Text kind="label" tone="muted">
        {label}
      </Text>
      <Text kind="figure" tone={tone}>
        {amount}
      </Text>
      <Text kind="small" tone="muted">
        {lines.join("\n")}
      </Text>
    </Column>
  );
}

function Totals({ from, price, review: { snapshot, estimate }, isReady }) {
  const followingChanges = planChanges(from.plan, {
    ...from.plan,
    serviceOptions: snapshot.serviceOptions,
  });
  return (
    <Card role="status">
      <Grid least={120} gap="md">
        <Total
          label={totalLabel(price)}
          amount={formatMoney(price.totalCents)}
          lines={[formatGuests(from.plan)]}
        />
        {isReady ? (
          <Total
            label={estimate.partial ? "New total before travel" : "New total"}
            amount={formatMoney(estimate.totalCents)}
            tone="tomato"
            lines={[
              describeDifference(estimate.totalCents - price.totalCents),
              ...followingChanges.map(formatChange),
            ]}
          />
        ) : (
          <Total label="New total" amount="–" tone="muted" lines={["Enter the new count"]} />
        )}
      </Grid>
    </Card>
  );
}

/**
 * Changes only the guests of one of a deal's inquiries, `from`, and prices that on the deal's terms.
 * `save` gets the new version, `{contact, plan, estimate}`. The sheet closes once it has succeeded.
 * The caterer may also keep the count as it is, or waive a minimum. An `obstacle` says why it can't be saved.
 */
export function GuestCountSheet({
  deal,
  from = currentInquiry(deal),
  title = "Update guest count",
  hint,
  obstacle,
  isCaterer,
  saveLabel,
  save,
  onClose,
}) {
  const [edits, edit] = useReducer(changedPlan, {});
  const [failure, setFailure] = useState(null);
  const counts = useTypedCounts();
  const { dialog, ask } = useDialog();
  const plan = newPlan({}, { ...choicesOfDeal(deal, from), ...edits });
  const concessions = edits.waivesMinimum ? { waivesMinimum: true } : {};
  const review = conceded(usePlanReview(plan, deal), concessions);

  const isEdited = ["adults", "children"].some((name) => plan[name] !== from.plan[name]);
  const hasTypo = Object.keys(counts.problems).length > 0;
  const [problem] = review.priceList.data && !hasTypo ? Object.values(review.problems) : [];
  const isReady =
    (isEdited || isCaterer) && !obstacle && !hasTypo && !problem && Boolean(review.estimate);

  const { run: submit } = useAction(async () => {
    setFailure(null);
    await save({
      contact: plan.contact,
      plan: review.snapshot,
      estimate: review.estimate,
      ...concessions,
    });
    onClose();
  }, setFailure);

  async function close() {
    if (!isEdited || (await ask(DISCARD_CHANGES))) onClose();
  }

  const stepper = (name, label) => (
    <Stepper
      label={label}
      hint={`${from.plan[name]} until now`}
      {...counts.field(name, plan[name], (count) => edit({ [name]: count }))}
    />
  );
  const trouble = problem ?? failure?.message;

  return (
    <Sheet
      title={title}
      onClose={close}
      footer={<Button grow label={saveLabel} disabled={!isReady} onPress={submit} />}
    >
      {/* A sheet grows upward, so what changes size lies above the steppers, which then stay put. */}
      {hint && <Text tone="muted">{hint}</Text>}
      {review.priceList.data ? (
        <Totals from={from} price={priceOf(deal, from)} review={review} isReady={isReady} />
      ) : (
        <Awaiting source={review.priceList} title="Connect to see prices" />
      )}
      {obstacle || (trouble && <Notice tone="tomato" text={trouble} />)}
      {isCaterer && (review.isBelowFewestGuests || review.isBelowLeastSpend) && (
        <MinimumWaiver plan={plan} review={review} onChange={edit} />
      )}
      <Card>
        {stepper("adults", "Adults")}
        {stepper("children", "Children")}
      </Card>
      {dialog}
    </Sheet>
  );
}
