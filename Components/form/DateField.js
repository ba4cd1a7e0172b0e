import { formatDay } from "@fornovia/domain/format.js";
import { monthOf } from "@fornovia/domain/time/calendarDay.js";
import { useState } from "react";
import { useToday } from "../../hooks/useToday.js";
import { Button } from "../Button.js";
import { MonthGrid } from "../MonthGrid.js";
import { OpenerField } from "./OpenerField.js";

function DatePicker({ value, isFuture, onChoose }) {
  const today = useToday();
  const earliest = isFuture ? today : "";
  const [month, setMonth] = useState(monthOf(value && value >= earliest ? value : today));
  return (
    <MonthGrid
      month={month}
      onMonth={setMonth}
      chosen={value}
      onChoose={onChoose}
      earliest={earliest}
    />
  );
}

/** One that may be left empty has `blank`: what no date means, such as "Any day". */
export function DateField({ label, hint, error, value, onChange, isFuture, blank }) {
  function renderPicker(close) {
    function choose(date) {
      onChange(date);
      close();
    }
    return (
      <>
        <DatePicker value={value} isFuture={isFuture} onChoose={choose} />
        {blank && <Button kind="outline" label={blank} onPress={() => choose("")} />}
      </>
    );
  }

  return (
    <OpenerField
      label={label}
      hint={hint}
      error={error}
      text={value && formatDay(value)}
      placeholder={blank ?? "Choose a date"}
      icon="calendar-blank-outline"
      renderPicker={renderPicker}
    />
  );
}
