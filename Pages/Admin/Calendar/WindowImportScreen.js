import { MAX_CALENDAR_FILE_BYTES } from "@fornovia/domain/limits.js";
import { Button } from "../../../Components/Button.js";
import { DetailRows } from "../../../Components/DetailRows.js";
import { Section } from "../../../Components/Layout.js";
import { Notice } from "../../../Components/Notice.js";
import { Screen } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { useServices } from "../../../context/AppContext.js";
import { useFilePreview } from "../../../hooks/useFilePreview.js";
import { ImportPreview } from "./ImportPreview.js";

const TITLE = "Import a calendar";
const HOW_TO_EXPORT = [
  { label: "Google", value: "Settings, Import & export, Export. Unpack the .zip" },
  { label: "Apple", value: "File, Export, Export" },
  { label: "Outlook", value: "File, Save Calendar" },
];

export function WindowImportScreen() {
  const { adminApi } = useServices();
  const { file, preview, problem, attempt, chooseFile } = useFilePreview({
    accepted: [".ics", ".ical", "text/calendar"],
    limitBytes: MAX_CALENDAR_FILE_BYTES,
    previewOf: adminApi.previewCalendar,
  });

  if (preview) {
    return (
      <ImportPreview
        key={attempt}
        title={TITLE}
        action={<Button kind="quiet" label="Other file" onPress={chooseFile} />}
        file={file}
        events={preview.events}
      />
    );
  }
  return (
    <Screen title={TITLE}>
      <Text>
        Bring in the events that you already have as reserved times, so that guests see them as
        busy. Choose an .ics file, then tick the events to keep. Nobody is mailed.
      </Text>
      <Button icon="paperclip" label="Choose a file" onPress={chooseFile} />
      {problem && <Notice tone="tomato" title="Nothing was changed" text={problem} />}
      <Section title="Where to get the file" hint="Calendars export from a computer.">
        <DetailRows rows={HOW_TO_EXPORT} />
      </Section>
    </Screen>
  );
}
