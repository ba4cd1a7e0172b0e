import { linesFrom } from "./inboxLines.js";

export const IS_ON_TODAY = "kind = @task AND lastOn >= @today AND dueOn <= @today";

/** The deals that have one kind of task on a day. The rows are written with the inbox's. */
export function tasksRepository(db) {
  const selectCount = db.prepare(`SELECT count(*) FROM tasks WHERE ${IS_ON_TODAY}`).pluck();
  return {
    count: (values) => selectCount.get(values),
    mostUrgent: linesFrom(
      db,
      `inbox WHERE latestSequence IN (
        SELECT latestSequence FROM tasks WHERE ${IS_ON_TODAY}
        ORDER BY tasks.date NOT BETWEEN @today AND @soon, dueOn, latestSequence LIMIT @limit)`,
    ),
  };
}
