import {
  importantDateSchema,
  isSameDate,
  isSamePreference,
  preferenceSchema,
} from "@fornovia/domain/celebrations/celebrations.js";
import { createStore } from "zustand/vanilla";
import { applyEdit } from "../utils/applyEdit.js";
import { refuseField } from "../utils/refusal.js";

export function createCelebrationsStore({ crashReports, device, notifier }, saved) {
  // Whether the device lets the app notify. The person can change that at any time, in its settings.
  const permission = createStore(() => ({ isGranted: false }));

  /** Adds a record, or changes the one with its id, unless that would double another. */
  const saver =
    (kind, schema, isSame, field) =>
    (fields, { edit } = {}) => {
      const current = edit && saved.getState()[kind][fields.id];
      const record = current ? applyEdit(edit, current, schema) : { id: device.newId(), ...fields };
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
    savePreference: saver("preferences", preferenceSchema, isSamePreference, "text"),
    removePreference: (id) => saved.drop("preferences", id),
    saveDate: saver("dates", importantDateSchema, isSameDate, "label"),
    removeDate: (id) => saved.drop("dates", id),

    permission,
    async checkPermission() {
      if (!notifier.canSchedule) return;
      await notifier
        .hasPermission()
        .then((isGranted) => permission.setState({ isGranted }), crashReports.report);
    },

    /** Resolves to whether reminders are now on. Wanted ones wait for the device's permission. */
    async setReminders(wanted) {
      if (wanted) permission.setState({ isGranted: await notifier.requestPermission() });
      saved.put("options", "reminders", wanted);
      return wanted && permission.getState().isGranted;
    },
    hasTurnedRemindersOff: () => saved.getState().options.reminders === false,
  };
}
