import { useNavigation } from "@react-navigation/native";
import { useStores } from "../context/AppContext.js";

/** Stands for the id of a plan that isn't saved yet. */
export const NEW_PLAN = "new";

/** Returns a function that opens the Builder on a new plan, with any choices given. */
export function useStartPlan() {
  const { plans } = useStores();
  const navigation = useNavigation();
  return (choices) =>
    navigation.navigate("Builder", { planId: choices ? plans.create(choices) : NEW_PLAN });
}
