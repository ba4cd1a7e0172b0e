import { recordTable } from "./table.js";

export function bookingsRepository(db) {
  const selectOne = db.prepare("SELECT * FROM bookings WHERE dealId = ?");
  const upsert = db.prepare(`
    INSERT INTO bookings VALUES (@dealId, @inquiryId, @windowId, @date, @valueCents)
    ON CONFLICT (dealId) DO UPDATE SET inquiryId = @inquiryId, date = @date, valueCents = @valueCents`);
  const updateValue = db.prepare("UPDATE bookings SET valueCents = ? WHERE dealId = ?");
  const remove = db.prepare("DELETE FROM bookings WHERE dealId = ?");

  return {
    ofDeal: (dealId) => selectOne.get(dealId),
    save: (booking) => upsert.run(booking),
    setValue: (dealId, valueCents) => updateValue.run(valueCents, dealId),
    remove: (dealId) => remove.run(dealId),
  };
}

export function proposalsRepository(db) {
  const table = recordTable(db, "proposals", { json: ["draft"], order: "version" });
  return { find: table.find, save: table.save, ofDeal: table.where("dealId = ?") };
}
