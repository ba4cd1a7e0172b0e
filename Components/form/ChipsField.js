import { Chips } from "../Chips.js";
import { Labelled } from "./Labelled.js";

export function ChipsField({ hint, error, ...chips }) {
  return (
    <Labelled label={chips.label} hint={hint} error={error}>
      <Chips {...chips} />
    </Labelled>
  );
}
