import { WEEKDAY_NAMES, formatLongDay, formatMonth } from "@fornovia/domain/format.js";
import {
  addDays,
  addMonths,
  daysInMonth,
  monthOf,
  splitDay,
  weekdayOf,
} from "@fornovia/domain/time/calendarDay.js";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../context/ThemeContext.js";
import { IconButton } from "./Button.js";
import { Icon } from "./Icon.js";
import { Row } from "./Layout.js";
import { MonthChoices } from "./MonthChoices.js";
import { Text } from "./Text.js";
import { Touch } from "./Touch.js";

function Day({ date, isChosen, isDisabled, content, onPress }) {
  const styles = useStyles(stylesFor);
  const { isToday, words, marks } = content ?? {};
  const name = [formatLongDay(date), isToday && "today", words, isChosen && "chosen"];
  // Marks keep their own colors, so a day that has room for them is outlined and not filled.
  const isFilled = content ? isToday : isChosen;
  const restingTone = isDisabled ? "outline" : "text";
  return (
    <Touch
      aria-label={name.filter(Boolean).join(", ")}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        content ? styles.roomyDay : styles.day,
        isChosen && (content ? styles.outlined : styles.chosen),
      ]}
    >
      <Text
        kind={isFilled || words ? "strong" : "body"}
        tone={isFilled ? "onTomato" : restingTone}
        style={isToday && [styles.chosen, styles.today]}
      >
        {splitDay(date).day}
      </Text>
      {marks}
    </Touch>
  );
}

function Days({ month, chosen, onChoose, earliest, contentOf }) {
  const styles = useStyles(stylesFor);
  const first = `${month}-01`;
  const parts = splitDay(first);
  const days = Array.from({ length: daysInMonth(parts.year, parts.month) }, (_day, at) =>
    addDays(first, at),
  );
  return (
    <>
      {WEEKDAY_NAMES.map((name) => (
        <Text key={name} aria-hidden kind="caption" tone="muted" centered style={styles.cell}>
          {name.slice(0, 2)}
        </Text>
      ))}
      <View style={{ width: `${weekdayOf(first) * CELL_PERCENT}%` }} />
      {days.map((date, at) => (
        <Day
          key={at}
          date={date}
          isChosen={date === chosen}
          isDisabled={date < earliest}
          content={contentOf?.(date)}
          onPress={onChoose}
        />
      ))}
    </>
  );
}

/**
 * One month of days to choose from. Its name opens the year's months, to jump to another.
 * `contentOf(date)` may give `{isToday, marks, words}`: what to draw in a day, and how to say it.
 */
export function MonthGrid({ month, onMonth, earliest = "", ...choice }) {
  const styles = useStyles(stylesFor);
  const [isJumping, setIsJumping] = useState(false);
  const firstMonth = monthOf(earliest);

  function turner(months, label, icon) {
    const turned = addMonths(month, months);
    return (
      <IconButton
        repeats
        label={label}
        icon={icon}
        disabled={months < 0 && month <= firstMonth}
        onPress={() => onMonth(turned < firstMonth ? firstMonth : turned)}
      />
    );
  }

  function jumpTo(chosen) {
    onMonth(chosen);
    setIsJumping(false);
  }

  return (
    <View style={styles.calendar}>
      <Row gap="none">
        {turner(-12, "Previous year", "chevron-double-left")}
        {!isJumping && turner(-1, "Previous month", "chevron-left")}
        <Touch
          aria-label={`Choose a month: ${formatMonth(month)}`}
          aria-expanded={isJumping}
          onPress={() => setIsJumping(!isJumping)}
          style={styles.name}
        >
          <Text kind="strong" tone="tomato" aria-live="polite" centered>
            {isJumping ? splitDay(month).year : formatMonth(month)}
          </Text>
          <Icon name="chevron-down" tone="tomato" size={18} />
        </Touch>
        {!isJumping && turner(1, "Next month", "chevron-right")}
        {turner(12, "Next year", "chevron-double-right")}
      </Row>
      <Row gap="none" wrap style={styles.weeks}>
        {isJumping ? (
          <MonthChoices shown={month} earliest={earliest} onChoose={jumpTo} />
        ) : (
          <Days month={month} earliest={earliest} {...choice} />
        )}
      </Row>
    </View>
  );
}

const CELL_PERCENT = 14.28;

const stylesFor = ({ color, radius, space, touch }) =>
  StyleSheet.create({
    // Seven days of 44 points need part of the gutter on the narrowest phones.
    calendar: { marginHorizontal: -10 },
    name: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "center" },
    // Always room for six weeks, so that the arrows stay under the thumb.
    weeks: { minHeight: 6.8 * touch },
    cell: { width: `${CELL_PERCENT}%`, minWidth: 0, paddingVertical: space.sm },
    day: { alignItems: "center", justifyContent: "center", borderRadius: radius.md },
    chosen: { backgroundColor: color.tomatoFill },
    roomyDay: {
      alignSelf: "stretch",
      alignItems: "center",
      gap: 2,
      paddingHorizontal: 2,
      paddingVertical: space.xs,
      borderTopWidth: 1,
      borderColor: color.rule,
    },
    outlined: {
      borderRadius: radius.sm,
      backgroundColor: color.card,
      boxShadow: `inset 0 0 0 2px ${color.tomato}`,
    },
    today: { paddingHorizontal: 6, borderRadius: radius.md, overflow: "hidden" },
  });
