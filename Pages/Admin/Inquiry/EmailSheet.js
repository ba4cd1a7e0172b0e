import { addressMoveSchema } from "@fornovia/domain/deals/requests.js";
import { useState } from "react";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { useServices } from "../../../context/AppContext.js";

const EMAIL = { name: "email", label: "Email", kind: "email" };

const ADDING = {
  title: "Add an email",
  fields: [
    {
      ...EMAIL,
      hint: "Nothing is mailed now. Later news goes there, and they can sign in with it.",
      autoFocus: true,
    },
  ],
};

const CORRECTING = {
  title: "Correct the email",
  fields: [
    {
      ...EMAIL,
      hint: "This plan's event, documents and unsent mail move to this address. Links mailed to the old one end.",
    },
    { name: "resend", label: "Send the latest mail again", kind: "toggle" },
  ],
};

export function EmailSheet({ inquiry: { id, deal }, onClose }) {
  const { adminApi } = useServices();
  const [email] = useState(deal.email);
  return (
    <FormSheet
      {...(email ? CORRECTING : ADDING)}
      initial={{ email, resend: email !== "" }}
      schema={addressMoveSchema}
      save={({ resend }, { edit }) =>
        "email" in edit && adminApi.correctEmail(id, { ...edit, resend })
      }
      onClose={onClose}
    />
  );
}
