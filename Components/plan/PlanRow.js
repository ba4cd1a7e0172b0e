import { formatCount, formatDay, formatNumber } from "@fornovia/domain/format.js";
import { useNavigation } from "@react-navigation/native";
import { EVENT_ICONS } from "../../constants/looks.js";
import { Badge } from "../Badge.js";
import { ListRow } from "../ListRow.js";

const REPLY_BADGES = {
  pending: { tone: "crust", label: "Reply waiting to send" },
  failed: { tone: "tomato", label: "Reply not sent" },
};

export function UnreadBadge({ count }) {
  return <Badge isLoud label={`${formatNumber(count)} unread`} />;
}

export function PlanBadges({ status, label, hasWaitingChange, hasUnsentEdits, isViewOnly }) {
  return (
    <>
      <Badge status={status} label={label} />
      {hasWaitingChange && (
        <Badge tone="basil" label={isViewOnly ? "The booking stands" : "Your booking stands"} />
      )}
      {hasUnsentEdits && <Badge tone="crust" label="Unsent edits" />}
      {isViewOnly && <Badge label="View only" />}
    </>
  );
}

function describe({ title, eventType, date, guests, status }) {
  if (status === "ended") return { title, icon: "link-variant-off", tone: "muted" };
  const facts = [
    date ? formatDay(date) : "No date yet",
    guests > 0 && formatCount(guests, "guest"),
  ];
  return {
    title,
    detail: facts.filter(Boolean).join(" · "),
    icon: EVENT_ICONS[eventType] ?? EVENT_ICONS.other,
  };
}

/** Opens a draft in the Builder, and any other plan's detail, unless `onPress(open)` decides. */
export function PlanRow({ overview, action, onPress = (open) => open() }) {
  const navigation = useNavigation();
  const { id, status, unreadCount, replyState, isVisit } = overview;
  const open = () => navigation.navigate(status === "draft" ? "Builder" : "Plan", { planId: id });
  return (
    <ListRow {...describe(overview)} action={action} onPress={() => onPress(open)}>
      {unreadCount > 0 && <UnreadBadge count={unreadCount} />}
      <PlanBadges {...overview} />
      {replyState && <Badge {...REPLY_BADGES[replyState]} />}
      {isVisit && <Badge label="This tab only" />}
    </ListRow>
  );
}
