import { formatDay, formatTime } from "@fornovia/domain/format.js";
import { isZip, tidyZip } from "@fornovia/domain/people/address.js";
import { eventTimesOf, wallSpan } from "@fornovia/domain/time/eventTime.js";
import { memo } from "react";
import { useServices } from "../../context/AppContext.js";
import { useRemote } from "../../hooks/useRemote.js";
import { Button } from "../Button.js";
import { Notice } from "../Notice.js";

/** What the calendar is told about a plan. */
export function eventToCheck(plan) {
  const zip = plan.venuePending ? "" : tidyZip(plan.address.zip);
  return { ...wallSpan(plan), ...(isZip(zip) && { zip }), setup: plan.setup };
}

export function FreeTimes({ spans, onMove }) {
  return spans
    .map(eventTimesOf)
    .map((times) => (
      <Button
        key={times.date + times.startTime}
        kind="outline"
        label={`${formatDay(times.date)}, ${formatTime(times.startTime)}`}
        onPress={() => void onMove(times)}
      />
    ));
}

/** Whether the plan's time is free. When it isn't, `onMove` gets the free time that is chosen. */
export const Availability = memo(function Availability({ plan, onMove }) {
  const { guestApi } = useServices();
  // With its key, a sent plan's own booking doesn't count. A draft's key stays on the device.
  const { data, error, refresh } = useRemote(
    guestApi.availabilityQuery(eventToCheck(plan), plan.base ? plan.planKey : undefined),
  );

  if (error) {
    return (
      <Notice
        tone="muted"
        icon="cloud-off-outline"
        title={error.status ? "The calendar couldn't be checked" : "Unknown offline"}
        text={`${error.status ? error.message : "We can't check the calendar right now."} You can still ask for this time.`}
      >
        <Button kind="outline" label="Try again" onPress={refresh} />
      </Notice>
    );
  }
  if (!data) {
    return (
      <Notice
        tone="muted"
        icon="calendar-blank-outline"
        title="Checking the calendar"
        text="This doesn't reserve the date."
      />
    );
  }
  if (data.hasPassed) return <Notice tone="crust" text="That time has passed." />;
  if (data.available) {
    return <Notice tone="basil" title="Available" text="This doesn't reserve the date." />;
  }

  return (
    <Notice
      tone="crust"
      title="Overlaps reserved time"
      text={`You can still ask for it${data.alternatives.length > 0 ? ", or take a free time:" : "."}`}
    >
      <FreeTimes spans={data.alternatives} onMove={onMove} />
    </Notice>
  );
});
