import { currentInquiry, latestInquiry, priceOf } from "@fornovia/domain/deals/deal.js";
import { formatGuests, formatLongDay } from "@fornovia/domain/format.js";
import { BOOKINGS_ARE_UNAFFECTED, NOTHING_IS_RESERVED } from "@fornovia/domain/plans/summaries.js";
import { describePrice } from "@fornovia/domain/prices/quoteRows.js";
import { Button } from "../../Components/Button.js";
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

const ENDINGS = {
  declined: "This event isn't going ahead with us",
  cancelled: "This booking is cancelled",
  withdrawn: "You withdrew this inquiry",
  closed: "This inquiry is closed",
};

function Unsent({ send, onEdit }) {
  const { sending } = useStores();
  const drop = <Button kind="outline" label="Don't send" onPress={() => sending.drop(send)} />;
  return send.state === "pending" ? (
    <Notice
      tone="crust"
      icon="clock-outline"
      title="Waiting to send"
      text="It is saved on this device, and goes by itself when the app is open and connected."
    >
      {drop}
    </Notice>
  ) : (
    <Notice tone="tomato" title="This wasn't sent" text={send.failure.message}>
      <Button label="Retry" onPress={() => sending.retry(send.id)} />
      <Button kind="outline" label="Edit" onPress={onEdit} />
      {drop}
    </Notice>
  );
}

/** What has happened to the plan most recently, and what to do about it. */
export function LatestNews({ dossier: { deal, send, status }, onEdit }) {
  if (status === "gone") return null;
  if (send) return <Unsent send={send} onEdit={onEdit} />;
  if (status in ENDINGS) {
    return (
      <Notice tone="muted" title={ENDINGS[status]} text="You can revise the plan and ask again." />
    );
  }

  const current = currentInquiry(deal);
  const price = priceOf(deal, current);
  const reply = deal.email && `We will reply to ${deal.email}.`;
  switch (status) {
    case "submitted":
      return <GoodNews title="We have your inquiry" lines={[reply, NOTHING_IS_RESERVED]} />;
    case "revised":
      return <GoodNews title="We have your revision" lines={[reply, BOOKINGS_ARE_UNAFFECTED]} />;
    case "confirmed":
      return (
        <GoodNews
          title="Your event is booked"
          lines={[
            `${formatLongDay(current.plan.date)}, for ${formatGuests(current.plan)}`,
            describePrice(deal.price),
            latestInquiry(deal).status === "declined" &&
              "Your latest change wasn't made, so the booking is as shown here.",
          ]}
        />
      );
    default:
      return (
        <GoodNews
          title="You have our proposal"
          lines={[price.basis === "proposal" && describePrice(price)]}
        />
      );
  }
}
