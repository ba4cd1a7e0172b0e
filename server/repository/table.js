function convert(record, columns, convertValue) {
  for (const column of columns) {
    if (record[column] !== null && record[column] !== undefined) {
      record[column] = convertValue(record[column]);
    }
  }
  return record;
}

/** Converts between rows and records, for a table with JSON and flag columns. */
export const rowCodec = ({ json = [], flags = [] }) => ({
  toRow: (record) =>
    convert(
      convert({ ...record }, json, (value) => JSON.stringify(value)),
      flags,
      Number,
    ),
  fromRow: (row) =>
    row &&
    convert(
      convert(row, json, (text) => JSON.parse(text)),
      flags,
      Boolean,
    ),
});

/** The statements that every table keyed by `id` needs. `select` may join in more columns, for `finish` to use. */
export function recordTable(
  db,
  name,
  {
    select = `SELECT * FROM ${name}`,
    order = "rowid",
    finish = (record) => record,
    ...columnKinds
  },
) {
  const { toRow, fromRow } = rowCodec(columnKinds);
  const columns = db.pragma(`table_info(${name})`).map((column) => column.name);
  const nulls = Object.fromEntries(columns.map((column) => [column, null]));
  const upsert = db.prepare(`
    INSERT INTO ${name} VALUES (${columns.map((column) => `@${column}`)})
    ON CONFLICT (id) DO UPDATE SET ${columns.slice(1).map((column) => `"${column}" = @${column}`)}`);
  const remove = db.prepare(`DELETE FROM ${name} WHERE id = ?`);

  /** Prepares a query, and returns the function that runs it. */
  function where(condition) {
    const statement = db.prepare(`${select} WHERE ${condition} ORDER BY ${order}`);
    return (...values) =>
      statement
        .all(...values)
        .map(fromRow)
        .map(finish);
  }
  const withId = where(`${name}.id = ?`);

  return {
    where,
    list: where("true"),
    find: (id) => withId(id)[0],
    save: (record) => upsert.run({ ...nulls, ...toRow(record) }),
    remove: (id) => remove.run(id),
  };
}
