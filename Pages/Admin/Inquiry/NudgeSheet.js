import { nudgeFor } from "@fornovia/domain/deals/nudge.js";
import { messageSchema } from "@fornovia/domain/deals/requests.js";
import { Button } from "../../../Components/Button.js";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";
import { useRequestId } from "../../../hooks/useRequestId.js";
import { useToday } from "../../../hooks/useToday.js";
import { callPhone } from "../../../utils/contactLinks.js";
import { Meanwhile } from "./Meanwhile.js";
import { whereItGoes } from "./messageField.js";

const TALL = { minHeight: 210 };
const CALLED = "We called to follow up on your proposal.";

/** A ready message about a proposal. With no address to mail it to, it keeps the record of a call. */
export function NudgeSheet({ inquiry: { id, deal }, onClose }) {
  const { adminApi } = useServices();
  const toast = useToast();
  const idOf = useRequestId();
  const today = useToday();
  const { name, email, phone } = deal.contact;
  const field = { name: "text", label: "Message", kind: "paragraphs", hint: whereItGoes(email) };

  return (
    <FormSheet
      title={`Nudge ${name}`}
      saveLabel={email ? "Send nudge" : "Add to the timeline"}
      fields={[email ? { ...field, style: TALL } : field]}
      initial={{ text: email ? nudgeFor(deal, today) : CALLED }}
      schema={messageSchema}
      save={({ text }) => adminApi.writeMessage(id, { text, requestId: idOf(text) })}
      onSaved={() => toast(email ? `Your nudge is on its way to ${email}.` : "Added.")}
      onClose={onClose}
    >
      <Meanwhile timeline={deal.timeline} />
      {!email && phone !== "" && (
        <Button
          kind="outline"
          icon="phone-outline"
          label={`Call ${phone}`}
          onPress={() => callPhone(phone)}
        />
      )}
    </FormSheet>
  );
}
