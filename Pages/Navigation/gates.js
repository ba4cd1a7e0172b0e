// What a screen needs before it can show: its plan, a signed-in person, or the caterer.
import { Button } from "../../Components/Button.js";
import { EmptyState } from "../../Components/EmptyState.js";
import { Screen } from "../../Components/Screen.js";
import { MissingPlanScreen } from "../../Components/plan/NoPlans.js";
import { useSaved } from "../../hooks/useSaved.js";
import { useSession } from "../../hooks/useSession.js";
import { selectDossier } from "../../stores/selectors.js";
import { SignInScreen } from "../Account/SignInScreen.js";

export const withPlan = (Inner) =>
  function PlanGate(props) {
    const { planId } = props.route.params;
    const plan = useSaved((state) => selectDossier(state, planId)?.plan);
    return plan ? <Inner key={planId} plan={plan} {...props} /> : <MissingPlanScreen />;
  };

export const withUser = (Inner) =>
  function UserGate(props) {
    const { user } = useSession();
    return user ? <Inner user={user} {...props} /> : <SignInScreen {...props} />;
  };

export const forCaterer = (Inner) =>
  withUser(function CatererGate(props) {
    if (props.user.role === "caterer") return <Inner {...props} />;
    return (
      <Screen title="Admin">
        <EmptyState
          icon="lock-outline"
          title="This is for the caterer"
          hint={`You are signed in as ${props.user.email}.`}
        >
          <Button label="Go to your account" onPress={() => props.navigation.navigate("Account")} />
        </EmptyState>
      </Screen>
    );
  });
