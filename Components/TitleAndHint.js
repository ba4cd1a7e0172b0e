import { Column } from "./Layout.js";
import { Text } from "./Text.js";

/** The words of a row that has a control at its end. */
export function TitleAndHint({ title, hint, ...column }) {
  return (
    <Column gap="none" {...column}>
      <Text kind="strong">{title}</Text>
      {hint ? (
        <Text kind="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
