import { describeVenue } from "@fornovia/domain/plans/facts.js";
import { isDay } from "@fornovia/domain/time/calendarDay.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { eventSpan } from "@fornovia/domain/time/eventTime.js";
import { describeHold } from "@fornovia/domain/time/windows.js";
import { validate } from "@fornovia/domain/validation.js";
import { useNavigation } from "@react-navigation/native";
import { Button } from "../../../Components/Button.js";
import { useDialog } from "../../../Components/Dialog.js";
import { DocumentRow } from "../../../Components/DocumentRow.js";
import { Notice } from "../../../Components/Notice.js";
import { AwaitingScreen } from "../../../Components/Remote.js";
import { FormFields } from "../../../Components/form/FormFields.js";
import { FormScreen } from "../../../Components/form/FormScreen.js";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";
import { useForm } from "../../../hooks/useForm.js";
import { useRemoteOnce } from "../../../hooks/useRemote.js";
import { EDITORS } from "./editors.js";

const NEW_RECORD = { active: true, status: "confirmed" };

const withFile =
  (schema) =>
  ({ file, ...input }) => {
    const { value, fields } = validate(schema, input);
    return file && value
      ? { value: { ...value, file } }
      : { fields: { ...fields, ...(!file && { file: "Choose a file." }) } };
  };

/** `extras` are saved with a new record, beside what the form holds. */
function RecordForm({ table, record, extras }) {
  const { adminApi } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const { dialog, ask } = useDialog();
  const { noun, schema, fields, upload, onDelete, onBooking } = EDITORS[table];

  const owner = record.heldUntil
    ? { title: "This is a hold", text: describeHold(record), label: "Go to the inquiry" }
    : { title: "This belongs to a booking", text: onBooking, label: "Go to the booking" };

  const form = useForm({
    ...(upload && !record.id
      ? { fields: [upload, ...fields], check: withFile(schema) }
      : { fields, schema }),
    initial: { ...NEW_RECORD, ...record },
    async save(values, attempt) {
      await (record.id
        ? adminApi.updateRecord(table, record.id, attempt.edit)
        : adminApi.createRecord(table, { ...extras, ...values }, attempt));
      toast("Saved.");
    },
    onSaved: () => navigation.goBack(),
  });

  async function remove() {
    if (!(await ask({ title: `Delete this ${noun}?`, text: onDelete, yes: "Delete" }))) return;
    await adminApi.removeRecord(table, record.id);
    toast("Deleted.");
    form.finish();
  }

  return (
    <FormScreen form={form} title={`${record.id ? "Edit" : "New"} ${noun}`}>
      {record.inquiryId && (
        <Notice title={owner.title} text={owner.text}>
          <Button
            kind="outline"
            label={owner.label}
            onPress={() => navigation.navigate("Inquiry", { id: record.inquiryId })}
          />
        </Notice>
      )}
      {record.fileUrl && <DocumentRow document={record} />}
      <FormFields form={form} />
      {record.id && !record.inquiryId && (
        <Button kind="quiet" icon="trash-can-outline" label={`Delete ${noun}`} onPress={remove} />
      )}
      {dialog}
    </FormScreen>
  );
}

function ExistingRecord({ table, id }) {
  const { adminApi } = useServices();
  const record = useRemoteOnce(adminApi.recordQuery(table, id));
  return record.data ? (
    <RecordForm table={table} record={record.data} />
  ) : (
    <AwaitingScreen title={`Edit ${EDITORS[table].noun}`} source={record} />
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
  const { table, id, inquiry, date } = route.params;
  if (id !== "new") return <ExistingRecord table={table} id={id} />;
  if (inquiry) return <RecordForInquiry table={table} inquiryId={inquiry} />;
  const evening = eventSpan({
    date: isDay(date) ? date : easternDay(new Date()),
    startTime: "17:00",
    endTime: "21:00",
  });
  return <RecordForm table={table} record={evening} />;
}
