import { isSameDate, isSamePreference } from "@fornovia/domain/celebrations/celebrations.js";
import { refuseField } from "../utils/refusal.js";

export function createCelebrationsStore({ device, notifier }, saved) {
  /** Adds a record, or replaces the one with its id, unless that would double another. */
  const saver = (kind, isSame, field) => (fields) => {
    const record = { id: device.newId(), ...fields };
    if (
      Object.values(saved.getState()[kind]).some(
        (other) => other.id !== record.id && isSame(other, record),
      )
    ) {
      throw refuseField(field, "You have already saved that.");
    }
    saved.put(kind, record.id, record);
    return record;
  };

  return {
    savePreference: saver("preferences", isSamePreference, "text"),
    removePreference: (id) => saved.drop("preferences", id),
    saveDate: saver("dates", isSameDate, "label"),
    removeDate: (id) => saved.drop("dates", id),

    /** Resolves to whether reminders are now on. They stay off without the device's permission. */
    async setReminders(wanted) {
      const isOn = wanted && (await notifier.requestPermission());
      saved.put("options", "reminders", isOn);
      return isOn;
    },
  };
}
