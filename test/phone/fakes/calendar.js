// CalendarModule.swift, CalendarRecords.swift and CreateEventContract.kt.
import { Platform } from "react-native";
import { installModule, nativeError, phone, prompt } from "./phone.js";

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

const isGranted = () => phone.permissions.calendar === "granted";

installModule("ExpoCalendar", {
  async requestCalendarPermissionsAsync() {
    prompt("calendar");
    return { status: phone.permissions.calendar, granted: isGranted() };
  },

  async createEventInCalendarAsync(event) {
    const hasGaps = Object.values(event).some((value) => [null, undefined].includes(value));
    if (hasGaps || ![event.startDate, event.endDate].every((date) => INSTANT.test(date))) {
      throw nativeError("ERR_ARGUMENT_CAST", "Cannot convert the event");
    }
    if (Platform.OS === "ios" && parseInt(phone.systemVersion) < 17 && !isGranted()) {
      throw nativeError("ERR_MISSION_PERMISSIONS", "CALENDAR permission is required");
    }
    if (!phone.hasCalendarApp) {
      throw nativeError(
        "ERR_UNEXPECTED",
        "Call to function 'ExpoCalendar.createEventInCalendarAsync' has been rejected.\n" +
          "→ Caused by: android.content.ActivityNotFoundException: No Activity found",
      );
    }
    phone.eventEditor = event;
    return { action: "done", id: null };
  },
});
