import { formatMoney } from "@fornovia/domain/format.js";
import {
  NOT_A_QUOTE,
  quoteCaveats,
  quoteRows,
  totalLabel,
} from "@fornovia/domain/prices/quoteRows.js";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useStyles } from "../../context/ThemeContext.js";
import { Card, Column, Row } from "../Layout.js";
import { Notice } from "../Notice.js";
import { Text } from "../Text.js";

export function PriceRow({ label, detail, amount }) {
  return (
    <Row top>
      <Column gap="none" grow>
        <Text>{label}</Text>
        {detail ? (
          <Text kind="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      <Text kind="strong">{amount}</Text>
    </Row>
  );
}

/** `price` is `{basis, totalCents, partial}`. */
export function TotalBanner({ price }) {
  const label = totalLabel(price);
  const amount = formatMoney(price.totalCents);
  return (
    <Row
      wrap
      spread
      accessible
      role="group"
      aria-label={`${label} ${amount}`}
      style={useStyles(stylesFor).banner}
    >
      <Text kind="strong" tone="onTomato">
        {label}
      </Text>
      <Text kind="total" tone="onTomato">
        {amount}
      </Text>
    </Row>
  );
}

/** `seenTotalCents` is what the guest's app showed, when the server's total came out different. */
export const QuoteCard = memo(function QuoteCard({
  quote,
  basis = "estimate",
  seenTotalCents = null,
}) {
  const caveats = quoteCaveats(quote, basis);
  if (basis === "estimate" && seenTotalCents !== null) {
    caveats.unshift(
      `The app showed ${formatMoney(seenTotalCents)}. This total uses the prices in force when it arrived.`,
    );
  }
  return (
    <Column gap="sm">
      <Card>
        {quoteRows(quote).map((row, at) => (
          <PriceRow key={at} {...row} />
        ))}
      </Card>
      <TotalBanner price={{ ...quote, basis }} />
      {caveats.length > 0 && <Notice tone="crust" text={caveats.join(" ")} />}
      {basis === "estimate" && (
        <Text kind="small" tone="muted">
          {NOT_A_QUOTE}
        </Text>
      )}
    </Column>
  );
});

const stylesFor = ({ color, radius, shadow, space }) =>
  StyleSheet.create({
    banner: {
      padding: space.md,
      borderRadius: radius.lg,
      backgroundColor: color.tomatoFill,
      boxShadow: shadow.medium,
    },
  });
