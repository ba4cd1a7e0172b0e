import { formatCount, formatMoney, formatMonth } from "@fornovia/domain/format.js";
import { monthOf } from "@fornovia/domain/time/calendarDay.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { useState } from "react";
import { View } from "react-native";
import { G, Rect, Svg } from "react-native-svg";
import { IconButton } from "../../../Components/Button.js";
import { Column, Row } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { useTheme } from "../../../context/ThemeContext.js";

const HEIGHT = 120;
const SLOT = 26;
const BAR = 8;
const SERIES = { inquiries: "tomato", bookedCents: "basil" };

/** Two bars a month, each series to its own scale, and the chosen month's figures in words. */
export function MonthChart({ months }) {
  const { color } = useTheme();
  const [chosen, setChosen] = useState(() =>
    Math.max(
      0,
      months.findIndex(({ month }) => month === monthOf(easternDay(new Date()))),
    ),
  );
  const { month, inquiries, bookedCents } = months[chosen];

  return (
    <Column gap="xs">
      <View aria-hidden>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${SLOT * months.length} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Rect x={chosen * SLOT} width={SLOT} height={HEIGHT} rx={5} fill={color.rule} />
          {Object.entries(SERIES).map(([series, tone], place) => {
            const highest = Math.max(1, ...months.map((figures) => figures[series]));
            const heights = months.map((figures) => 2 + ((HEIGHT - 8) * figures[series]) / highest);
            return (
              <G key={series} fill={color[tone]}>
                {heights.map((height, at) => (
                  <Rect
                    key={at}
                    x={at * SLOT + 4 + place * (BAR + 2)}
                    y={HEIGHT - height}
                    width={BAR}
                    height={height}
                    rx={2}
                  />
                ))}
              </G>
            );
          })}
        </Svg>
        <Row gap="none">
          {months.map((figures) => (
            <Text key={figures.month} kind="caption" tone="muted" centered grow>
              {formatMonth(figures.month)[0]}
            </Text>
          ))}
        </Row>
      </View>
      <Row gap="none">
        <IconButton
          repeats
          label="Earlier month"
          icon="chevron-left"
          disabled={chosen === 0}
          onPress={() => setChosen(chosen - 1)}
        />
        <Column gap="none" grow role="status">
          <Text kind="strong" centered>
            {formatMonth(month)}
          </Text>
          <Text kind="label" tone="tomato" centered>
            {formatCount(inquiries, "new inquiry", "new inquiries")}
          </Text>
          <Text kind="label" tone="basil" centered>
            {formatMoney(bookedCents)} in booked events
          </Text>
        </Column>
        <IconButton
          repeats
          label="Later month"
          icon="chevron-right"
          disabled={chosen === months.length - 1}
          onPress={() => setChosen(chosen + 1)}
        />
      </Row>
    </Column>
  );
}
