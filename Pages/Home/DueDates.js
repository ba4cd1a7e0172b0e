import { dueDates } from "@fornovia/domain/celebrations/reminders.js";
import { Grid, Section } from "../../Components/Layout.js";
import { useCelebrations } from "../../hooks/useCelebrations.js";
import { DateCard } from "../Celebrations/DateCard.js";

const MOST_SHOWN = 3;

export function DueDates() {
  const { dates, today } = useCelebrations();
  const due = dueDates(dates, today).slice(0, MOST_SHOWN);
  if (due.length === 0) return null;
  return (
    <Section title="Coming up">
      <Grid least={300}>
        {due.map((date) => (
          <DateCard key={date.id} date={date} today={today} />
        ))}
      </Grid>
    </Section>
  );
}
