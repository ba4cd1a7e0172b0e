import { emailOnlySchema } from "@fornovia/domain/people/signIn.js";
import { useState } from "react";
import { Button, IconButton } from "../../../Components/Button.js";
import { Section } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { Notice } from "../../../Components/Notice.js";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { useServices } from "../../../context/AppContext.js";
import { callPhone, writeMail } from "../../../utils/contactLinks.js";

const FIELDS = [
  {
    name: "email",
    label: "Email",
    kind: "email",
    hint: "This plan's event, documents and unsent mail move to this address.",
  },
];

export function ContactCard({ inquiry: { id, contact, email, hasOtherEmail } }) {
  const { adminApi } = useServices();
  const [correction, setCorrection] = useState(null);

  return (
    <Section title={contact.name}>
      <ListRow
        icon="phone-outline"
        tone="basil"
        title="Call"
        detail={contact.phone}
        onPress={() => callPhone(contact.phone)}
      />
      <ListRow
        icon="email-outline"
        tone="sky"
        title="Mail"
        detail={email}
        onPress={() => writeMail(email)}
        action={
          <IconButton
            label="Correct the email"
            icon="pencil-outline"
            tone="muted"
            onPress={() => setCorrection({ email })}
          />
        }
      />
      {hasOtherEmail && (
        <Notice
          tone="crust"
          title="This revision gave another email"
          text={`It came from ${contact.email}. Mail and documents still go to ${email}.`}
        >
          <Button
            kind="outline"
            label="Use the new address"
            onPress={() => setCorrection({ email: contact.email })}
          />
        </Notice>
      )}
      {correction && (
        <FormSheet
          title="Correct the email"
          fields={FIELDS}
          initial={correction}
          schema={emailOnlySchema}
          save={(values) => adminApi.correctEmail(id, values)}
          onClose={() => setCorrection(null)}
        />
      )}
    </Section>
  );
}
