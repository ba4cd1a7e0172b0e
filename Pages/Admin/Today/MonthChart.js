import {
  formatCount,
  formatMoney,
  formatMonth,
  formatNumber,
  formatPrice,
} from "@fornovia/domain/format.js";
import { addMonths, monthOf } from "@fornovia/domain/time/calendarDay.js";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../Components/Button.js";
import { Card, Column, Row, Section } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { useStyles, useTheme } from "../../../context/ThemeContext.js";

const HEIGHT = 64;

const SERIES = [
  { figure: "inquiries", title: "New inquiries", tone: "tomato", least: 5, format: formatNumber },
  { figure: "bookedCents", title: "Booked", tone: "basil", least: 100_000, format: formatPrice },
];

/** Up to one significant digit, to top a scale with. */
function roundUp(value) {
  const unit = 10 ** Math.floor(Math.log10(value));
  return Math.ceil(value / unit) * unit;
}

function Bars({ series: { figure, title, tone, least, format }, months, chosen }) {
  const styles = useStyles(stylesFor);
  const { color, edge } = useTheme();
  const top = roundUp(Math.max(least, ...months.map((figures) => figures[figure])));
  return (
    <Column gap="xs">
      <Row spread>
        <Text kind="label" tone={tone}>
          {title}
        </Text>
        <Text kind="caption" tone="muted">
          {format(top)}
        </Text>
      </Row>
      <View style={styles.plot}>
        {months.map((figures) => (
          <View
            key={figures.month}
            style={[
              styles.bar,
              {
                height: Math.ceil((HEIGHT * figures[figure]) / top),
                borderColor: color[tone],
                backgroundColor: figures === chosen ? color[tone] : edge(tone),
              },
            ]}
          />
        ))}
      </View>
    </Column>
  );
}

/** Counts and dollars, each on a scale of its own, and the chosen month's figures in words. */
export function MonthChart({ months, today }) {
  const [turnedTo, setTurnedTo] = useState(null);
  const chosen = months.find(({ month }) => month === (turnedTo ?? monthOf(today))) ?? months[0];
  const turner = (label, icon, by, end) => (
    <IconButton
      repeats
      label={label}
      icon={icon}
      disabled={chosen === end}
      onPress={() => setTurnedTo(addMonths(chosen.month, by))}
    />
  );

  return (
    <Section title="By month">
      <Card gap="sm">
        <Column aria-hidden gap="sm">
          {SERIES.map((series) => (
            <Bars key={series.figure} series={series} months={months} chosen={chosen} />
          ))}
          <Row gap="xs">
            {months.map((figures) => (
              <Text
                key={figures.month}
                kind="caption"
                tone={figures === chosen ? "text" : "muted"}
                centered
                grow
              >
                {formatMonth(figures.month)[0]}
              </Text>
            ))}
          </Row>
        </Column>
        <Row gap="none">
          {turner("Earlier month", "chevron-left", -1, months[0])}
          <Column gap="none" grow role="status">
            <Text kind="strong" centered>
              {formatMonth(chosen.month)}
            </Text>
            <Text kind="label" tone="tomato" centered>
              {formatCount(chosen.inquiries, "new inquiry", "new inquiries")}
            </Text>
            <Text kind="label" tone="basil" centered>
              {formatMoney(chosen.bookedCents)} in booked events
            </Text>
          </Column>
          {turner("Later month", "chevron-right", 1, months.at(-1))}
        </Row>
      </Card>
    </Section>
  );
}

const stylesFor = ({ color, space }) =>
  StyleSheet.create({
    plot: {
      height: HEIGHT + 1,
      flexDirection: "row",
      alignItems: "flex-end",
      gap: space.xs,
      borderTopWidth: 1,
      borderColor: color.rule,
    },
    bar: { flex: 1, borderTopWidth: 2 },
  });
