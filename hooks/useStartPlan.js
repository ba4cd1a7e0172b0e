import { useNavigation } from "@react-navigation/native";
import { useStores } from "../context/AppContext.js";

/** Returns a function that makes a plan from any choices given, and opens it in the Builder. */
export function useStartPlan() {
  const { plans } = useStores();
  const navigation = useNavigation();
  return (choices) => navigation.navigate("Builder", { planId: plans.create(choices) });
}
