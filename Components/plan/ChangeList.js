import { formatChange } from "@fornovia/domain/plans/planChanges.js";
import { Card, Column } from "../Layout.js";
import { Text } from "../Text.js";

export function ChangeList({ changes, children }) {
  return (
    <Card>
      <Column gap="xs">
        {changes.map((change) => (
          <Text key={change.label} kind="strong">
            {formatChange(change)}
          </Text>
        ))}
        {changes.length === 0 && <Text tone="muted">Nothing in the plan itself.</Text>}
      </Column>
      {children}
    </Card>
  );
}
