import { plannedReminders } from "@fornovia/domain/celebrations/reminders.js";
import { oneAtATime } from "../utils/oneAtATime.js";

const fingerprint = ({ id, date, text }) => `${id} ${date.getTime()} ${text}`;

function missingFrom(others, reminders) {
  const present = new Set(others.map(fingerprint));
  return reminders.filter((reminder) => !present.has(fingerprint(reminder)));
}

export function createReminders(notifier) {
  let wantedDates = [];
  // A force-stop cancels Android's alarms but leaves them listed, so each launch sets them all again.
  let trustsList = false;

  const apply = oneAtATime(async () => {
    const scheduled = await notifier.list();
    const planned = plannedReminders(wantedDates, new Date());
    for (const { id } of missingFrom(planned, scheduled)) await notifier.cancel(id);
    for (const { id, date, text } of missingFrom(trustsList ? scheduled : [], planned)) {
      await notifier.schedule(id, date, text);
    }
    trustsList = true;
  });

  return {
    /** Makes the device's schedule match these dates, with none doubled or left behind. */
    async reconcile(dates) {
      wantedDates = dates;
      if (notifier.canSchedule) await apply();
    },
  };
}
