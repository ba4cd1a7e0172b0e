import {
  CODE_LENGTH,
  CODE_MINUTES,
  secretInSignInLink,
  tidyCode,
} from "@fornovia/domain/people/signIn.js";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../Components/Button.js";
import { Row } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { Text } from "../../Components/Text.js";
import { TextField } from "../../Components/form/TextField.js";
import { useStores } from "../../context/AppContext.js";
import { useAction } from "../../hooks/useAction.js";
import { RememberToggle } from "./RememberToggle.js";

const RESEND_SECONDS = 30;

function useSecondsSince(instant) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.ceil((now - instant) / 1000));
}

export function CodeForm({ email, sentAt, warning }) {
  const { signIn } = useStores();
  const [code, setCode] = useState("");
  const [error, setError] = useState(null);
  const { run: finish, isBusy } = useAction(signIn.finish, ({ message }) => setError(message));
  const seconds = useSecondsSince(sentAt);
  const mayResend = seconds >= RESEND_SECONDS;
  const hasExpired = seconds >= CODE_MINUTES * 60;

  function type(text) {
    const link = secretInSignInLink(text);
    const digits = link ? "" : tidyCode(text);
    setCode(digits);
    setError(null);
    if (link) finish({ link });
    else if (digits.length === CODE_LENGTH && digits !== code) finish({ email, code: digits });
  }

  async function resend() {
    type("");
    await signIn.requestCode(email);
  }

  return (
    <>
      <Text tone="muted">
        We sent a code and a link to {email}.{" "}
        {hasExpired
          ? "They have expired, so ask for new ones."
          : "Enter the code, or open or paste the link."}
      </Text>
      {warning && !hasExpired && <Notice tone="crust" text={warning} />}
      <RememberToggle />
      <TextField
        autoFocus
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        error={error}
        onChange={type}
        style={styles.code}
      />
      <Button
        kind="paper"
        label={isBusy ? "Signing in" : "Sign in"}
        disabled={code.length < CODE_LENGTH}
        onPress={() => finish({ email, code })}
      />
      <Row wrap spread>
        <Button
          kind="quiet"
          label={mayResend ? "Resend code" : `Resend in ${RESEND_SECONDS - seconds} s`}
          disabled={!mayResend}
          onPress={resend}
        />
        <Button kind="quiet" label="Change email" onPress={signIn.changeEmail} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 56, fontSize: 26, letterSpacing: 8, textAlign: "center" },
});
