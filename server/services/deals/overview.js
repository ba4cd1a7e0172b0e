import { TASK_KINDS, byUrgency, soonUntil, tasksOn } from "@fornovia/domain/deals/tasks.js";
import { addMonths, monthOf } from "@fornovia/domain/time/calendarDay.js";

// Each kind has its own room, so that a flood of one hides none of the others.
const ROWS_OF_A_KIND = 8;
const SHORT_LIST = 5;
const CHART_MONTHS = 12;
const CHART_MONTHS_BACK = 5;

const isListed = (kind) => kind !== "old";

/** One of the `items` for each deal that needs the caterer, and how many `more` have each task. */
export function todayOf(repo, today) {
  const kinds = Object.keys(TASK_KINDS);
  const found = kinds
    .filter(isListed)
    .flatMap((task) =>
      repo.tasks.mostUrgent({ task, today, soon: soonUntil(today), limit: ROWS_OF_A_KIND }),
    );
  const items = [...new Map(found.map((line) => [line.id, line])).values()]
    .map((line) => ({
      ...line,
      tasks: tasksOn(line.tasks, today).filter(({ kind }) => isListed(kind)),
    }))
    .sort(byUrgency(today));
  const listed = items.flatMap(({ tasks }) => tasks);
  const more = kinds.map((task) => [
    task,
    repo.tasks.count({ task, today }) - listed.filter(({ kind }) => kind === task).length,
  ]);
  return { items, more: Object.fromEntries(more.filter(([, count]) => count > 0)) };
}

function chartOf(repo, today) {
  const months = Array.from({ length: CHART_MONTHS }, (_month, at) =>
    addMonths(monthOf(today), at - CHART_MONTHS_BACK),
  );
  const arrived = repo.inbox.dealsByMonth();
  const booked = repo.inbox.bookedCentsByMonth(months[0], months.at(-1));
  return months.map((month) => ({
    month,
    inquiries: arrived[month] ?? 0,
    bookedCents: booked[month] ?? 0,
  }));
}

const longestWaiting = (repo) =>
  ["new", "reviewing"]
    .flatMap(
      (status) => repo.inbox.page({ status, words: [], sort: "oldest", limit: SHORT_LIST }).items,
    )
    .sort((one, other) => one.latestSequence - other.latestSequence)
    .slice(0, SHORT_LIST);

/** All that Admin's first screen shows on a day. */
export const overviewOf = ({ repo, backups, inbox, settings }, today) => ({
  today: todayOf(repo, today),
  checklist: settings.checklist(),
  ...inbox.counts(),
  waiting: longestWaiting(repo),
  upcoming: repo.inbox.upcoming({ today, limit: SHORT_LIST }),
  months: chartOf(repo, today),
  mailProblems: repo.mail.inTrouble(),
  backups: backups.status(),
});
