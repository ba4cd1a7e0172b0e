import { describeTag } from "@fornovia/domain/catalog/diets.js";
import { Text } from "../Text.js";

export function DietaryTags({ tags }) {
  return (
    tags.length > 0 && (
      <Text kind="caption" tone="muted">
        {tags.map(describeTag).join(" · ")}
      </Text>
    )
  );
}
