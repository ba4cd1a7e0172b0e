import { formatCount } from "@fornovia/domain/format.js";
import { describeWindow } from "@fornovia/domain/time/windows.js";
import { memo } from "react";
import { ChoiceCard } from "../../../Components/ChoiceCard.js";
import { Text } from "../../../Components/Text.js";

export const changesSomething = ({ adds, releases }) => adds + releases > 0;

function describeTimes({ start, end, adds }) {
  const more = adds > 1 ? `, and ${formatCount(adds - 1, "more time")}` : "";
  return start && describeWindow({ start, end }) + more;
}

function remarksOn({ adds, releases, overlapsWith }) {
  const freed = formatCount(releases, "reserved time");
  return [
    releases > 0 && `${adds > 0 ? "Moved" : "Cancelled"} since your last import. Frees ${freed}.`,
    overlapsWith && `May be here already, as ${overlapsWith}.`,
  ].filter(Boolean);
}

/** One event of a calendar file, as the server's preview describes it. */
export const ImportedEvent = memo(function ImportedEvent({ event, isOn, onChoose }) {
  const isHere = !changesSomething(event) && !event.problem;
  return (
    <ChoiceCard
      role="checkbox"
      title={event.title}
      detail={describeTimes(event)}
      problem={event.problem && `Can't be imported: it ${event.problem}.`}
      isOn={isOn}
      disabled={!changesSomething(event)}
      onPress={() => onChoose([event], !isOn)}
    >
      {isHere && (
        <Text kind="label" tone="basil">
          Already in your calendar
        </Text>
      )}
      {remarksOn(event).map((remark) => (
        <Text key={remark} kind="label" tone="crust">
          {remark}
        </Text>
      ))}
    </ChoiceCard>
  );
});
