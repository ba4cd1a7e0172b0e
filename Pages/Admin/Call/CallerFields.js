import { Card, Grid, Section } from "../../../Components/Layout.js";
import { TextField } from "../../../Components/form/TextField.js";

export function CallerFields({ call: { plan, errors, onChange } }) {
  const part = (name) => ({
    value: plan.contact[name],
    error: errors[`contact.${name}`],
    onChange: (text) => onChange(({ contact }) => ({ contact: { ...contact, [name]: text } })),
    // The browser would offer the caterer's own.
    autoComplete: "off",
    autoCorrect: false,
  });

  return (
    <Section title="Who is calling">
      <Card>
        <TextField label="Name" autoCapitalize="words" {...part("name")} />
        <Grid least={220} gap="md">
          <TextField label="Phone" inputMode="tel" {...part("phone")} />
          <TextField
            label="Email (optional)"
            inputMode="email"
            autoCapitalize="none"
            {...part("email")}
          />
        </Grid>
      </Card>
    </Section>
  );
}
