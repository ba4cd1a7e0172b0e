import { formatDay } from "@fornovia/domain/format.js";
import { MAX_DOCUMENT_BYTES } from "@fornovia/domain/limits.js";
import { useWatch } from "react-hook-form";
import { Button } from "../../../Components/Button.js";
import { DishPhoto } from "../../../Components/DishPhoto.js";
import { Row } from "../../../Components/Layout.js";
import { Labelled } from "../../../Components/form/Labelled.js";
import { SelectField } from "../../../Components/form/SelectField.js";
import { useServices } from "../../../context/AppContext.js";
import { useFiles } from "../../../hooks/useFiles.js";
import { useRemote } from "../../../hooks/useRemote.js";

export function PhotoField({ label, error, value, onChange }) {
  const { adminApi } = useServices();
  const { pickPhoto } = useFiles();

  async function choose() {
    const file = await pickPhoto();
    if (file) onChange((await adminApi.uploadPhoto(file)).photoUrl);
  }

  return (
    <Labelled label={label} error={error} hint="JPEG, PNG or WebP, up to 15 MB.">
      <Row wrap>
        <DishPhoto dish={{ photoUrl: value }} />
        <Button kind="outline" label={value ? "Change photo" : "Choose a photo"} onPress={choose} />
        {value && <Button kind="quiet" label="Remove" onPress={() => onChange(null)} />}
      </Row>
    </Labelled>
  );
}

export function PdfField({ label, error, value, onChange }) {
  const { pick } = useFiles();
  const choose = async () =>
    onChange((await pick(["application/pdf"], MAX_DOCUMENT_BYTES)) ?? value);
  return (
    <Labelled label={label} error={error} hint="Up to 25 MB.">
      <Button
        kind="outline"
        icon="paperclip"
        label={value?.name ?? "Choose a PDF"}
        onPress={choose}
      />
    </Labelled>
  );
}

/** Offers the events of whichever customer the form names. */
export function EventField({ form, ...select }) {
  const { adminApi } = useServices();
  const email = useWatch({ control: form.control, name: "customerEmail" }).trim().toLowerCase();
  const events =
    useRemote(adminApi.recordsQuery("events")).data?.filter(
      ({ customerEmail }) => customerEmail === email,
    ) ?? [];
  const options = events.map(({ id, title, date }) => [id, `${title}, ${formatDay(date)}`]);
  const isAnothers = select.value !== "" && !events.some(({ id }) => id === select.value);
  return (
    <SelectField
      {...select}
      options={[
        ["", "None"],
        ...options,
        ...(isAnothers ? [[select.value, "The event it had"]] : []),
      ]}
    />
  );
}
