/** The columns of `inbox` that `lineFrom` reads. */
export const LINE = `
  item, inbox.latestSequence,
  EXISTS (SELECT 1 FROM mail WHERE dealId = inbox.dealId AND problem IS NOT NULL) AS hasMailProblem`;

export const lineFrom = ({ item, latestSequence, hasMailProblem }) => ({
  ...JSON.parse(item),
  latestSequence,
  hasMailProblem: Boolean(hasMailProblem),
});

/** Prepares a query for lines, and returns the function that runs it. */
export function linesFrom(db, source) {
  const statement = db.prepare(`SELECT ${LINE} FROM ${source}`);
  return (values) => statement.all(values).map(lineFrom);
}
