// A rule's kind, and the one figure that the kind needs.
import { useWatch } from "react-hook-form";
import { Chips } from "../../../Components/Chips.js";
import { ChipsField } from "../../../Components/form/ChipsField.js";
import { PercentField } from "../../../Components/form/PercentField.js";
import { TextField } from "../../../Components/form/TextField.js";

const KIND_HINTS = {
  minimum: "Tops up the package, extra hours and add-ons. Of several, the highest counts.",
  fee: "A fixed amount, once for the event.",
  percent: "Taken on everything but travel, tax and other percentages.",
};
const SIGNS = { "": "Add it", "-": "Take it off" };

const useKind = ({ control }) => useWatch({ control, name: "kind" });

export function KindField({ form, onChange, ...chips }) {
  // What is typed in a hidden field could stop the save unseen.
  function choose(kind) {
    form.setValue(kind === "percent" ? "amountCents" : "rate", "");
    onChange(kind);
  }
  return <ChipsField {...chips} hint={KIND_HINTS[chips.value]} onChange={choose} />;
}

export function AmountField({ form, ...field }) {
  return useKind(form) !== "percent" && <TextField inputMode="decimal" prefix="$" {...field} />;
}

/** A phone's number pad has no minus, so the sign is a choice. */
export function RateField({ form, value, onChange, ...field }) {
  const sign = value.startsWith("-") ? "-" : "";
  const size = value.slice(sign.length);
  return (
    useKind(form) === "percent" && (
      <>
        <PercentField
          {...field}
          value={size}
          onChange={(typed) => onChange(typed.startsWith("-") ? typed : sign + typed)}
        />
        <Chips
          label="Charge or discount"
          options={SIGNS}
          value={sign}
          onChange={(chosen) => onChange(chosen + size)}
        />
      </>
    )
  );
}
