import { formatInstant } from "@fornovia/domain/format.js";
import { useState } from "react";
import { Button } from "../../Components/Button.js";
import { Card, Section } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";

const PAGE_SIZE = 5;

const describe = ({ contact, preferences }) =>
  [
    `The plan, with ${contact.name}, ${contact.email}, ${contact.phone}`,
    `Preferences: ${preferences.map(({ text }) => text).join("; ") || "none"}`,
  ].join("\n");

/** Each inquiry that has reached the caterer from this device, newest first. */
export function SentRecord({ sendings }) {
  const [shown, setShown] = useState(PAGE_SIZE);
  const sent = [...sendings].sort((one, other) => (one.sentAt < other.sentAt ? 1 : -1));

  return (
    <Section
      title="Sent to the caterer"
      hint="While you plan, only the event's date, times, ZIP code, state and cooking setup are checked with us, and we don't keep them."
    >
      {sent.slice(0, shown).map(({ id, sentAt, what }) => (
        <Card key={id} gap="xs">
          <Text kind="strong">{what?.title ?? "A plan that you have since deleted"}</Text>
          <Text kind="small" tone="muted">
            {formatInstant(sentAt)}
          </Text>
          <Text kind="small">
            {what
              ? describe(what)
              : "Deleting it here didn't erase it there. Ask us if you want that."}
          </Text>
        </Card>
      ))}
      {sent.length > shown && (
        <Button kind="quiet" label="Show more" onPress={() => setShown(shown * 2)} />
      )}
      {sent.length === 0 && (
        <Card>
          <Text>This device has no record of sending an inquiry.</Text>
        </Card>
      )}
      <Text kind="small" tone="muted">
        We keep each message, yes and withdrawal that you send. They show in the plan's Messages, to
        you and to anyone with a link that can act. End those links under the plan's Share.
      </Text>
    </Section>
  );
}
