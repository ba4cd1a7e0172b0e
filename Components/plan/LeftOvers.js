import { Button } from "../Button.js";
import { Notice } from "../Notice.js";

/** Chosen things that a plan can no longer have, by their `names`, after the `reason`. */
export function LeftOvers({ reason, names, onRemove }) {
  if (names.length === 0) return null;
  return (
    <Notice tone="crust" text={`${reason}: ${names.join(", ")}.`}>
      <Button
        kind="outline"
        label={names.length === 1 ? "Remove it" : "Remove them"}
        onPress={onRemove}
      />
    </Notice>
  );
}
