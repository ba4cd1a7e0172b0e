// What a screen needs before it can show: its plan, a signed-in person, or the caterer.
import { useIsFocused } from "@react-navigation/native";
import { Button } from "../../Components/Button.js";
import { EmptyState } from "../../Components/EmptyState.js";
import { Overlay } from "../../Components/Overlay";
import { Screen } from "../../Components/Screen.js";
import { MissingPlanScreen } from "../../Components/plan/NoPlans.js";
import { useReported } from "../../context/ScreenContext.js";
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

function SignInOverScreen({ navigation }) {
  return (
    useIsFocused() && (
      <Overlay label="Sign in" onClose={navigation.goBack}>
        <SignInScreen navigation={navigation} />
      </Overlay>
    )
  );
}

/** When the session ends under an unsaved form, the screen stays behind the sign-in. */
export const withUser = (Inner) =>
  function UserGate(props) {
    const { user, expiredUser } = useSession();
    const isEdited = useReported("unsavedForms").length > 0;
    const shownTo = user ?? (isEdited && expiredUser);
    if (!shownTo) return <SignInScreen {...props} />;
    return (
      <>
        <Inner key={shownTo.email} user={shownTo} {...props} />
        {!user && <SignInOverScreen {...props} />}
      </>
    );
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
