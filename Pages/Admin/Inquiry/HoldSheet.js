import { holdOf, usualHoldDay } from "@fornovia/domain/deals/holds.js";
import { describeWindow } from "@fornovia/domain/time/windows.js";
import { day, shape } from "@fornovia/domain/validation.js";
import { useState } from "react";
import { Text } from "../../../Components/Text.js";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { useServices } from "../../../context/AppContext.js";
import { useToday } from "../../../hooks/useToday.js";
import { feelSuccess } from "../../../utils/haptics.js";
import { ClashNotice } from "./ClashNotice.js";
import { Meanwhile } from "./Meanwhile.js";

const FIELDS = [
  {
    name: "until",
    label: "Hold until",
    kind: "day",
    isFuture: true,
    hint: "It lapses by itself at the end of that day. The guest gets no mail.",
  },
];

const schema = shape({ until: day("Choose the hold's last day.") });

function wordsFor(hold) {
  if (!hold) return ["Hold this date?", "Hold the date"];
  return hold.hasMoved
    ? ["Hold the new time instead?", "Move the hold"]
    : ["Hold it longer?", "Extend the hold"];
}

export function HoldSheet({ inquiry: { id, deal, window, clashes }, onClose }) {
  const { adminApi } = useServices();
  const [[title, saveLabel]] = useState(wordsFor(holdOf(deal)));
  const force = clashes.length > 0;
  return (
    <FormSheet
      title={title}
      saveLabel={force ? "Hold anyway" : saveLabel}
      fields={FIELDS}
      initial={{ until: usualHoldDay(deal, useToday()) }}
      schema={schema}
      save={({ until }) =>
        adminApi.hold(id, { until: `${until}T23:59`, force, latestInquiryId: id })
      }
      onSaved={feelSuccess}
      onClose={onClose}
    >
      <Meanwhile timeline={deal.timeline} />
      <Text>
        This keeps {describeWindow(window)} for {deal.contact.name}. Other guests see it as
        reserved, and Confirm turns it into the booking.
      </Text>
      <ClashNotice clashes={clashes} />
    </FormSheet>
  );
}
