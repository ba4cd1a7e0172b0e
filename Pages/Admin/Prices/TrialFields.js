import { SETUPS } from "@fornovia/domain/labels.js";
import { addMinutes, durationMinutes } from "@fornovia/domain/time/eventTime.js";
import { Fold } from "../../../Components/Fold.js";
import { Column, Grid } from "../../../Components/Layout.js";
import { DateField } from "../../../Components/form/DateField.js";
import { SelectField } from "../../../Components/form/SelectField.js";
import { TextField } from "../../../Components/form/TextField.js";
import { TimeField } from "../../../Components/form/TimeField.js";
import { AddOnChooser } from "../../../Components/plan/AddOnChooser.js";
import { ServiceChoices } from "../../Builder/ServiceChoices.js";

/** Every fact of a plan that its price depends on, close together. */
export function TrialFields(trial) {
  const { plan, review, counts, onChange } = trial;
  const fact = (name) => ({ value: plan[name], onChange: (value) => onChange({ [name]: value }) });
  const count = (name) => counts.field(name, plan[name], fact(name).onChange);
  const { address } = plan;

  return (
    <Column gap="sm">
      <Grid least={150}>
        <SelectField
          label="Package"
          options={review.priceList.data.packages.map(({ id, name }) => [id, name])}
          {...fact("packageId")}
        />
        <SelectField label="Setup" options={Object.entries(SETUPS)} {...fact("setup")} />
      </Grid>
      <Grid least={90}>
        <TextField label="Adults" inputMode="numeric" placeholder="0" {...count("adults")} />
        <TextField label="Children" inputMode="numeric" placeholder="0" {...count("children")} />
        <TextField
          label="ZIP code"
          inputMode="numeric"
          placeholder="Optional"
          value={address.zip}
          error={address.zip.length >= 5 && review.problems["address.zip"]}
          onChange={(zip) => onChange({ address: { ...address, zip } })}
        />
      </Grid>
      <DateField isFuture label="Date" {...fact("date")} />
      <Grid least={150}>
        <TimeField
          label="Start time"
          value={plan.startTime}
          onChange={(startTime) =>
            onChange({ startTime, endTime: addMinutes(startTime, durationMinutes(plan)) })
          }
        />
        <TimeField label="End time" startTime={plan.startTime} {...fact("endTime")} />
      </Grid>
      <Fold title="Staff, plates and add-ons">
        <ServiceChoices {...trial} />
        <AddOnChooser {...trial} />
      </Fold>
    </Column>
  );
}
