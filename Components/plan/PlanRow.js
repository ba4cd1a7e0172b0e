import { formatCount, formatDay } from "@fornovia/domain/format.js";
import { useNavigation } from "@react-navigation/native";
import { EVENT_ICONS } from "../../constants/looks.js";
import { Badge } from "../Badge.js";
import { ListRow } from "../ListRow.js";

export function PlanBadges({ status, label, hasWaitingChange, hasUnsentEdits }) {
  return (
    <>
      <Badge status={status} label={label} />
      {hasWaitingChange && <Badge tone="basil" label="Your booking stands" />}
      {hasUnsentEdits && <Badge tone="crust" label="Unsent edits" />}
    </>
  );
}

/** Opens a draft in the Builder, and any other plan's detail, unless `onPress(open)` decides. */
export function PlanRow({ overview, action, onPress = (open) => open() }) {
  const navigation = useNavigation();
  const { id, title, eventType, date, guests, status } = overview;
  const open = () => navigation.navigate(status === "draft" ? "Builder" : "Plan", { planId: id });
  return (
    <ListRow
      title={title}
      detail={[date ? formatDay(date) : "No date yet", guests > 0 && formatCount(guests, "guest")]
        .filter(Boolean)
        .join(" · ")}
      icon={EVENT_ICONS[eventType] ?? EVENT_ICONS.other}
      action={action}
      onPress={() => onPress(open)}
    >
      <PlanBadges {...overview} />
    </ListRow>
  );
}
