const IN_USE = "(SELECT inUse FROM taxEditions)";

export function taxRatesRepository(db) {
  const select = `SELECT zip, rate, jurisdiction FROM taxRates WHERE edition = ${IN_USE}`;
  const selectOne = db.prepare(`${select} AND zip = ?`);
  const selectAny = db.prepare(`${select} LIMIT 1`);
  const selectMatching = db.prepare(`
    ${select} AND zip > @after AND (instr(zip, @text) = 1 OR instr(lower(jurisdiction), lower(@text)))
    ORDER BY zip LIMIT @limit`);
  const selectCount = db.prepare(`SELECT count(*) FROM taxRates WHERE edition = ${IN_USE}`).pluck();
  const upsert = db.prepare(
    `INSERT OR REPLACE INTO taxRates VALUES (${IN_USE}, @zip, @rate, @jurisdiction)`,
  );
  const removeOne = db.prepare(`DELETE FROM taxRates WHERE edition = ${IN_USE} AND zip = ?`);

  const takeEdition = db.prepare("UPDATE taxEditions SET latest = latest + 1 RETURNING latest");
  const insert = db.prepare("INSERT INTO taxRates VALUES (?, @zip, @rate, @jurisdiction)");
  // Of two tables that are written at once, the one begun later wins.
  const setInUse = db.prepare("UPDATE taxEditions SET inUse = max(inUse, ?)");
  const removeOutdated = db.prepare(`DELETE FROM taxRates WHERE edition < ${IN_USE} LIMIT ?`);

  return {
    find: (zip) => selectOne.get(zip),
    hasAny: () => Boolean(selectAny.get()),
    count: () => selectCount.get(),
    search: (filter) => selectMatching.all(filter),
    save: (row) => upsert.run(row),
    remove: (zip) => removeOne.run(zip),

    /** A table to take this one's place, once its rates have been added. */
    newEdition() {
      const [{ latest }] = takeEdition.all();
      return {
        add: (rates) => rates.forEach((row) => insert.run(latest, row)),
        putInUse: () => setInUse.run(latest),
      };
    },
    removeOutdated: (limit) => removeOutdated.run(limit).changes,
  };
}
