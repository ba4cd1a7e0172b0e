import { formatCount, formatDay, formatMoney } from "@fornovia/domain/format.js";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../../Components/Badge.js";
import { Icon } from "../../../Components/Icon.js";
import { Column, Row } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { Touch } from "../../../Components/Touch.js";
import { STATUS_TONES } from "../../../constants/looks.js";
import { useStyles, useTheme } from "../../../context/ThemeContext.js";
import { dayAndGuests, priceBasis, shortPrice, stageName } from "../dealWords.js";
import { statusCardLook } from "../statusCardLook.js";

const CHANGE_STEPS = { proposed: "Change proposed", accepted: "Change accepted" };

/** What a booking's waiting change would make of its figures. */
function describeChange({ change, date, guests, step }) {
  const figures = [
    change.date !== date && formatDay(change.date),
    change.guests !== guests && formatCount(change.guests, "guest"),
    shortPrice(change),
  ];
  return `${CHANGE_STEPS[step] ?? "Change waiting"}: ${figures.filter(Boolean).join(", ")}`;
}

function Flag({ label, icon, tone }) {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} tone={tone} size={17} />
    </View>
  );
}

function Flags({ line: { unreadCount, hasMailProblem, hold } }) {
  return (
    <>
      {unreadCount > 0 && <Badge isLoud label={`${unreadCount} unread`} />}
      {hasMailProblem && <Flag label="Mail not sent" icon="email-alert-outline" tone="tomato" />}
      {hold?.until > new Date().toISOString() && (
        <Flag label="Has a hold" icon="calendar-lock-outline" tone="crust" />
      )}
    </>
  );
}

/** `isChosen` is undefined unless rows are being selected. */
export const InboxRow = memo(function InboxRow({ line, isOpen, isChosen, onPress }) {
  const styles = useStyles(stylesFor);
  const tone = STATUS_TONES[line.stage];
  const isSelecting = isChosen !== undefined;
  return (
    <Touch
      {...(isSelecting
        ? { role: "checkbox", "aria-checked": isChosen }
        : { "aria-current": isOpen })}
      onPress={() => onPress(line.id)}
      style={[
        styles.card,
        (isChosen ?? isOpen) && styles.tinted,
        isOpen && styles.open,
        { borderColor: useTheme().color[STATUS_TONES[line.step]] },
      ]}
    >
      {isSelecting && (
        <Icon
          name={isChosen ? "checkbox-marked" : "checkbox-blank-outline"}
          tone={isChosen ? "tomato" : "outline"}
        />
      )}
      <Column gap="none" grow>
        <Row wrap style={styles.line}>
          <Row style={styles.lead}>
            <Text kind="label" numberOfLines={1}>
              {line.name}
            </Text>
            <Flags line={line} />
          </Row>
          <Text kind="label">
            {formatMoney(line.totalCents)}{" "}
            <Text kind="caption" tone="muted">
              {priceBasis(line)}
            </Text>
          </Text>
        </Row>
        <Row wrap style={styles.line}>
          <Text kind="small" tone="muted" numberOfLines={1} style={styles.lead}>
            {dayAndGuests(line)} · {line.title}
          </Text>
          <Text kind="caption" tone={tone}>
            {stageName(line)}
          </Text>
        </Row>
        {line.change && (
          <Text kind="caption" tone={STATUS_TONES[line.step]}>
            {describeChange(line)}
          </Text>
        )}
      </Column>
    </Touch>
  );
});

const stylesFor = (theme) =>
  StyleSheet.create({
    card: {
      ...statusCardLook(theme),
      flexDirection: "row",
      alignItems: "center",
      gap: theme.space.sm,
      paddingVertical: theme.space.xs,
    },
    tinted: { backgroundColor: theme.tint("tomato") },
    open: { boxShadow: `0 0 0 1px ${theme.color.tomato}` },
    line: { rowGap: 0 },
    lead: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  });
