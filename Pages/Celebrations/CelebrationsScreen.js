import { PREFERENCE_KINDS } from "@fornovia/domain/celebrations/celebrations.js";
import { SHARED_KINDS } from "@fornovia/domain/labels.js";
import { Button } from "../../Components/Button.js";
import { Row, Section } from "../../Components/Layout.js";
import { ListRow } from "../../Components/ListRow.js";
import { Screen } from "../../Components/Screen.js";
import { Text } from "../../Components/Text.js";
import { SHARED_LOOKS } from "../../constants/looks.js";
import { useCelebrations } from "../../hooks/useCelebrations.js";
import { useSheet } from "../../hooks/useSheet.js";
import { DateCard } from "./DateCard.js";
import { DateSheet } from "./DateSheet.js";
import { PreferenceSheet } from "./PreferenceSheet.js";
import { RemindersSwitch } from "./RemindersSwitch.js";

const EXAMPLES = {
  food: "Burrata, anything with lemon, Nonna's meatballs.",
  interest: "Jazz, old films, the Amalfi Coast.",
  dietary: "A nut allergy, two vegan guests.",
};

function Preferences({ kind, preferences, onEdit }) {
  const ofKind = preferences.filter((preference) => preference.kind === kind);
  const add = (
    <Button
      kind="quiet"
      icon="plus"
      label="Add"
      aria-label={`Add to ${SHARED_KINDS[kind].toLowerCase()}`}
      onPress={() => onEdit({ kind })}
    />
  );
  return (
    <Section
      title={SHARED_KINDS[kind]}
      action={add}
      hint={ofKind.length === 0 && `For example: ${EXAMPLES[kind]}`}
    >
      {ofKind.map((preference) => (
        <ListRow
          key={preference.id}
          {...SHARED_LOOKS[kind]}
          title={preference.text}
          onPress={() => onEdit(preference)}
        />
      ))}
    </Section>
  );
}

export function CelebrationsScreen({ route, navigation }) {
  const { preferences, dates, today } = useCelebrations();
  const { open, sheet } = useSheet();
  const remindedOf = dates.find(({ id }) => id === route.params?.dateId);
  const cardFor = (date) => (
    <DateCard key={date.id} date={date} today={today} onEdit={() => open(DateSheet, { date })} />
  );

  return (
    <Screen key={remindedOf?.id} title="My Celebrations">
      <Text tone="muted">Kept on this device. You choose what goes with each inquiry.</Text>
      {remindedOf && <Section title="Your reminder">{cardFor(remindedOf)}</Section>}
      <Section
        title={SHARED_KINDS.date}
        hint={dates.length === 0 && "Birthdays and anniversaries need only a month and a day."}
      >
        {dates.filter((date) => date !== remindedOf).map(cardFor)}
        <Row wrap>
          <Button grow icon="plus" label="Add a date" onPress={() => open(DateSheet)} />
          <Button
            grow
            kind="outline"
            icon="calendar-import"
            label="Import from calendar file"
            onPress={() => navigation.navigate("CalendarImport")}
          />
        </Row>
      </Section>
      <RemindersSwitch />
      {PREFERENCE_KINDS.map((kind) => (
        <Preferences
          key={kind}
          kind={kind}
          preferences={preferences}
          onEdit={(preference) => open(PreferenceSheet, { preference })}
        />
      ))}
      {sheet}
    </Screen>
  );
}
