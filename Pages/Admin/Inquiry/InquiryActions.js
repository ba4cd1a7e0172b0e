import { canConfirm } from "@fornovia/domain/deals/commands/booking.js";
import { isReplaced } from "@fornovia/domain/deals/deal.js";
import { cancellationSchema, statusChangeSchema } from "@fornovia/domain/deals/requests.js";
import { INQUIRY_STATUSES } from "@fornovia/domain/labels.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../../Components/Button.js";
import { Row } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { useServices } from "../../../context/AppContext.js";
import { ConfirmSheet } from "./ConfirmSheet.js";
import { messageField } from "./messageField.js";

const { confirmed, ...PLAIN_STATUSES } = INQUIRY_STATUSES;

function StatusSheet({ inquiry, onClose }) {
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
      initial={inquiry}
      schema={statusChangeSchema}
      save={(change) => adminApi.setStatus(inquiry.id, change)}
      onClose={onClose}
    />
  );
}

function CancelSheet({ inquiry, onClose }) {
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
      <Text>This frees the time in your calendar and cancels the guest's event.</Text>
    </FormSheet>
  );
}

const SHEETS = { status: StatusSheet, confirm: ConfirmSheet, cancel: CancelSheet };

export function InquiryActions({ inquiry }) {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(null);
  const OpenSheet = SHEETS[sheet];
  const open = (screen) => () => navigation.navigate(screen, { id: inquiry.id });
  const { deal, booked } = inquiry;
  const isInPlay = !isReplaced(deal, inquiry);

  return (
    <Row wrap>
      {booked && <Button kind="quiet" label="Cancel booking" onPress={() => setSheet("cancel")} />}
      {isInPlay && !booked && (
        <Button kind="outline" label="Status" onPress={() => setSheet("status")} />
      )}
      {isInPlay && <Button grow kind="outline" label="Proposal" onPress={open("Proposal")} />}
      {booked && <Button grow label="Prep sheet" onPress={open("PrepSheet")} />}
      {canConfirm(deal, inquiry) && (
        <Button grow label="Confirm" onPress={() => setSheet("confirm")} />
      )}
      {OpenSheet && <OpenSheet inquiry={inquiry} onClose={() => setSheet(null)} />}
    </Row>
  );
}
