import { EVENT_TYPES } from "@fornovia/domain/labels.js";
import { suggestTitle } from "@fornovia/domain/plans/plan.js";
import { addMinutes, durationMinutes } from "@fornovia/domain/time/eventTime.js";
import { useState } from "react";
import { Button } from "../../Components/Button.js";
import { ChoiceTile } from "../../Components/ChoiceCard.js";
import { Icon } from "../../Components/Icon.js";
import { Column, Grid, Row } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { ScrollingBody } from "../../Components/Screen.js";
import { DateField } from "../../Components/form/DateField.js";
import { TextField } from "../../Components/form/TextField.js";
import { TimeField } from "../../Components/form/TimeField.js";
import { AskUsDirectly } from "../../Components/plan/AskUsDirectly.js";
import { Availability } from "../../Components/plan/Availability.js";
import { EVENT_ICONS } from "../../constants/looks.js";
import { useSteady } from "../../hooks/useSteady.js";

function NoDateYet({ snapshot, onSkip }) {
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? (
    <AskUsDirectly reason="noDate" plan={snapshot}>
      <Button grow kind="outline" label="Plan the rest, and see a price" onPress={onSkip} />
    </AskUsDirectly>
  ) : (
    <Row>
      <Button kind="quiet" label="No date yet?" onPress={() => setIsOpen(true)} />
    </Row>
  );
}

export function TimeFields({ plan, review: { problems }, onChange }) {
  const moveStart = useSteady((startTime) =>
    onChange({ startTime, endTime: addMinutes(startTime, durationMinutes(plan)) }),
  );
  const moveEnd = useSteady((time) => onChange({ endTime: time }));

  return (
    <Grid least={160} gap="md">
      <TimeField
        label="Start time (Eastern)"
        value={plan.startTime}
        error={problems.startTime}
        onChange={moveStart}
      />
      <TimeField
        label="End time"
        startTime={plan.startTime}
        value={plan.endTime}
        error={problems.endTime}
        onChange={moveEnd}
      />
    </Grid>
  );
}

export function EventStep({ plan, review, onChange }) {
  const { problems, warnings } = review;

  return (
    <ScrollingBody>
      <Grid least={100} role="radiogroup" aria-label="Kind of event">
        {Object.entries(EVENT_TYPES).map(([eventType, title]) => (
          <ChoiceTile
            key={eventType}
            title={title}
            isOn={plan.eventType === eventType}
            onPress={() => onChange({ eventType })}
          >
            <Icon name={EVENT_ICONS[eventType]} tone="tomato" size={26} />
          </ChoiceTile>
        ))}
      </Grid>
      <Column>
        <DateField
          isFuture
          label="Date"
          value={plan.date}
          error={plan.date && problems.date}
          onChange={(date) => onChange({ date })}
        />
        {plan.date === "" && (
          <NoDateYet snapshot={review.snapshot} onSkip={() => onChange({ step: plan.step + 1 })} />
        )}
        {warnings.date && <Notice tone="crust" icon="clock-outline" text={warnings.date} />}
        <TimeFields plan={plan} review={review} onChange={onChange} />
        {!problems.date && !problems.startTime && <Availability plan={plan} onMove={onChange} />}
      </Column>
      <TextField
        label="Name this plan (optional)"
        placeholder={suggestTitle(plan)}
        value={plan.title}
        error={problems.title}
        onChange={(title) => onChange({ title })}
      />
    </ScrollingBody>
  );
}
