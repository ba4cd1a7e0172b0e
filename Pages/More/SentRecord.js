import { inSendingOrder, isSent } from "@fornovia/domain/deals/planStatus.js";
import { formatInstant } from "@fornovia/domain/format.js";
import { useState } from "react";
import { Button } from "../../Components/Button.js";
import { Card, Section } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";

const PAGE_SIZE = 5;

/** Everything of the person's that has reached the caterer, newest first. */
export function SentRecord({ submissions }) {
  const [shown, setShown] = useState(PAGE_SIZE);
  const sent = inSendingOrder(submissions)
    .filter((submission) => isSent(submission) && submission.source === "guest")
    .reverse();

  return (
    <Section
      title="Sent to the caterer"
      hint="While you plan, only the event's time, ZIP code and state are checked with us, and we don't keep them."
    >
      {sent.slice(0, shown).map(({ id, sentAt, snapshot: { plan, contact } }) => (
        <Card key={id} gap="xs">
          <Text kind="strong">{plan.title}</Text>
          <Text kind="small" tone="muted">
            {formatInstant(sentAt)}
          </Text>
          <Text kind="small">
            The plan, with {contact.name}, {contact.email}, {contact.phone}
          </Text>
          <Text kind="small">
            Preferences: {plan.sharedPreferences.map(({ text }) => text).join("; ") || "none"}
          </Text>
        </Card>
      ))}
      {sent.length > shown && (
        <Button kind="quiet" label="Show more" onPress={() => setShown(shown * 2)} />
      )}
      {sent.length === 0 && <Text>You haven't sent an inquiry from this device.</Text>}
    </Section>
  );
}
