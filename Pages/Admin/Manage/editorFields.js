import { formatDay } from "@fornovia/domain/format.js";
import { MAX_DOCUMENT_BYTES } from "@fornovia/domain/limits.js";
import { useWatch } from "react-hook-form";
import { Button } from "../../../Components/Button.js";
import { Row } from "../../../Components/Layout.js";
import { Photo } from "../../../Components/Photo.js";
import { Text } from "../../../Components/Text.js";
import { Labelled } from "../../../Components/form/Labelled.js";
import { SelectField } from "../../../Components/form/SelectField.js";
import { useServices } from "../../../context/AppContext.js";
import { useFiles } from "../../../hooks/useFiles.js";
import { useRemote } from "../../../hooks/useRemote.js";

export function PhotoValue({ value }) {
  return <Photo url={value} icon="image-outline" />;
}

/** `picture` is the kind that the server makes of it, if not a plain photo: logo or hero. */
export function PhotoField({ form, picture, label, hint = "", error, value, onChange }) {
  const noun = picture === "logo" ? "logo" : "photo";
  const { adminApi } = useServices();
  const { pickPhoto } = useFiles();

  const upload = async (file) => onChange((await adminApi.uploadPhoto(file, picture)).photoUrl);

  async function choose() {
    const file = await pickPhoto();
    if (file) await form.waitFor(upload(file));
  }

  return (
    <Labelled label={label} error={error} hint={`JPEG, PNG or WebP, up to 15 MB. ${hint}`}>
      <Row wrap>
        <PhotoValue value={value} />
        <Button
          kind="outline"
          label={`${value ? "Change" : "Choose a"} ${noun}`}
          onPress={choose}
        />
        {value && (
          <Button
            kind="quiet"
            label="Remove"
            aria-label={`Remove ${noun}`}
            onPress={() => onChange(null)}
          />
        )}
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

const nameEvent = ({ title, date }) => `${title}, ${formatDay(date)}`;

function useEvents() {
  const { adminApi } = useServices();
  return useRemote(adminApi.recordsQuery("events")).data ?? [];
}

export function EventValue({ value }) {
  const event = useEvents().find(({ id }) => id === value);
  return <Text kind="strong">{event ? nameEvent(event) : "None"}</Text>;
}

/** Offers the events of whichever customer the form names. */
export function EventField({ form, ...select }) {
  const email = useWatch({ control: form.control, name: "customerEmail" }).trim().toLowerCase();
  const events = useEvents().filter(({ customerEmail }) => customerEmail === email);
  const options = events.map((event) => [event.id, nameEvent(event)]);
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
