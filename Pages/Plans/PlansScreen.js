import { formatCount } from "@fornovia/domain/format.js";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Button } from "../../Components/Button.js";
import { BrandHeader } from "../../Components/Header.js";
import { LongList } from "../../Components/LongList.js";
import { Notice } from "../../Components/Notice.js";
import { Frame } from "../../Components/Screen.js";
import { NoPlans } from "../../Components/plan/NoPlans.js";
import { useSaved, useSavedWhileShown } from "../../hooks/useSaved.js";
import { useStartPlan } from "../../hooks/useStartPlan.js";
import { selectPlanOverviews } from "../../stores/selectors.js";
import { SwipeablePlan } from "./SwipeablePlan.js";

const renderPlan = (overview) => <SwipeablePlan overview={overview} />;

export function PlansScreen() {
  const overviews = useSavedWhileShown(selectPlanOverviews);
  const unreadableCount = useSaved((state) => state.unreadableCount);
  const startPlan = useStartPlan();
  const damage = unreadableCount > 0 && (
    <Notice
      tone="crust"
      title={`${formatCount(unreadableCount, "saved record")} couldn't be opened`}
      text="Nothing was changed or removed, and everything else is here."
    />
  );

  return (
    <Frame
      header={
        <BrandHeader
          title="Plans"
          subtitle="Saved on this device"
          action={<Button kind="paper" icon="plus" label="New plan" onPress={startPlan} />}
        />
      }
    >
      <GestureHandlerRootView>
        <LongList items={overviews} renderItem={renderPlan} header={damage} empty={<NoPlans />} />
      </GestureHandlerRootView>
    </Frame>
  );
}
