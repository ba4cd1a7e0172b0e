import { useState } from "react";
import { Button } from "../../Components/Button.js";
import { Notice } from "../../Components/Notice.js";
import { Text } from "../../Components/Text.js";
import { useStores } from "../../context/AppContext.js";
import { useAction } from "../../hooks/useAction.js";
import { useSession } from "../../hooks/useSession.js";
import { RememberToggle } from "./RememberToggle.js";

/** Mail scanners open links, so it takes a tap to spend one. */
export function LinkForm({ link }) {
  const { signIn } = useStores();
  const { user } = useSession();
  const [refusal, setRefusal] = useState(null);
  const { run: finish } = useAction(() => signIn.finish({ link }), setRefusal);
  const isDead = refusal?.code === "wrong_link";

  return (
    <>
      {refusal && <Notice tone="tomato" text={refusal.message} />}
      {!isDead && (
        <>
          <Text tone="muted">
            {user && `You are signed in as ${user.email}. `}
            This link signs you in with the address that it was mailed to.
          </Text>
          <RememberToggle />
          <Button kind="paper" label="Sign in" onPress={finish} />
        </>
      )}
      <Button
        kind={isDead ? "paper" : "quiet"}
        label={user ? "Go to your account" : "Ask for a new code"}
        onPress={signIn.dropLink}
      />
    </>
  );
}
