import { priceProposal } from "@fornovia/domain/prices/proposal.js";
import { isOwn } from "@fornovia/domain/prices/proposalLines.js";
import { lineRow } from "@fornovia/domain/prices/quoteRows.js";
import { useState } from "react";
import { Button } from "../../../Components/Button.js";
import { Icon } from "../../../Components/Icon.js";
import { Card, Column, Row } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { Touch } from "../../../Components/Touch.js";
import { Labelled } from "../../../Components/form/Labelled.js";
import { PriceRow } from "../../../Components/plan/QuoteCard.js";
import { AddOnShortcuts } from "./AddOnShortcuts.js";
import { LineSheet } from "./LineSheet.js";

/** The draft's lines as the guest would see them. Each keeps its place in the draft as `at`. */
function pricedLines(lines, inquiry) {
  const placed = lines.map((line, at) => ({ ...line, at }));
  return priceProposal({ lines: placed, travelCents: 0, taxRate: 0 }, inquiry).lines;
}

export function ProposalLines({ inquiry, value: lines, error, onChange }) {
  const [editing, setEditing] = useState(null);
  const priced = pricedLines(lines, inquiry);
  const replace = (at, ...others) =>
    onChange([...lines.slice(0, at), ...others, ...lines.slice(at + 1)]);

  const add = (label, isDiscount) => () =>
    setEditing({
      line: { kind: "own", label, qty: 1 },
      isDiscount,
      onReplace: (line) => replace(lines.length, line),
    });

  function edit({ at, ...line }) {
    const remove = () => (isOwn(line) ? replace(at) : replace(at, { ...line, isWaived: true }));
    setEditing({
      line,
      isDiscount: (line.rate ?? line.unitCents) < 0,
      onReplace: (edited) => (edited.rate === 0 ? remove() : replace(at, edited)),
      onRemove: remove,
    });
  }

  const waiveTopUp = (line) =>
    onChange([...lines.filter(({ kind }) => kind !== "minimum"), { ...line, isWaived: true }]);

  const rowOf = (line, action) => (
    <Row top>
      <Column grow>
        <PriceRow {...lineRow(line, priced)} />
      </Column>
      {action}
    </Row>
  );

  return (
    <Labelled error={error}>
      <Card>
        {priced.map((line) =>
          line.kind === "minimum" ? (
            <Column key="minimum" gap="none">
              {rowOf(line)}
              <Row>
                <Button kind="quiet" label="Waive the minimum" onPress={() => waiveTopUp(line)} />
              </Row>
            </Column>
          ) : (
            <Touch key={line.at} onPress={() => edit(line)}>
              {rowOf(line, <Icon name="pencil-outline" tone="muted" />)}
            </Touch>
          ),
        )}
        {lines.map(
          ({ isWaived, ...line }, at) =>
            isWaived && (
              <Row key={at}>
                <Text tone="muted" grow>
                  Waived: {line.label}
                </Text>
                <Button
                  kind="quiet"
                  label="Put back"
                  aria-label={`Put back ${line.label}`}
                  onPress={() => replace(at, line)}
                />
              </Row>
            ),
        )}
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
        <AddOnShortcuts lines={lines} onAdd={(line) => replace(lines.length, line)} />
      </Card>
      {editing && <LineSheet {...editing} onClose={() => setEditing(null)} />}
    </Labelled>
  );
}
