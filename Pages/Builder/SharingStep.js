import {
  shareableItems,
  sharingChecklist,
  toggleSharing,
} from "@fornovia/domain/celebrations/celebrations.js";
import { SHARED_KINDS } from "@fornovia/domain/labels.js";
import { Button } from "../../Components/Button.js";
import { ChoiceCard } from "../../Components/ChoiceCard.js";
import { Row, Section } from "../../Components/Layout.js";
import { ScrollingBody } from "../../Components/Screen.js";
import { Text } from "../../Components/Text.js";
import { SharedPreferences } from "../../Components/plan/PlanFacts.js";
import { SHARED_LOOKS } from "../../constants/looks.js";
import { useCelebrations } from "../../hooks/useCelebrations.js";
import { useSheet } from "../../hooks/useSheet.js";
import { DateSheet } from "../Celebrations/DateSheet.js";
import { PreferenceSheet } from "../Celebrations/PreferenceSheet.js";
import { AllergySheet } from "./AllergySheet.js";

export function SharingStep({ plan, review: { snapshot }, onChange }) {
  const items = sharingChecklist(shareableItems(useCelebrations()), plan);
  const others = items.filter(({ kind }) => kind !== "dietary");
  const toggle = (item) => onChange((latest) => toggleSharing(item, latest));
  const { open, sheet } = useSheet({ onSaved: toggle });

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
  const adder = (label, Sheet, props) => (
    <Button grow kind="outline" icon="plus" label={label} onPress={() => open(Sheet, props)} />
  );

  return (
    <ScrollingBody>
      <Section
        title="Does anyone have an allergy or a dietary need?"
        hint="What you tick goes to our kitchen. Anything you leave unticked stays on this device."
      >
        {items.filter(({ kind }) => kind === "dietary").map(choice)}
        {adder("Add an allergy or need", AllergySheet, { isVisit: plan.isVisit })}
      </Section>
      {(others.length > 0 || !plan.isVisit) && (
        <Section title="Anything else to share?">
          {others.map(choice)}
          {!plan.isVisit && (
            <Row wrap>
              {adder("Add a preference", PreferenceSheet, {
                preference: { kind: "food" },
                // A dietary need is sensitive, so it is shared only when the guest says so.
                onSaved: (saved) => saved.kind !== "dietary" && toggle(saved),
              })}
              {adder("Add a date", DateSheet)}
            </Row>
          )}
        </Section>
      )}
      <Section title="What will be sent">
        {snapshot.sharedPreferences.length > 0 ? (
          <SharedPreferences {...snapshot} />
        ) : (
          <Text tone="muted">No preferences. Only this plan and your contact details.</Text>
        )}
      </Section>
      {sheet}
    </ScrollingBody>
  );
}
