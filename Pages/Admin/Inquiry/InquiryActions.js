import {
  cancellationSchema,
  confirmationSchema,
  statusChangeSchema,
} from "@fornovia/domain/deals/inquiry.js";
import { INQUIRY_STATUSES } from "@fornovia/domain/labels.js";
import { describeWindow } from "@fornovia/domain/time/windows.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../../Components/Button.js";
import { Row } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { useServices } from "../../../context/AppContext.js";
import { feelSuccess } from "../../../utils/haptics.js";
import { ClashNotice } from "./ClashNotice.js";

const { confirmed, ...PLAIN_STATUSES } = INQUIRY_STATUSES;

const messageTo = (email) => ({
  name: "message",
  label: "Message (optional)",
  kind: "paragraphs",
  hint: `We mail the news to ${email}, with your message.`,
});

function StatusSheet({ inquiry, onClose }) {
  const { adminApi } = useServices();
  const fields = [
    { name: "status", label: "New status", kind: "choice", options: PLAIN_STATUSES },
    messageTo(inquiry.email),
  ];
  return (
    <FormSheet
      title="Change the status"
      saveLabel="Save and tell the guest"
      fields={fields}
      initial={inquiry}
      schema={statusChangeSchema}
      save={(change) => adminApi.setStatus(inquiry.id, change)}
      onClose={onClose}
    />
  );
}

function ConfirmSheet({ inquiry: { id, email, window, clashes, bookedInquiryId }, onClose }) {
  const { adminApi } = useServices();
  const force = clashes.length > 0;
  const moves = bookedInquiryId && bookedInquiryId !== id;

  return (
    <FormSheet
      title={moves ? "Move the booking to this version?" : "Book this event?"}
      saveLabel={force ? "Book anyway" : "Confirm booking"}
      fields={[messageTo(email)]}
      schema={confirmationSchema}
      save={({ message }) => adminApi.confirm(id, { message, force })}
      onSaved={feelSuccess}
      onClose={onClose}
    >
      <Text>This reserves {describeWindow(window)}, with set-up and pack-down.</Text>
      <ClashNotice clashes={clashes} />
    </FormSheet>
  );
}

function CancelSheet({ inquiry, onClose }) {
  const { adminApi } = useServices();
  return (
    <FormSheet
      title="Cancel this booking?"
      saveLabel="Cancel the booking"
      fields={[messageTo(inquiry.email)]}
      schema={cancellationSchema}
      save={(options) => adminApi.cancelBooking(inquiry.id, options)}
      onClose={onClose}
    >
      <Text>
        This frees the time in your calendar and cancels the guest's event. Their plan will read
        Declined.
      </Text>
    </FormSheet>
  );
}

const SHEETS = { status: StatusSheet, confirm: ConfirmSheet, cancel: CancelSheet };

export function InquiryActions({ inquiry }) {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(null);
  const OpenSheet = SHEETS[sheet];
  const open = (screen) => () => navigation.navigate(screen, { id: inquiry.id });

  return (
    <Row wrap>
      {inquiry.booked ? (
        <Button kind="quiet" label="Cancel booking" onPress={() => setSheet("cancel")} />
      ) : (
        <Button kind="outline" label="Status" onPress={() => setSheet("status")} />
      )}
      <Button grow kind="outline" label="Proposal" onPress={open("Proposal")} />
      {inquiry.booked ? (
        <Button grow label="Prep sheet" onPress={open("PrepSheet")} />
      ) : (
        <Button grow label="Confirm" onPress={() => setSheet("confirm")} />
      )}
      {OpenSheet && <OpenSheet inquiry={inquiry} onClose={() => setSheet(null)} />}
    </Row>
  );
}
