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
