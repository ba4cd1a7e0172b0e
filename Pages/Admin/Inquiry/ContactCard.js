import { IconButton } from "../../../Components/Button.js";
import { Section } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { callPhone, writeMail } from "../../../utils/contactLinks.js";
import { EmailSheet } from "./EmailSheet.js";
import { NoEmail } from "./NoEmail.js";

export function ContactCard({ inquiry }) {
  const { contact, email } = inquiry.deal;
  const { sheet, open } = useSheet({ inquiry });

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
              onPress={() => open(EmailSheet)}
            />
          }
        />
      ) : (
        <NoEmail inquiry={inquiry} onAdd={() => open(EmailSheet)} />
      )}
      {sheet}
    </Section>
  );
}
