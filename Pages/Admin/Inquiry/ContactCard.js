import { addressMoveSchema } from "@fornovia/domain/deals/requests.js";
import { useState } from "react";
import { Button, IconButton } from "../../../Components/Button.js";
import { Section } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { Notice } from "../../../Components/Notice.js";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { useServices } from "../../../context/AppContext.js";
import { callPhone, writeMail } from "../../../utils/contactLinks.js";
import { NoEmail } from "./NoEmail.js";

const FIELDS = [
  {
    name: "email",
    label: "Email",
    kind: "email",
    hint: "This plan's event, documents and unsent mail move to this address. Links mailed to the old one end.",
  },
  { name: "resend", label: "Send the latest mail again", kind: "toggle" },
];

export function AddressRequest({ inquiry: { id, deal } }) {
  const { email, requestedEmail } = deal;
  const { adminApi } = useServices();
  const moveTo = (address) => adminApi.correctEmail(id, { email: address, resend: true });
  if (!requestedEmail) return null;
  return (
    <Notice
      tone="crust"
      title="A revision gave another email"
      text={`It came from ${requestedEmail}. ${email ? `Mail and documents still go to ${email}. Moving them sends your latest mail there again.` : "No mail goes until you use it."}`}
    >
      <Button kind="outline" label="Use the new address" onPress={() => moveTo(requestedEmail)} />
      {email !== "" && <Button kind="quiet" label="Keep this one" onPress={() => moveTo(email)} />}
    </Notice>
  );
}

export function ContactCard({ inquiry }) {
  const { id, deal } = inquiry;
  const { contact, email } = deal;
  const { adminApi } = useServices();
  const [isCorrecting, setIsCorrecting] = useState(false);

  return (
    <Section title="Contact">
      {contact.phone !== "" && (
        <ListRow
          icon="phone-outline"
          tone="basil"
          title="Call"
          detail={contact.phone}
          onPress={() => callPhone(contact.phone)}
        />
      )}
      {email ? (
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
              onPress={() => setIsCorrecting(true)}
            />
          }
        />
      ) : (
        <NoEmail inquiry={inquiry} />
      )}
      {isCorrecting && (
        <FormSheet
          title="Correct the email"
          fields={FIELDS}
          initial={{ email, resend: true }}
          schema={addressMoveSchema}
          save={({ resend }, { edit }) =>
            "email" in edit && adminApi.correctEmail(id, { ...edit, resend })
          }
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Section>
  );
}
