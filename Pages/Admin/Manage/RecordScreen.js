import { describeVenue } from "@fornovia/domain/plans/facts.js";
import { isDay } from "@fornovia/domain/time/calendarDay.js";
import { eventSpan } from "@fornovia/domain/time/eventTime.js";
import { AwaitingScreen } from "../../../Components/Remote.js";
import { useServices } from "../../../context/AppContext.js";
import { useRemoteOnce } from "../../../hooks/useRemote.js";
import { useToday } from "../../../hooks/useToday.js";
import { RecordForm } from "./RecordForm.js";
import { EDITORS } from "./editors.js";

const asCopy = ({ id, name, ...fields }) => ({ ...fields, name: `${name} copy` });

function ExistingRecord({ table, id, isCopied }) {
  const { adminApi } = useServices();
  const record = useRemoteOnce(adminApi.recordQuery(table, id));
  return record.data ? (
    <RecordForm table={table} record={isCopied ? asCopy(record.data) : record.data} />
  ) : (
    <AwaitingScreen title={`${isCopied ? "New" : "Edit"} ${EDITORS[table].noun}`} source={record} />
  );
}

function RecordForInquiry({ table, inquiryId }) {
  const { adminApi } = useServices();
  const inquiry = useRemoteOnce(adminApi.inquiryQuery(inquiryId));
  if (!inquiry.data) {
    return <AwaitingScreen title={`New ${EDITORS[table].noun}`} source={inquiry} />;
  }
  const { email, plan, eventId } = inquiry.data;
  const record = {
    customerEmail: email,
    title: plan.title,
    date: plan.date,
    venue: describeVenue(plan),
    linkedEventId: eventId,
  };
  return <RecordForm table={table} record={record} extras={{ inquiryId }} />;
}

export function RecordScreen({ route }) {
  const { table, id, copyOf, template, inquiry, date } = route.params;
  const today = useToday();
  if (id !== "new") return <ExistingRecord table={table} id={id} />;
  if (copyOf) return <ExistingRecord isCopied table={table} id={copyOf} />;
  if (inquiry) return <RecordForInquiry table={table} inquiryId={inquiry} />;
  const evening = eventSpan({
    date: isDay(date) ? date : today,
    startTime: "17:00",
    endTime: "21:00",
  });
  return (
    <RecordForm table={table} record={EDITORS[table].templates?.(today)[template] ?? evening} />
  );
}
