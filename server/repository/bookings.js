import { recordTable } from "./table.js";

export function bookingsRepository(db) {
  const selectOne = db.prepare("SELECT * FROM bookings WHERE planId = ?");
  const upsert = db.prepare(`
    INSERT INTO bookings VALUES (@planId, @inquiryId, @windowId, @date, @valueCents)
    ON CONFLICT (planId) DO UPDATE SET inquiryId = @inquiryId, date = @date, valueCents = @valueCents`);
  const updateValue = db.prepare("UPDATE bookings SET valueCents = ? WHERE planId = ?");
  const remove = db.prepare("DELETE FROM bookings WHERE planId = ?");

  return {
    ofPlan: (planId) => selectOne.get(planId),
    save: (booking) => upsert.run(booking),
    setValue: (planId, valueCents) => updateValue.run(valueCents, planId),
    remove: (planId) => remove.run(planId),
  };
}

export function proposalsRepository(db) {
  const table = recordTable(db, "proposals", { json: ["draft"], order: "version" });
  return { find: table.find, save: table.save, ofPlan: table.where("planId = ?") };
}
