/** Only these fields of a record. */
export const pick = (record, names) =>
  Object.fromEntries(names.map((name) => [name, record[name]]));
