import { STATES } from "@fornovia/domain/people/address.js";
import { Column, Grid } from "../Layout.js";
import { SelectField } from "./SelectField.js";
import { TextField } from "./TextField.js";

const STATE_OPTIONS = Object.entries(STATES);

/** `errors` and `onLeave` go by the part's name: street, city or zip. */
export function AddressFields({ hint, value, onChange, onLeave, errors = {} }) {
  const part = (name) => ({
    value: value[name],
    error: errors[name],
    onChange: (text) => onChange({ ...value, [name]: text }),
    onBlur: () => onLeave?.(name),
  });

  return (
    <Column>
      <TextField label="Street address" hint={hint} autoCapitalize="words" {...part("street")} />
      <TextField label="City" autoCapitalize="words" {...part("city")} />
      <Grid least={130}>
        <SelectField label="State" options={STATE_OPTIONS} {...part("state")} />
        <TextField label="ZIP code" inputMode="numeric" {...part("zip")} />
      </Grid>
    </Column>
  );
}
