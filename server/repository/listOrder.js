/** Sorts a table as the caterer did. Records that were added since come last. */
export const givenOrder = (name) =>
  `(SELECT position FROM listOrder WHERE list = '${name}' AND recordId = ${name}.id) NULLS LAST`;

/** Returns the function that keeps a table's records in the order that it gets them. */
export function orderKeeper(db, name) {
  const clear = db.prepare("DELETE FROM listOrder WHERE list = ?");
  const insert = db.prepare("INSERT INTO listOrder VALUES (?, ?, ?)");
  return db.transaction((records) => {
    clear.run(name);
    records.forEach(({ id }, position) => insert.run(name, id, position));
  });
}
