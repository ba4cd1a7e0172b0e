import { describeNeed } from "@fornovia/domain/deals/dietaryNeeds.js";
import { Button } from "../../../Components/Button.js";
import { useDialog } from "../../../Components/Dialog.js";
import { Card, Row, Section } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { useServices } from "../../../context/AppContext.js";

export function DietaryNeeds({ inquiry: { id, deal } }) {
  const { adminApi } = useServices();
  const { dialog, ask } = useDialog();
  if (deal.dietaryNeeds.length === 0) return null;

  async function remove(need) {
    const text = `“${need}” will no longer be on the prep sheet.`;
    if (await ask({ title: "Remove this dietary need?", text, yes: "Remove" })) {
      await adminApi.removeNeed(id, need);
    }
  }

  return (
    <Section title="Dietary needs">
      <Card gap="none">
        {deal.dietaryNeeds.map((text) => (
          <Row key={text}>
            <Text kind="strong" grow>
              {describeNeed({ text, isTakenOut: deal.needsTakenOut.includes(text) })}
            </Text>
            <Button
              kind="quiet"
              label="Remove"
              aria-label={`Remove ${text}`}
              onPress={() => remove(text)}
            />
          </Row>
        ))}
      </Card>
      {dialog}
    </Section>
  );
}
