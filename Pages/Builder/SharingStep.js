import {
  shareableItems,
  sharingChecklist,
  toggleSharing,
} from "@fornovia/domain/celebrations/celebrations.js";
import { SHARED_KINDS } from "@fornovia/domain/labels.js";
import { useState } from "react";
import { Button } from "../../Components/Button.js";
import { ChoiceCard } from "../../Components/ChoiceCard.js";
import { Row, Section } from "../../Components/Layout.js";
import { ScrollingBody } from "../../Components/Screen.js";
import { Text } from "../../Components/Text.js";
import { SharedPreferences } from "../../Components/plan/PlanFacts.js";
import { SHARED_LOOKS } from "../../constants/looks.js";
import { useCelebrations } from "../../hooks/useCelebrations.js";
import { DateSheet } from "../Celebrations/DateSheet.js";
import { PreferenceSheet } from "../Celebrations/PreferenceSheet.js";
import { AllergySheet } from "./AllergySheet.js";

export function SharingStep({ plan, review: { snapshot }, onChange }) {
  const items = sharingChecklist(shareableItems(useCelebrations()), plan);
  const [adding, setAdding] = useState(null);
  const toggle = (item) => onChange((latest) => toggleSharing(item, latest));
  const sheet = { onSaved: toggle, onClose: () => setAdding(null) };

  const choice = (item) => (
    <ChoiceCard
      key={item.kind + item.text}
      role="checkbox"
      title={item.text}
      detail={SHARED_KINDS[item.kind]}
      icon={SHARED_LOOKS[item.kind].icon}
      isOn={item.isOn}
      onPress={() => toggle(item)}
    />
  );
  const adder = (what, label) => (
    <Button grow kind="outline" icon="plus" label={label} onPress={() => setAdding(what)} />
  );

  return (
    <ScrollingBody>
      <Section
        title="Does anyone have an allergy or a dietary need?"
        hint="What you tick goes to our kitchen. Anything you leave unticked stays on this device."
      >
        {items.filter(({ kind }) => kind === "dietary").map(choice)}
        {adder("allergy", "Add an allergy or need")}
      </Section>
      <Section title="Anything else to share?">
        {items.filter(({ kind }) => kind !== "dietary").map(choice)}
        <Row wrap>
          {adder("preference", "Add a preference")}
          {adder("date", "Add a date")}
        </Row>
      </Section>
      <Section title="What will be sent">
        {snapshot.sharedPreferences.length > 0 ? (
          <SharedPreferences {...snapshot} />
        ) : (
          <Text tone="muted">No preferences. Only this plan and your contact details.</Text>
        )}
      </Section>
      {adding === "allergy" && <AllergySheet {...sheet} />}
      {adding === "preference" && (
        <PreferenceSheet
          {...sheet}
          preference={{ kind: "food" }}
          // A dietary need is sensitive, so it is shared only when the guest says so.
          onSaved={(saved) => saved.kind !== "dietary" && toggle(saved)}
        />
      )}
      {adding === "date" && <DateSheet {...sheet} />}
    </ScrollingBody>
  );
}
