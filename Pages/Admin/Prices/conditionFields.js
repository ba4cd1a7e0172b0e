// A rule's conditions. Each can be left empty, and then always holds.
import { formatTime } from "@fornovia/domain/format.js";
import { useWatch } from "react-hook-form";
import { Text } from "../../../Components/Text.js";
import { ChipsField } from "../../../Components/form/ChipsField.js";
import { DateField } from "../../../Components/form/DateField.js";
import { TimeField } from "../../../Components/form/TimeField.js";
import { useRecords } from "../Manage/useRecords.js";

const ANY_TIME = "Any time";

export function WeekdaysField({ value, onChange, ...chips }) {
  return (
    <ChipsField
      {...chips}
      role="checkbox"
      value={value.map(String)}
      onChange={(chosen) => onChange(chosen.map(Number))}
    />
  );
}

export function DayField(field) {
  return <DateField {...field} blank="Any day" />;
}

/** A span of one day stays one day when it is moved. */
export function FirstDayField({ form, onChange, ...field }) {
  const to = useWatch({ control: form.control, name: "to" });
  function move(day) {
    if (to && to === field.value) form.setValue("to", day, { shouldDirty: true });
    onChange(day);
  }
  return <DayField {...field} onChange={move} />;
}

export function StartField(field) {
  return <TimeField {...field} blank={ANY_TIME} />;
}

export function StartValue({ value }) {
  return <Text kind="strong">{value ? formatTime(value) : ANY_TIME}</Text>;
}

/** Every package's name by its id, with any among `ids` that no longer exists. */
function usePackageNames(ids) {
  const packages = useRecords("packages").data;
  const names = Object.fromEntries((packages ?? []).map(({ id, name }) => [id, name]));
  for (const id of ids) names[id] ??= packages ? "A deleted package" : "A package";
  return names;
}

export function PackagesField(chips) {
  return <ChipsField {...chips} role="checkbox" options={usePackageNames(chips.value)} />;
}

export function PackagesValue({ value }) {
  const names = usePackageNames(value);
  return <Text kind="strong">{value.map((id) => names[id]).join(", ") || "Any package"}</Text>;
}
