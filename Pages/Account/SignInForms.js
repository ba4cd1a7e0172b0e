import {
  CODE_LENGTH,
  CODE_MINUTES,
  emailOnlySchema,
  tidyCode,
} from "@fornovia/domain/people/signIn.js";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../Components/Button.js";
import { Row } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { Text } from "../../Components/Text.js";
import { FormFields, FormProblem } from "../../Components/form/FormFields.js";
import { TextField } from "../../Components/form/TextField.js";
import { Toggle } from "../../Components/form/Toggle.js";
import { useServices, useStores } from "../../context/AppContext.js";
import { useAction } from "../../hooks/useAction.js";
import { useForm } from "../../hooks/useForm.js";
import { useSaved } from "../../hooks/useSaved.js";
import { useSession } from "../../hooks/useSession.js";

const RESEND_SECONDS = 30;

export function EmailForm({ email, onSent }) {
  const { accountApi } = useServices();
  const { hasExpired } = useSession();
  const rememberedEmail = useSaved((state) => state.contacts.own?.email);
  const form = useForm({
    fields: [
      { name: "email", label: "Email", kind: "email", autoComplete: "email", style: styles.tall },
    ],
    initial: { email: email ?? rememberedEmail },
    schema: emailOnlySchema,
    async save(values) {
      await accountApi.requestCode(values.email);
      onSent(values.email);
    },
  });

  return (
    <>
      {hasExpired && (
        <Notice tone="crust" text="You were signed out. Your plans are still on this device." />
      )}
      <Text tone="muted">
        See your confirmed events and documents. We mail you a code, so there is no password.
      </Text>
      <FormFields form={form} />
      <FormProblem form={form} />
      <Button kind="paper" label="Send me a code" onPress={form.submit} />
    </>
  );
}

function ResendButton({ email }) {
  const { accountApi } = useServices();
  const [secondsLeft, setSecondsLeft] = useState(RESEND_SECONDS);
  const isWaiting = secondsLeft > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setSecondsLeft((seconds) => seconds - 1), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  async function resend() {
    await accountApi.requestCode(email);
    setSecondsLeft(RESEND_SECONDS);
  }

  return (
    <Button
      kind="quiet"
      label={isWaiting ? `Resend in ${secondsLeft} s` : "Resend code"}
      disabled={isWaiting}
      onPress={resend}
    />
  );
}

export function CodeForm({ email, onChangeEmail }) {
  const { sessionVault } = useServices();
  const { session } = useStores();
  const [code, setCode] = useState("");
  const [remember, setRemember] = useState(false);
  const [error, setError] = useState(null);
  const { run: verify, isBusy } = useAction(
    (entered) => session.signIn({ email, code: entered, remember }),
    ({ message }) => setError(message),
  );

  function type(text) {
    setCode(tidyCode(text));
    setError(null);
    if (tidyCode(text).length === CODE_LENGTH && tidyCode(text) !== code) verify(tidyCode(text));
  }

  return (
    <>
      <Text tone="muted">
        We sent a code to {email}. It works for {CODE_MINUTES} minutes.
      </Text>
      {sessionVault.asksToRemember && (
        <Toggle
          label="Keep me signed in"
          hint="Not on a shared computer."
          value={remember}
          onChange={setRemember}
        />
      )}
      <TextField
        autoFocus
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        error={error}
        onChange={type}
        style={[styles.tall, styles.code]}
      />
      <Button
        kind="paper"
        label={isBusy ? "Signing in" : "Sign in"}
        disabled={code.length < CODE_LENGTH}
        onPress={() => verify(code)}
      />
      <Row wrap spread>
        <ResendButton email={email} />
        <Button kind="quiet" label="Change email" onPress={onChangeEmail} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 56 },
  code: { fontSize: 26, letterSpacing: 8, textAlign: "center" },
});
