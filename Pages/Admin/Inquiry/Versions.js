import { versionName } from "@fornovia/domain/deals/changes.js";
import { isReplaced, priceOf, shownInquiry } from "@fornovia/domain/deals/deal.js";
import { formatInstant, formatMoney } from "@fornovia/domain/format.js";
import { INQUIRY_STATUSES } from "@fornovia/domain/labels.js";
import { useNavigation } from "@react-navigation/native";
import { Badge } from "../../../Components/Badge.js";
import { Button } from "../../../Components/Button.js";
import { Row, Section } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { stageName } from "../dealWords.js";

export function VersionBadge({ deal, version }) {
  if (isReplaced(deal, version)) return <Badge label="Replaced" />;
  const { status } = version;
  if (version.id !== shownInquiry(deal).id) {
    return <Badge status={status} label={INQUIRY_STATUSES[status]} />;
  }
  return <Badge status={deal.stage} label={stageName(deal)} />;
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
