import { lineRow } from "@fornovia/domain/plans/summaries.js";
import { priceLine } from "@fornovia/domain/prices/pricing.js";
import { proposalLineSchema } from "@fornovia/domain/prices/proposal.js";
import { useState } from "react";
import { Button } from "../../../Components/Button.js";
import { Icon } from "../../../Components/Icon.js";
import { Card, Column, Row } from "../../../Components/Layout.js";
import { Touch } from "../../../Components/Touch.js";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { Labelled } from "../../../Components/form/Labelled.js";
import { PriceRow } from "../../../Components/plan/EstimateCard.js";

const fieldsWith = (priceLabel) => [
  { name: "label", label: "Description" },
  { name: "qty", label: "Quantity", kind: "decimal" },
  { name: "unitCents", label: priceLabel, kind: "money" },
];

/** `onReplace` gets the line that takes this one's place, or nothing to remove it. */
function LineSheet({ line, isNew, isDiscount, onReplace, onClose }) {
  // A phone's number pad has no minus, so a discount is typed as the amount off.
  const signed = (cents) => (isDiscount ? -Math.abs(cents) : cents);
  return (
    <FormSheet
      title={`${isNew ? "Add a" : "Edit this"} ${isDiscount ? "discount" : "line"}`}
      fields={fieldsWith(isDiscount ? "Amount off" : "Price each")}
      initial={{ ...line, unitCents: isNew ? null : Math.abs(line.unitCents) }}
      schema={proposalLineSchema}
      save={(values) => onReplace({ ...values, unitCents: signed(values.unitCents) })}
      removal={
        !isNew && { question: { title: "Delete this line?", text: line.label }, remove: onReplace }
      }
      onClose={onClose}
    />
  );
}

export function ProposalLines({ value: lines, error, onChange }) {
  const [editing, setEditing] = useState(null);
  const add = (label, isDiscount) => () =>
    setEditing({ at: lines.length, line: { label, qty: 1 }, isNew: true, isDiscount });
  const replace = (...replacement) =>
    onChange([...lines.slice(0, editing.at), ...replacement, ...lines.slice(editing.at + 1)]);

  return (
    <Labelled error={error}>
      <Card>
        {lines.map((line, at) => (
          <Touch key={at} onPress={() => setEditing({ at, line, isDiscount: line.unitCents < 0 })}>
            <Row top>
              <Column grow>
                <PriceRow {...lineRow(priceLine(line))} />
              </Column>
              <Icon name="pencil-outline" tone="muted" />
            </Row>
          </Touch>
        ))}
        <Row wrap>
          <Button grow kind="outline" icon="plus" label="Add a line" onPress={add("", false)} />
          <Button
            grow
            kind="outline"
            icon="minus"
            label="Add a discount"
            onPress={add("Discount", true)}
          />
        </Row>
      </Card>
      {editing && <LineSheet {...editing} onReplace={replace} onClose={() => setEditing(null)} />}
    </Labelled>
  );
}
