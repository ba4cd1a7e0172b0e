import { importantDateSchema } from "@fornovia/domain/celebrations/celebrations.js";
import { LEAD_DAYS, describeLead } from "@fornovia/domain/celebrations/reminders.js";
import { MONTH_NAMES } from "@fornovia/domain/format.js";
import { FormSheet } from "../../Components/form/FormSheet.js";
import { useServices, useStores } from "../../context/AppContext.js";
import { useDenialToast } from "../../hooks/useDenialToast.js";

const FIELDS = [
  { name: "label", label: "What are you celebrating?", placeholder: "Nonna's birthday" },
  {
    name: "month",
    label: "Month",
    kind: "select",
    options: [["", "Choose a month"], ...MONTH_NAMES.map((name, at) => [at + 1, name])],
  },
  { name: "day", label: "Day", kind: "integer" },
  {
    name: "year",
    label: "Year",
    kind: "integer",
    hint: "Optional for a date that comes every year.",
  },
  { name: "annual", label: "Every year", kind: "toggle" },
  {
    name: "reminderDaysBefore",
    label: "Remind me",
    kind: "select",
    options: [["", "No reminder"], ...LEAD_DAYS.map((days) => [days, describeLead(days)])],
  },
];

export function DateSheet({ date, onSaved, onClose }) {
  const { notifier } = useServices();
  const { celebrations } = useStores();
  const showDenial = useDenialToast();

  async function save(values, attempt) {
    const saved = celebrations.saveDate(date ? { ...values, id: date.id } : values, attempt);
    // Choosing a lead time is asking to be reminded, unless the person has said no to all reminders.
    const asksForReminders =
      notifier.canSchedule &&
      ![null, date?.reminderDaysBefore].includes(values.reminderDaysBefore) &&
      !celebrations.hasTurnedRemindersOff();
    return { saved, isDenied: asksForReminders && !(await celebrations.setReminders(true)) };
  }

  function finish({ saved, isDenied }) {
    onSaved?.(saved);
    if (isDenied) showDenial("Saved, but reminders stay off until you allow notifications.");
  }

  return (
    <FormSheet
      title={date ? "Edit date" : "Add a date"}
      fields={FIELDS}
      initial={date ?? { annual: true }}
      schema={importantDateSchema}
      save={save}
      removal={
        date && {
          question: {
            title: "Delete this date?",
            text: `${date.label} and its reminder are removed.`,
          },
          remove: () => celebrations.removeDate(date.id),
        }
      }
      onSaved={finish}
      onClose={onClose}
    />
  );
}
