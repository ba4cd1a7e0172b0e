import { describeValue } from "../../utils/fieldValues.js";
import { Button } from "../Button.js";
import { Column } from "../Layout.js";
import { Notice } from "../Notice.js";
import { Text } from "../Text.js";

/**
 * What someone else has saved in a field, under what was typed there. A field whose value doesn't
 * read as text shows it with its own `Value`.
 */
export function Conflict({ form, field, typed }) {
  const { name, kind, Value } = field;
  const saved = form.conflicts[name];
  const choice = (label, onPress) => <Button kind="outline" label={label} onPress={onPress} />;
  const detail = (
    <Column gap="none">
      <Text kind="small">Yours is above. Saved now:</Text>
      {Value ? (
        <Value value={saved} />
      ) : (
        <Text kind="strong" selectable>
          {describeValue(field, saved)}
        </Text>
      )}
    </Column>
  );

  return (
    <Notice tone="crust" title="Changed since you opened this" detail={detail}>
      {choice("Keep mine", () => form.settle(name, typed))}
      {choice("Use the saved one", () => form.settle(name))}
      {kind === "paragraphs" &&
        choice("Keep both", () => form.settle(name, bothTexts(saved, typed)))}
    </Notice>
  );
}

/** The saved text, then the typed one from the first line where it differs. */
function bothTexts(saved, typed) {
  const [savedLines, typedLines] = [saved, typed].map((text) => text.split("\n"));
  const parting = typedLines.findIndex((line, at) => line !== savedLines[at]);
  return [saved, ...(parting < 0 ? [] : typedLines.slice(parting))].join("\n");
}
