import { enteredRows } from "@fornovia/domain/plans/question.js";
import { memo, useDeferredValue } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { DetailRows } from "../../Components/DetailRows.js";
import { EmptyState } from "../../Components/EmptyState.js";
import { Section } from "../../Components/Layout.js";
import { ScrollingBody } from "../../Components/Screen.js";
import { QuoteCard } from "../../Components/plan/QuoteCard.js";
import { useStyles, useTheme } from "../../context/ThemeContext.js";

const PANE_WIDTH = 400;
// The price's lines already say these.
const PRICED = ["Package", "Add-ons", "Service"];

const Summary = memo(function Summary({ review: { snapshot, estimate, problems } }) {
  const isPriced = Boolean(estimate) && !problems.adults;
  const rows = enteredRows(snapshot).filter(({ label }) => !(isPriced && PRICED.includes(label)));
  return (
    <ScrollingBody>
      <Section title="Your plan so far">
        {rows.length > 0 && <DetailRows rows={rows} />}
        {isPriced ? (
          <QuoteCard quote={estimate} />
        ) : (
          <EmptyState
            icon="pizza"
            title="No price yet"
            hint="Every line of it shows here, once you have your guests and a package that suits them."
          />
        )}
      </Section>
    </ScrollingBody>
  );
});

function Pane({ review }) {
  return (
    <View role="complementary" aria-label="Your plan so far" style={useStyles(stylesFor).pane}>
      <Summary review={useDeferredValue(review)} />
    </View>
  );
}

/** Where there is room, the plan and its price stand beside the steps and follow each choice. */
export function BesidePlanSoFar({ review, children }) {
  const styles = useStyles(stylesFor);
  const hasRoom = useWindowDimensions().width >= useTheme().width.column + PANE_WIDTH;
  return (
    <View style={styles.both}>
      {children}
      {hasRoom && <Pane review={review} />}
    </View>
  );
}

const stylesFor = ({ color }) =>
  StyleSheet.create({
    both: { flex: 1, flexDirection: "row", backgroundColor: color.background },
    pane: { width: PANE_WIDTH, borderLeftWidth: 1, borderColor: color.rule },
  });
