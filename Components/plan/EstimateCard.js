import { formatMoney } from "@fornovia/domain/format.js";
import {
  NOT_A_QUOTE,
  estimateCaveats,
  estimateRows,
  totalLabel,
} from "@fornovia/domain/plans/summaries.js";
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

export function TotalBanner({ label, cents }) {
  return (
    <Row
      wrap
      spread
      accessible
      role="group"
      aria-label={`${label} ${formatMoney(cents)}`}
      style={useStyles(stylesFor).banner}
    >
      <Text kind="strong" tone="onTomato">
        {label}
      </Text>
      <Text kind="total" tone="onTomato">
        {formatMoney(cents)}
      </Text>
    </Row>
  );
}

/** `seenTotalCents` is what the guest's app showed, when the server's total came out different. */
export const EstimateCard = memo(function EstimateCard({ estimate, seenTotalCents = null }) {
  const caveats = estimateCaveats(estimate);
  if (seenTotalCents !== null) {
    caveats.unshift(
      `The app showed ${formatMoney(seenTotalCents)}. This total uses the prices in force when it arrived.`,
    );
  }
  return (
    <Column gap="sm">
      <Card>
        {estimateRows(estimate).map((row) => (
          <PriceRow key={row.label} {...row} />
        ))}
      </Card>
      <TotalBanner label={totalLabel(estimate)} cents={estimate.totalCents} />
      {caveats.length > 0 && <Notice tone="crust" text={caveats.join(" ")} />}
      <Text kind="small" tone="muted">
        {NOT_A_QUOTE}
      </Text>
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
