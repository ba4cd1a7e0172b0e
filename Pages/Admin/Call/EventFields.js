import { EVENT_TYPES, SETUPS } from "@fornovia/domain/labels.js";
import { guestCount, suggestTitle } from "@fornovia/domain/plans/plan.js";
import { Card, Section } from "../../../Components/Layout.js";
import { Notice } from "../../../Components/Notice.js";
import { ChipsField } from "../../../Components/form/ChipsField.js";
import { DateField } from "../../../Components/form/DateField.js";
import { Labelled } from "../../../Components/form/Labelled.js";
import { Stepper } from "../../../Components/form/Stepper.js";
import { TextField } from "../../../Components/form/TextField.js";
import { MinimumWaiver } from "../../../Components/plan/MinimumWaiver.js";
import { TimeFields } from "../../Builder/EventStep.js";
import { SettingField, VenueFields } from "../../Builder/VenueStep.js";
import { CalendarCheck } from "./CalendarCheck.js";

export function EventFields({ call }) {
  const { plan, review, counts, errors, onChange } = call;
  const { problems } = review;
  const guests = (name) => counts.field(name, plan[name], (count) => onChange({ [name]: count }));
  const guestsProblem = guestCount(plan) > 0 ? problems.adults : errors.adults;

  return (
    <Section title="The event">
      <Card>
        <ChipsField
          label="Kind of event"
          options={EVENT_TYPES}
          value={plan.eventType}
          error={errors.eventType}
          onChange={(eventType) => onChange({ eventType })}
        />
        <DateField
          isFuture
          label="Date"
          value={plan.date}
          error={plan.date ? problems.date : errors.date}
          onChange={(date) => onChange({ date })}
        />
        <TimeFields {...call} />
        {!problems.date && !problems.startTime && <CalendarCheck plan={plan} onMove={onChange} />}
        <Stepper label="Adults" step={5} {...guests("adults")} />
        <Stepper label="Children" hint="Half price" {...guests("children")} />
        {guestsProblem && !counts.problems.adults && <Labelled error={guestsProblem} />}
        {review.isBelowFewestGuests && <MinimumWaiver {...call} />}
        <TextField
          label="Name of the event (optional)"
          placeholder={suggestTitle(plan)}
          value={plan.title}
          error={problems.title}
          onChange={(title) => onChange({ title })}
        />
      </Card>
    </Section>
  );
}

export function PlaceFields({ call }) {
  const { plan, review, errors, onChange } = call;
  return (
    <Section title="Venue" hint="Leave it empty if they haven't chosen one.">
      <Card>
        <VenueFields {...call} />
        <SettingField {...call} />
        <ChipsField
          label="Cooking setup"
          options={SETUPS}
          value={plan.setup}
          error={plan.setup ? review.problems.setup : errors.setup}
          onChange={(setup) => onChange({ setup })}
        />
        {[review.warnings.guests, review.warnings.setup].filter(Boolean).map((warning) => (
          <Notice key={warning} tone="crust" text={warning} />
        ))}
      </Card>
    </Section>
  );
}
