import { countdown, describeDate } from "@fornovia/domain/celebrations/celebrations.js";
import { describeLead, reminderEvent } from "@fornovia/domain/celebrations/reminders.js";
import { Badge } from "../../Components/Badge.js";
import { Button, IconButton } from "../../Components/Button.js";
import { IconTile } from "../../Components/Icon.js";
import { Card, Column, Row } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";
import { SHARED_LOOKS } from "../../constants/looks.js";
import { useFiles } from "../../hooks/useFiles.js";
import { useStartPlan } from "../../hooks/useStartPlan.js";

export function DateCard({ date, today, onEdit }) {
  const { shareEvent } = useFiles();
  const startPlan = useStartPlan();
  const { label, next, reminderDaysBefore } = date;

  return (
    <Card gap="sm" role="article">
      <Row gap="md" top>
        <IconTile {...SHARED_LOOKS.date} />
        <Column gap="xs" grow>
          <Text kind="strong">{label}</Text>
          <Text kind="small" tone="muted">
            {describeDate(date)}
          </Text>
          <Row wrap gap="xs">
            <Badge tone={next ? "crust" : "muted"} label={countdown(next, today)} />
            {reminderDaysBefore !== null && (
              <Badge
                tone="sky"
                label={`Reminder: ${describeLead(reminderDaysBefore).toLowerCase()}`}
              />
            )}
          </Row>
        </Column>
        {onEdit && (
          <IconButton label={`Edit ${label}`} icon="pencil-outline" tone="muted" onPress={onEdit} />
        )}
      </Row>
      {next && (
        <Row wrap gap="xs">
          <Button
            kind="outline"
            label="Plan this celebration"
            onPress={() => startPlan({ date: next })}
          />
          <Button
            kind="quiet"
            label="Add to calendar"
            onPress={() => shareEvent(reminderEvent(date))}
          />
        </Row>
      )}
    </Card>
  );
}
