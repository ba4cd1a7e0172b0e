import { useNavigation } from "@react-navigation/native";
import { Grid } from "../../Components/Layout.js";
import { ListRow } from "../../Components/ListRow.js";
import { UnreadBadge } from "../../Components/plan/PlanRow.js";
import { useSavedWhileShown } from "../../hooks/useSaved.js";
import { selectPlanOverviews } from "../../stores/selectors.js";

const MOST_SHOWN = 2;

/** On a phone the plans are far down the page, so what is unread also shows at its top. */
export function UnreadNews() {
  const navigation = useNavigation();
  const withNews = useSavedWhileShown(selectPlanOverviews).filter((plan) => plan.unreadCount > 0);
  if (withNews.length === 0) return null;
  return (
    <Grid least={300}>
      {withNews.slice(0, MOST_SHOWN).map(({ id, title, unreadCount }) => (
        <ListRow
          key={id}
          icon="message-text-outline"
          title="We have news for you"
          detail={title}
          onPress={() => navigation.navigate("Plan", { planId: id })}
        >
          <UnreadBadge count={unreadCount} />
        </ListRow>
      ))}
    </Grid>
  );
}
