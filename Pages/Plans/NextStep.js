import { formatMoney } from "@fornovia/domain/format.js";
import { totalLabel } from "@fornovia/domain/prices/quoteRows.js";
import { StyleSheet, View } from "react-native";
import { Card, Column, Row } from "../../Components/Layout.js";
import { PoppingIcon } from "../../Components/PoppingIcon.js";
import { Text } from "../../Components/Text.js";
import { useStyles } from "../../context/ThemeContext.js";

const STOPS = ["Inquiry", "Proposal", "Yes", "Booking"];

const TURNS = {
  guest: { words: "Your turn", tone: "tomato" },
  caterer: { words: "Our turn", tone: "sky" },
};

function Progress({ stop }) {
  const styles = useStyles(stylesFor);
  return (
    <Row
      top
      gap="xs"
      accessible
      role="img"
      aria-label={`Step ${stop + 1} of ${STOPS.length}: ${STOPS[stop]}`}
    >
      {STOPS.map((name, at) => (
        <Column key={name} gap="xs" grow style={styles.stop}>
          <View style={[styles.leg, at <= stop && styles.reached]} />
          <Text kind="caption" tone={at === stop ? "text" : "muted"} maxFontSizeMultiplier={1.2}>
            {name}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** Where the deal stands and whose turn it is, from one of `NEXT_STEPS`. */
export function NextStep({ deal, step }) {
  const { stop, title, toViewer = title, lines, price, isGoodNews } = step;
  const turn = deal.canAct && TURNS[step.turn];
  return (
    <Card role="status">
      {stop !== undefined && !deal.booking && <Progress stop={stop} />}
      <Row gap="md" top>
        {isGoodNews && <PoppingIcon name="check-circle" tone="basil" size={44} />}
        <Column gap="xs" grow>
          {turn && (
            <Text kind="label" tone={turn.tone}>
              {turn.words}
            </Text>
          )}
          <Text kind="heading">{deal.canAct ? title : toViewer}</Text>
          {deal.canAct &&
            lines.filter(Boolean).map((line) => (
              <Text key={line} kind="small" tone="muted">
                {line}
              </Text>
            ))}
          {price && (
            <Text tone="muted">
              {totalLabel(price)} <Text kind="figure">{formatMoney(price.totalCents)}</Text>
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const stylesFor = ({ color, radius }) =>
  StyleSheet.create({
    stop: { minWidth: "auto" },
    leg: { height: 6, borderRadius: radius.round, backgroundColor: color.rule },
    reached: { backgroundColor: color.basil },
  });
