import { formatMoney } from "@fornovia/domain/format.js";
import { BOOKINGS_ARE_UNAFFECTED, NOTHING_IS_RESERVED } from "@fornovia/domain/plans/summaries.js";
import { Button } from "../../Components/Button.js";
import { useDialog } from "../../Components/Dialog.js";
import { Card, Column, Row } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { PoppingIcon } from "../../Components/PoppingIcon.js";
import { Text } from "../../Components/Text.js";
import { useStores } from "../../context/AppContext.js";

function GoodNews({ title, lines }) {
  return (
    <Card role="status">
      <Row gap="md" top>
        <PoppingIcon key={title} name="check-circle" tone="basil" size={44} />
        <Column gap="xs" grow>
          <Text kind="heading">{title}</Text>
          {lines.filter(Boolean).map((line) => (
            <Text key={line} kind="small" tone="muted">
              {line}
            </Text>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

/** What has happened to the plan most recently, and what to do about it. */
export function LatestNews({ latest, standing: { status, current }, onEdit }) {
  const { sending } = useStores();
  const reply = `We will reply to ${latest.snapshot.contact.email}.`;
  const message = latest.message && `“${latest.message}”`;
  const proposal =
    Number.isInteger(current.proposalTotalCents) &&
    `Our proposal comes to ${formatMoney(current.proposalTotalCents)}.`;

  switch (status) {
    case "pending":
      return (
        <Notice
          tone="crust"
          icon="clock-outline"
          title="Waiting to send"
          text="It is saved on this device, and goes by itself when the app is open and connected."
        />
      );
    case "not_sent":
      return (
        <Notice tone="tomato" title="This wasn't sent" text={latest.failure?.message}>
          <Button label="Retry" onPress={() => sending.retry(latest.id)} />
          <Button kind="outline" label="Edit" onPress={onEdit} />
        </Notice>
      );
    case "submitted":
      return (
        <GoodNews title="We have your inquiry" lines={[reply, message, NOTHING_IS_RESERVED]} />
      );
    case "revised":
      return (
        <GoodNews title="We have your revision" lines={[reply, message, BOOKINGS_ARE_UNAFFECTED]} />
      );
    case "proposal_sent":
      return (
        <GoodNews
          title="Check your mail"
          lines={[proposal || "We have sent you a written proposal.", message]}
        />
      );
    case "confirmed":
      return (
        <GoodNews
          title="Your event is booked"
          lines={[
            current !== latest &&
              "We couldn't make your latest change, so the booking is as shown here.",
            message,
            proposal,
          ]}
        />
      );
    default:
      return (
        <Notice
          tone="muted"
          title="This event isn't going ahead with us"
          text={message || "You can revise the plan and ask again."}
        />
      );
  }
}

export function UnsentEdits({ planId, onEdit }) {
  const { plans } = useStores();
  const { dialog, ask } = useDialog();

  async function discard() {
    if (
      await ask({
        title: "Discard your edits?",
        text: "The plan goes back to what you last sent.",
        yes: "Discard",
      })
    ) {
      plans.discardEdits(planId);
    }
  }

  return (
    <Notice
      tone="crust"
      text="You have changed this plan since you sent it. We haven't seen those changes."
    >
      <Button kind="outline" label="Continue editing" onPress={onEdit} />
      <Button kind="outline" label="Discard edits" onPress={discard} />
      {dialog}
    </Notice>
  );
}
