import { DEFAULT_SETTINGS } from "@fornovia/domain/catalog/settings.js";

export function settingsRepository(db) {
  const selectAll = db.prepare("SELECT json_group_object(name, json(value)) FROM settings").pluck();
  const upsert = db.prepare("INSERT OR REPLACE INTO settings VALUES (?, ?)");
  const saved = () => JSON.parse(selectAll.get());

  return {
    saved,
    read: () => ({ ...DEFAULT_SETTINGS, ...saved() }),
    update(changes) {
      for (const [name, value] of Object.entries(changes)) upsert.run(name, JSON.stringify(value));
    },
  };
}

export function taxRatesRepository(db) {
  const selectAll = db.prepare("SELECT * FROM taxRates ORDER BY zip");
  const selectOne = db.prepare("SELECT * FROM taxRates WHERE zip = ?");
  const selectAny = db.prepare("SELECT 1 FROM taxRates LIMIT 1");
  const removeAll = db.prepare("DELETE FROM taxRates");
  const insert = db.prepare("INSERT INTO taxRates VALUES (@zip, @rate, @jurisdiction)");

  return {
    list: () => selectAll.all(),
    find: (zip) => selectOne.get(zip),
    hasAny: () => Boolean(selectAny.get()),
    replace(rates) {
      removeAll.run();
      for (const rate of rates) insert.run(rate);
    },
  };
}
