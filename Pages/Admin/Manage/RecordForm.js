import { describeHold } from "@fornovia/domain/time/windows.js";
import { validate } from "@fornovia/domain/validation.js";
import { useNavigation } from "@react-navigation/native";
import { Button } from "../../../Components/Button.js";
import { useDialog } from "../../../Components/Dialog.js";
import { DocumentRow } from "../../../Components/DocumentRow.js";
import { Row } from "../../../Components/Layout.js";
import { Notice } from "../../../Components/Notice.js";
import { FoldedFields, fieldsIn } from "../../../Components/form/FoldedFields.js";
import { FormScreen } from "../../../Components/form/FormScreen.js";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";
import { useForm } from "../../../hooks/useForm.js";
import { PricedFormScreen } from "../Prices/PricedFormScreen.js";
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
export function RecordForm({ table, record, extras }) {
  const { adminApi } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const { dialog, ask } = useDialog();
  const editor = EDITORS[table];
  const { noun, schema, upload, pricing, onDelete, onBooking } = editor;
  const needsFile = upload && !record.id;
  const layout = needsFile ? [upload, ...editor.fields] : editor.fields;

  const owner = record.heldUntil
    ? { title: "This is a hold", text: describeHold(record), label: "Go to the inquiry" }
    : { title: "This belongs to a booking", text: onBooking, label: "Go to the booking" };

  const form = useForm({
    fields: fieldsIn(layout),
    ...(needsFile ? { check: withFile(schema) } : { schema }),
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

  const copy = () => navigation.replace("Record", { table, id: "new", copyOf: record.id });

  const Shell = pricing ? PricedFormScreen : FormScreen;
  return (
    <Shell
      {...(pricing && { editor, id: record.id })}
      form={form}
      title={`${record.id ? "Edit" : "New"} ${noun}`}
    >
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
      <FoldedFields form={form} layout={layout} record={record} />
      {record.id && !record.inquiryId && (
        <Row wrap>
          {pricing && (
            <Button grow kind="quiet" icon="content-copy" label="Make a copy" onPress={copy} />
          )}
          <Button
            grow
            kind="quiet"
            icon="trash-can-outline"
            label={`Delete ${noun}`}
            onPress={remove}
          />
        </Row>
      )}
      {dialog}
    </Shell>
  );
}
