import { formatCount, formatDay, formatMoney, formatNumber } from "@fornovia/domain/format.js";
import { INQUIRY_STATUSES } from "@fornovia/domain/labels.js";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "../../../Components/Badge.js";
import { ChoiceTile } from "../../../Components/ChoiceCard.js";
import { Grid, Row, cardLook } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { Touch } from "../../../Components/Touch.js";
import { STATUS_TONES } from "../../../constants/looks.js";
import { useStyles, useTheme } from "../../../context/ThemeContext.js";

export const StatusTiles = memo(function StatusTiles({ counts, value, onChange }) {
  const total = Object.values(counts).reduce((sum, count) => sum + count);
  return (
    <Grid least={90} role="radiogroup" aria-label="Status">
      {Object.entries({ "": "All", ...INQUIRY_STATUSES }).map(([status, label]) => (
        <ChoiceTile
          key={status}
          title={label}
          isOn={status === value}
          onPress={() => onChange(status)}
        >
          <Text kind="figure" tone={STATUS_TONES[status]}>
            {formatNumber(counts[status] ?? total)}
          </Text>
        </ChoiceTile>
      ))}
    </Grid>
  );
});

export function InboxRow({ item, isOpen, onOpen }) {
  const styles = useStyles(stylesFor);
  const { id, name, title, date, guests, totalCents, status, revisionOf, change, hasMailProblem } =
    item;
  return (
    <Touch
      onPress={() => onOpen(id)}
      style={[
        styles.card,
        isOpen && styles.open,
        { borderColor: useTheme().color[STATUS_TONES[status]] },
      ]}
    >
      <Row top>
        <Text kind="strong" grow>
          {name}
        </Text>
        <Text kind="strong">{formatMoney(totalCents)}</Text>
      </Row>
      <Text kind="small" tone="muted">
        {title} · {formatDay(date)} · {formatCount(guests, "guest")}
      </Text>
      <Row wrap gap="xs">
        <Badge status={status} label={INQUIRY_STATUSES[status]} />
        {item.unreadCount > 0 && <Badge tone="tomato" label={`${item.unreadCount} unread`} />}
        {revisionOf && <Badge tone="sky" label="Revision" />}
        {change && <Badge tone="basil" label="Has a booking" />}
        {hasMailProblem && <Badge tone="tomato" label="Mail not sent" />}
      </Row>
    </Touch>
  );
}

const stylesFor = (theme) =>
  StyleSheet.create({
    card: {
      ...cardLook(theme),
      gap: theme.space.xs,
      paddingVertical: 12,
      borderRadius: theme.radius.md,
      borderLeftWidth: 4,
    },
    open: { borderWidth: 1 },
  });
