import { shareableItems } from "@fornovia/domain/celebrations/celebrations.js";
import { SHARED_KINDS } from "@fornovia/domain/labels.js";
import { useState } from "react";
import { Button } from "../../Components/Button.js";
import { ChoiceCard } from "../../Components/ChoiceCard.js";
import { Column, Row, Section } from "../../Components/Layout.js";
import { ScrollingBody } from "../../Components/Screen.js";
import { Text } from "../../Components/Text.js";
import { SharedPreferences } from "../../Components/plan/PlanFacts.js";
import { SHARED_LOOKS } from "../../constants/looks.js";
import { useCelebrations } from "../../hooks/useCelebrations.js";
import { toggled } from "../../utils/toggled.js";
import { DateSheet } from "../Celebrations/DateSheet.js";
import { PreferenceSheet } from "../Celebrations/PreferenceSheet.js";

export function SharingStep({ plan, review: { snapshot }, onChange }) {
  const items = shareableItems(useCelebrations());
  const [adding, setAdding] = useState(null);
  const toggle = (id) => onChange({ sharedPrefIds: toggled(plan.sharedPrefIds, id) });
  // A dietary need is sensitive, so even one added here waits to be ticked.
  const sheet = {
    onSaved: ({ id, kind }) => kind !== "dietary" && toggle(id),
    onClose: () => setAdding(null),
  };

  return (
    <ScrollingBody>
      <Text tone="muted">
        Tick what you'd like us to know. Anything you leave unticked stays on this device.
      </Text>
      <Column gap="sm">
        {items.map(({ id, kind, text }) => (
          <ChoiceCard
            key={id}
            role="checkbox"
            title={text}
            detail={SHARED_KINDS[kind]}
            icon={SHARED_LOOKS[kind].icon}
            isOn={plan.sharedPrefIds.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
        <Row wrap>
          <Button
            grow
            kind="outline"
            icon="plus"
            label="Add a preference"
            onPress={() => setAdding("preference")}
          />
          <Button
            grow
            kind="outline"
            icon="plus"
            label="Add a date"
            onPress={() => setAdding("date")}
          />
        </Row>
      </Column>
      <Section title="What will be sent">
        {snapshot.sharedPreferences.length > 0 ? (
          <SharedPreferences plan={snapshot} />
        ) : (
          <Text tone="muted">No preferences. Only this plan and your contact details.</Text>
        )}
      </Section>
      {adding === "preference" && <PreferenceSheet preference={{ kind: "food" }} {...sheet} />}
      {adding === "date" && <DateSheet {...sheet} />}
    </ScrollingBody>
  );
}
