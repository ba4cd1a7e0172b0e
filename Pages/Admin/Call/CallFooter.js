import { whatChanged } from "@fornovia/domain/deals/changes.js";
import { currentInquiry } from "@fornovia/domain/deals/deal.js";
import { formatMoney } from "@fornovia/domain/format.js";
import { CLOSED_REASONS } from "@fornovia/domain/labels.js";
import { totalLabel } from "@fornovia/domain/prices/quoteRows.js";
import { useState } from "react";
import { Button } from "../../../Components/Button.js";
import { Column, Row } from "../../../Components/Layout.js";
import { Notice } from "../../../Components/Notice.js";
import { Sheet } from "../../../Components/Sheet.js";
import { Text } from "../../../Components/Text.js";
import { ChangeList } from "../../../Components/plan/ChangeList.js";
import { followDeal } from "./callDraft.js";

/** Takes the place of Save until the caterer has seen what happened to the deal while they typed. */
function MovedOn({ call: { plan, onChange }, deal }) {
  const [isOpen, setIsOpen] = useState(false);
  const title = "This changed while you typed";
  const state = CLOSED_REASONS[deal.closedReason] ?? (currentInquiry(deal).booked && "Confirmed");
  const carryOn = () => onChange((draft) => followDeal(draft, deal));
  return (
    <Notice tone="crust" title={title}>
      <Button label="See what changed" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={title}
          onClose={() => setIsOpen(false)}
          footer={<Button grow label="Carry on from there" onPress={carryOn} />}
        >
          {state && <Text kind="strong">It now stands as {state.toLowerCase()}.</Text>}
          <ChangeList changes={whatChanged(deal, currentInquiry(deal), plan.from)} />
          <Text tone="muted">
            The page takes this in. Where you changed the same thing, yours stays.
          </Text>
        </Sheet>
      )}
    </Notice>
  );
}

function saveLabel({ book }, deal) {
  if (book) return deal?.booking ? "Confirm change" : "Save booking";
  return deal ? "Save change" : "Save inquiry";
}

/** The total and Save, under its `children`. */
export function CallFooter({ call, deal, children }) {
  if (call.hasMovedOn) return <MovedOn call={call} deal={deal} />;
  const { plan, review, problem, isClash, isEdited, save } = call;
  const { estimate } = review;
  return (
    <>
      {children}
      {isClash ? (
        <Notice tone="tomato" title="Nothing is saved yet." text={problem}>
          <Button kind="outline" label="Book anyway" onPress={() => save({ force: true })} />
        </Notice>
      ) : (
        problem && <Notice tone="tomato" text={problem} />
      )}
      <Row wrap spread gap="md">
        {estimate && (
          <Column accessible role="status" gap="none">
            <Text kind="caption" tone="muted">
              {totalLabel({ ...estimate, basis: plan.book ? "booking" : "estimate" })}
            </Text>
            <Text kind="figure">{formatMoney(estimate.totalCents)}</Text>
          </Column>
        )}
        <Button
          grow
          label={saveLabel(plan, deal)}
          disabled={Boolean(deal) && !isEdited}
          onPress={() => save({})}
        />
      </Row>
    </>
  );
}
