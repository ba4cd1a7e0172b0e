import { currentInquiry, priceOf } from "@fornovia/domain/deals/deal.js";
import { formatGuests } from "@fornovia/domain/format.js";
import { changedPlan, newPlan } from "@fornovia/domain/plans/plan.js";
import { formatChange, planChanges } from "@fornovia/domain/plans/planChanges.js";
import { choicesOfDeal } from "@fornovia/domain/plans/unsentEdits.js";
import { useReducer, useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { usePlanReview } from "../../hooks/usePlanReview.js";
import { useTypedCounts } from "../../hooks/useTypedCounts.js";
import { conceded } from "../../utils/conceded.js";
import { Button } from "../Button.js";
import { DISCARD_CHANGES, useDialog } from "../Dialog.js";
import { Card } from "../Layout.js";
import { Notice } from "../Notice.js";
import { Awaiting } from "../Remote.js";
import { Sheet } from "../Sheet.js";
import { Text } from "../Text.js";
import { Stepper } from "../form/Stepper.js";
import { MinimumWaiver } from "./MinimumWaiver.js";
import { TotalsCompared } from "./TotalsCompared.js";

/** What else a new count changes, such as the suggested staff. */
const describeKnockOn = (plan, { serviceOptions }) =>
  planChanges(plan, { ...plan, serviceOptions })
    .map(formatChange)
    .join(", ");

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
        <Card role="status">
          <TotalsCompared
            price={priceOf(deal, from)}
            detail={formatGuests(from.plan)}
            newPrice={isReady ? review.estimate : null}
            newDetail={
              isReady ? describeKnockOn(from.plan, review.snapshot) : "Enter the new count"
            }
          />
        </Card>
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
