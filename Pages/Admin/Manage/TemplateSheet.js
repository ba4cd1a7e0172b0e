import { Column } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { Sheet } from "../../../Components/Sheet.js";
import { Text } from "../../../Components/Text.js";
import { useToday } from "../../../hooks/useToday.js";

/** `onChoose` gets a template's key, or nothing for a blank form. */
export function TemplateSheet({ editor: { noun, describe, templates }, onChoose, onClose }) {
  const today = useToday();

  function choose(key) {
    onClose();
    onChoose(key);
  }

  return (
    <Sheet title={`Add a ${noun}`} onClose={onClose}>
      <Text kind="small" tone="muted">
        Start from the nearest one. You can change all of it.
      </Text>
      <Column gap="sm">
        {Object.entries(templates(today)).map(([key, template]) => (
          <ListRow
            key={key}
            title={template.name}
            detail={describe(template)}
            onPress={() => choose(key)}
          />
        ))}
        <ListRow title="Something else" detail={`Start from a blank ${noun}.`} onPress={choose} />
      </Column>
    </Sheet>
  );
}
