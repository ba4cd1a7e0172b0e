import { emailOnlySchema } from "@fornovia/domain/people/signIn.js";
import { StyleSheet } from "react-native";
import { Button } from "../../Components/Button.js";
import { Notice } from "../../Components/Notice.js";
import { Text } from "../../Components/Text.js";
import { FormFields, FormProblem } from "../../Components/form/FormFields.js";
import { useStores } from "../../context/AppContext.js";
import { useReported } from "../../context/ScreenContext.js";
import { useForm } from "../../hooks/useForm.js";
import { useSaved } from "../../hooks/useSaved.js";
import { useSession } from "../../hooks/useSession.js";

// A booking's documents are under its own address, and a plan from a link saves no contact.
const selectLikelyEmail = ({ deals, contacts }) =>
  Object.values(deals).findLast(({ booking, email }) => booking && email)?.email ??
  contacts.own?.email;

export function EmailForm({ email }) {
  const { signIn } = useStores();
  const { expiredUser } = useSession();
  const isEdited = useReported("unsavedForms").length > 0;
  const likelyEmail = useSaved(selectLikelyEmail);
  const form = useForm({
    fields: [
      { name: "email", label: "Email", kind: "email", autoComplete: "email", style: styles.tall },
    ],
    initial: { email: email ?? likelyEmail },
    schema: emailOnlySchema,
    save: (values) => signIn.requestCode(values.email),
  });

  return (
    <>
      {expiredUser && (
        <Notice
          tone="crust"
          text={`You were signed out. ${isEdited ? "Sign in again to save what you entered." : "Your plans are still on this device."}`}
        />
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

const styles = StyleSheet.create({ tall: { minHeight: 56 } });
