import { useNavigation } from "@react-navigation/native";
import { useStartPlan } from "../../hooks/useStartPlan.js";
import { Button } from "../Button.js";
import { EmptyState } from "../EmptyState.js";
import { Screen } from "../Screen.js";

export function NoPlans() {
  const startPlan = useStartPlan();
  return (
    <EmptyState
      icon="notebook-outline"
      title="No plans yet"
      hint="Seven short steps give you an itemized price. No account needed."
    >
      <Button label="Create a plan" icon="plus" onPress={startPlan} />
    </EmptyState>
  );
}

export function MissingPlanScreen() {
  const navigation = useNavigation();
  return (
    <Screen title="Plan">
      <EmptyState
        icon="notebook-outline"
        title="That plan isn't on this device"
        hint="To open it here, use the link in our mail, or Share on the device that has it."
      >
        <Button
          label="See your plans"
          onPress={() => navigation.popTo("Tabs", { screen: "Plans" })}
        />
      </EmptyState>
    </Screen>
  );
}
