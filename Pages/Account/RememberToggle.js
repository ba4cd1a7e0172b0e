import { Toggle } from "../../Components/form/Toggle.js";
import { useServices, useStores } from "../../context/AppContext.js";
import { useSignInProgress } from "../../hooks/useSignInProgress.js";

export function RememberToggle() {
  const { signIn } = useStores();
  const { remember } = useSignInProgress();
  if (!useServices().sessionVault.asksToRemember) return null;
  return (
    <Toggle
      label="Keep me signed in"
      hint="Not on a shared computer."
      value={remember}
      onChange={signIn.setRemember}
    />
  );
}
