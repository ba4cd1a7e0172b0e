import { latestInquiry, offerFor } from "@fornovia/domain/deals/deal.js";
import { confirmationSchema } from "@fornovia/domain/deals/requests.js";
import { describePrice } from "@fornovia/domain/prices/quoteRows.js";
import { describeWindow } from "@fornovia/domain/time/windows.js";
import { useState } from "react";
import { Notice } from "../../../Components/Notice.js";
import { Text } from "../../../Components/Text.js";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { ChangeList } from "../../../Components/plan/ChangeList.js";
import { useServices } from "../../../context/AppContext.js";
import { feelSuccess } from "../../../utils/haptics.js";
import { ClashNotice } from "./ClashNotice.js";
import { Meanwhile } from "./Meanwhile.js";
import { messageField } from "./messageField.js";

function titleFor({ deal, booked }) {
  if (booked) return "Book at the new proposal's price?";
  return deal.booking ? "Move the booking to this version?" : "Book this event?";
}

export function ConfirmSheet({ inquiry, onClose }) {
  const { adminApi } = useServices();
  const { id, deal, booked, window, clashes, warnings, changes } = inquiry;
  const [title] = useState(titleFor(inquiry));
  const { basis, quote } = offerFor(deal, inquiry);
  const shown = { force: clashes.length > 0, latestInquiryId: latestInquiry(deal).id };

  return (
    <FormSheet
      title={title}
      saveLabel={shown.force ? "Book anyway" : "Confirm booking"}
      fields={[messageField(deal.email)]}
      schema={confirmationSchema}
      save={({ message }) => adminApi.confirm(id, { ...shown, message })}
      onSaved={feelSuccess}
      onClose={onClose}
    >
      <Meanwhile timeline={deal.timeline} />
      <Text kind="figure">{describePrice({ ...quote, basis })}</Text>
      {!booked && changes.length > 0 && <ChangeList changes={changes} />}
      <Text>This reserves {describeWindow(window)}, with set-up, pack-down and any drive.</Text>
      <ClashNotice clashes={clashes} />
      {warnings.length > 0 && <Notice tone="crust" text={warnings.join("\n")} />}
    </FormSheet>
  );
}
