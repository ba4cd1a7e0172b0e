import { Badge } from "../../../Components/Badge.js";
import { Section } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { dayAndGuests, shortPrice, stageName } from "../dealWords.js";

export function OtherEvents({ lines, onOpen }) {
  if (lines.length === 0) return null;
  return (
    <Section title="Their other events">
      {lines.map((line) => (
        <ListRow
          key={line.dealId}
          title={line.title}
          detail={`${dayAndGuests(line)} · ${shortPrice(line)}`}
          onPress={() => onOpen(line.id)}
        >
          <Badge status={line.stage} label={stageName(line)} />
        </ListRow>
      ))}
    </Section>
  );
}
