import { describeClash } from "@fornovia/domain/time/windows.js";
import { Notice } from "../../../Components/Notice.js";
import { FreeTimes, eventToCheck } from "../../../Components/plan/Availability.js";
import { useServices } from "../../../context/AppContext.js";
import { useRemote } from "../../../hooks/useRemote.js";

/** Whether the plan could be booked, with its set-up, pack-down, drive and ovens. */
export function CalendarCheck({ plan, onMove }) {
  const { adminApi } = useServices();
  const { data, error } = useRemote(adminApi.availabilityQuery(plan.from?.id, eventToCheck(plan)));

  if (error) {
    return (
      <Notice tone="muted" icon="cloud-off-outline" text="The calendar couldn't be checked." />
    );
  }
  if (!data) {
    return <Notice tone="muted" icon="calendar-blank-outline" text="Checking the calendar" />;
  }
  if (data.hasPassed) return <Notice tone="crust" text="That time has passed." />;
  if (data.available) return <Notice tone="basil" title="Available" />;
  return (
    <Notice
      tone="crust"
      title="Clashes with your calendar"
      text={data.clashes.map(describeClash).join("\n")}
    >
      <FreeTimes spans={data.alternatives} onMove={onMove} />
    </Notice>
  );
}
