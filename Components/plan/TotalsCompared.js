import { formatMoney } from "@fornovia/domain/format.js";
import { totalLabel } from "@fornovia/domain/prices/quoteRows.js";
import { Column, Row } from "../Layout.js";
import { Text } from "../Text.js";

function describeDifference(cents) {
  if (cents === 0) return "No change in price";
  return `${formatMoney(Math.abs(cents))} ${cents > 0 ? "more" : "less"}`;
}

function Total({ label, price, tone, detail }) {
  return (
    <Column accessible gap="none">
      <Row wrap spread gap="none">
        <Text>{label}</Text>
        <Text kind="figure" tone={price ? tone : "muted"}>
          {price ? formatMoney(price.totalCents) : "–"}
        </Text>
      </Row>
      <Text kind="small" tone="muted">
        {detail}
      </Text>
    </Column>
  );
}

/** A `price` as it stands, and under it the `newPrice` of a change, once there is one. */
export function TotalsCompared({
  price,
  detail,
  newPrice,
  newLabel = newPrice?.partial ? "New total before travel" : "New total",
  newDetail,
}) {
  const difference = newPrice && describeDifference(newPrice.totalCents - price.totalCents);
  return (
    <Column gap="sm">
      <Total label={totalLabel(price)} price={price} detail={detail} />
      <Total
        label={newLabel}
        price={newPrice}
        tone="tomato"
        detail={[difference, newDetail].filter(Boolean).join(" · ")}
      />
    </Column>
  );
}
