import { countdown, describeDate } from "@fornovia/domain/celebrations/celebrations.js";
import {
  describeLeadOf,
  describeReminder,
  reminderEvent,
} from "@fornovia/domain/celebrations/reminders.js";
import { Badge } from "../../Components/Badge.js";
import { Button, IconButton } from "../../Components/Button.js";
import { IconTile } from "../../Components/Icon.js";
import { Card, Column, Row } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";
import { SHARED_LOOKS } from "../../constants/looks.js";
import { useServices } from "../../context/AppContext.js";
import { useAddToCalendar } from "../../hooks/useAddToCalendar.js";
import { useReminders } from "../../hooks/useReminders.js";
import { useStartPlan } from "../../hooks/useStartPlan.js";

function ReminderBadge({ date }) {
  const { notifier } = useServices();
  const { isOn } = useReminders();
  // A browser reminds by showing the date on Home, for all of its lead time.
  if (!notifier.canSchedule) return <Badge tone="sky" label={describeLeadOf(date)} />;
  if (!isOn) return <Badge label="Reminders are off" />;
  return <Badge tone="sky" label={describeReminder(date, new Date())} />;
}

export function DateCard({ date, today, onEdit }) {
  const addToCalendar = useAddToCalendar();
  const startPlan = useStartPlan();
  const { label, next, reminderDaysBefore } = date;

  return (
    <Card gap="sm" role="article">
      <Row gap="md">
        <IconTile {...SHARED_LOOKS.date} />
        <Column gap="none" grow>
          <Text kind="strong">{label}</Text>
          <Text kind="small" tone="muted">
            {describeDate(date)}
          </Text>
        </Column>
        {onEdit && (
          <IconButton label={`Edit ${label}`} icon="pencil-outline" tone="muted" onPress={onEdit} />
        )}
      </Row>
      <Row wrap gap="xs">
        <Badge tone={next ? "crust" : "muted"} label={countdown(next, today)} />
        {next && reminderDaysBefore !== null && <ReminderBadge date={date} />}
      </Row>
      {next && (
        <Row wrap gap="xs">
          <Button
            grow
            kind="outline"
            label="Plan this celebration"
            onPress={() => startPlan({ date: next })}
          />
          <Button
            grow
            kind="quiet"
            label="Add to calendar"
            onPress={() => addToCalendar(reminderEvent(date))}
          />
        </Row>
      )}
    </Card>
  );
}
