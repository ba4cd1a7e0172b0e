import { cancellationSchema, statusChangeSchema } from "@fornovia/domain/deals/requests.js";
import { CLOSED_REASONS, INQUIRY_STATUSES } from "@fornovia/domain/labels.js";
import { useState } from "react";
import { ListRow } from "../../../Components/ListRow.js";
import { Notice } from "../../../Components/Notice.js";
import { Sheet } from "../../../Components/Sheet.js";
import { Text } from "../../../Components/Text.js";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { useServices } from "../../../context/AppContext.js";
import { useAction } from "../../../hooks/useAction.js";
import { Meanwhile } from "./Meanwhile.js";
import { messageField } from "./messageField.js";

const { confirmed, ...PLAIN_STATUSES } = INQUIRY_STATUSES;

export function StatusSheet({ inquiry, status = inquiry.status, onClose }) {
  const { adminApi } = useServices();
  const fields = [
    { name: "status", label: "New status", kind: "choice", options: PLAIN_STATUSES },
    messageField(
      inquiry.email,
      `We mail ${inquiry.email} your message, and the news when you review, decline or reopen.`,
    ),
  ];
  return (
    <FormSheet
      title="Change the status"
      saveLabel="Save status"
      fields={fields}
      initial={{ status }}
      schema={statusChangeSchema}
      save={(change) => adminApi.setStatus(inquiry.id, change)}
      onClose={onClose}
    >
      <Meanwhile timeline={inquiry.deal.timeline} />
    </FormSheet>
  );
}

export function CancelSheet({ inquiry, onClose }) {
  const { adminApi } = useServices();
  return (
    <FormSheet
      title="Cancel this booking?"
      saveLabel="Cancel the booking"
      fields={[messageField(inquiry.email)]}
      schema={cancellationSchema}
      save={(options) => adminApi.cancelBooking(inquiry.id, options)}
      onClose={onClose}
    >
      <Meanwhile timeline={inquiry.deal.timeline} />
      <Text>This frees the time in your calendar and cancels the guest's event.</Text>
    </FormSheet>
  );
}

const SILENT_REASONS = {
  lost: { icon: "flag-outline", detail: "They went elsewhere, or never answered." },
  junk: { icon: "trash-can-outline", detail: "Spam or a test. It leaves your figures." },
};

export function CloseSheet({ inquiry: { id, deal }, onClose }) {
  const { adminApi } = useServices();
  const [problem, setProblem] = useState(null);
  const closing = useAction(
    (reason) => adminApi.closeLead(id, { reason, latestInquiryId: id }).then(onClose),
    ({ message }) => setProblem(message),
  );
  return (
    <Sheet title="Close this lead as" onClose={onClose}>
      <Meanwhile timeline={deal.timeline} />
      {Object.entries(SILENT_REASONS).map(([reason, look]) => (
        <ListRow
          key={reason}
          {...look}
          tone="muted"
          title={CLOSED_REASONS[reason]}
          onPress={() => closing.run(reason)}
        />
      ))}
      <Text kind="small" tone="muted">
        No mail goes, and you can undo it. To tell the guest no, decline it under Status.
      </Text>
      {problem && <Notice tone="tomato" text={problem} />}
    </Sheet>
  );
}
