import { versionName } from "@fornovia/domain/deals/changes.js";
import {
  bookedInquiry,
  currentInquiry,
  isReplaced,
  priceOf,
  shownInquiry,
} from "@fornovia/domain/deals/deal.js";
import { formatDay, formatGuests, formatInstant, formatMoney } from "@fornovia/domain/format.js";
import { INQUIRY_STATUSES } from "@fornovia/domain/labels.js";
import { describePrice } from "@fornovia/domain/prices/quoteRows.js";
import { useNavigation } from "@react-navigation/native";
import { Badge } from "../../../Components/Badge.js";
import { Button } from "../../../Components/Button.js";
import { Row, Section } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { Notice } from "../../../Components/Notice.js";
import { stageName } from "../dealWords.js";

export function VersionBadge({ deal, version }) {
  if (isReplaced(deal, version)) return <Badge label="Replaced" />;
  const { status } = version;
  if (version.id !== shownInquiry(deal).id) {
    return <Badge status={status} label={INQUIRY_STATUSES[status]} />;
  }
  return <Badge status={deal.stage} label={stageName(deal)} />;
}

/** How this inquiry stands among the deal's others. */
export function VersionNotices({ inquiry: { id, deal, booked, isStale }, onOpen }) {
  const current = currentInquiry(deal);
  const booking = !booked && bookedInquiry(deal);
  return (
    <>
      {current.id !== id && !current.booked && (
        <Notice
          tone="crust"
          text={
            booked
              ? "A revision of this booking is waiting for your answer."
              : "This plan has been revised since."
          }
        >
          <Button kind="outline" label="Open the revision" onPress={() => onOpen(current.id)} />
        </Notice>
      )}
      {booking && (
        <Notice
          tone="basil"
          title="The booking stands unless you confirm this version"
          text={`${formatDay(booking.plan.date)}, ${formatGuests(booking.plan)}\n${describePrice(deal.price)}`}
        >
          <Button kind="outline" label="Open the booking" onPress={() => onOpen(booking.id)} />
        </Notice>
      )}
      {isStale && !booked && (
        <Notice
          tone="crust"
          text="This revision is older than the change before it. It was written without seeing that change, and may undo it."
        />
      )}
    </>
  );
}

export function Versions({ inquiry: { id, deal }, onOpen }) {
  const navigation = useNavigation();
  return (
    <Section title="Versions">
      {deal.inquiries.map((version) => (
        <ListRow
          key={version.id}
          title={versionName(version)}
          detail={`${formatInstant(version.createdAt)} · ${formatMoney(priceOf(deal, version).totalCents)}`}
          onPress={version.id === id ? undefined : () => onOpen(version.id)}
        >
          <VersionBadge deal={deal} version={version} />
          {version.id === id && <Badge label="Shown here" />}
        </ListRow>
      ))}
      <Row>
        <Button
          kind="outline"
          icon="phone-outline"
          label="Take a change by phone"
          onPress={() => navigation.navigate("PhoneInquiry", { revises: id })}
        />
      </Row>
    </Section>
  );
}
