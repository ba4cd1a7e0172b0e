import { useNavigation } from "@react-navigation/native";
import { Badge } from "../../../Components/Badge.js";
import { Button } from "../../../Components/Button.js";
import { Section } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { dayAndGuests, shortPrice, stageName } from "../dealWords.js";

export function OtherEvents({ inquiry: { id, otherDeals: lines }, onOpen }) {
  const navigation = useNavigation();
  const bookAgain = () => navigation.navigate("PhoneInquiry", { repeats: id });
  return (
    <Section
      title="Their other events"
      hint={lines.length === 0 && "None yet."}
      action={<Button kind="quiet" label="Book again" onPress={bookAgain} />}
    >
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
