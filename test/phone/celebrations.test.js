import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { fill, happens, launch, quit, sees, tap, testOn } from "./driver.js";
import { forceStop, tapNotification } from "./fakes/notifications.js";
import { phone } from "./fakes/phone.js";
import { leaveAndReturn } from "./fakes/system.js";

async function select(label, option) {
  const isWheel = Platform.OS === "ios";
  if (isWheel) await tap(new RegExp(`^${label}:`));
  const picker = await screen.findByLabelText(label);
  const at = picker.props.items.findIndex((item) => item.label === option);
  await act(async () =>
    fireEvent(picker, isWheel ? "change" : "select", {
      nativeEvent: { newIndex: at, position: at },
    }),
  );
  if (isWheel) await tap("Done");
}

async function addPiDay(leadTime) {
  await launch();
  await tap("More", "My Celebrations", "Add a date");
  await fill("What are you celebrating?", "Pi Day");
  await select("Month", "March");
  await fill("Day", "14");
  await fill("Year", "2099");
  await select("Remind me", leadTime);
  await tap("Save");
}

const remindsOn = (day) =>
  waitFor(() =>
    expect([...phone.alarms.values()].map(({ date }) => date)).toEqual(
      day ? [2099, 2100, 2101].map((year) => new Date(year, 2, day, 9)) : [],
    ),
  );
const theSwitch = () => screen.getByRole("switch", { name: /^Reminders/ });

async function changeInSettings(notifications) {
  phone.permissions.notifications = notifications;
  await happens(leaveAndReturn);
}

test("a denial offers the settings, and reminders follow what is chosen there", async () => {
  phone.answerToPrompts = "denied";
  await addPiDay("7 days before");
  await sees(/^Saved, but reminders stay off/);
  await tap("Open settings");
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(theSwitch()).not.toBeChecked();

  await changeInSettings("granted");
  await remindsOn(7);
  expect(theSwitch()).toBeChecked();

  await changeInSettings("denied");
  await sees(/^Notifications are turned off/);
  await sees("Reminders are off");
  expect(theSwitch()).not.toBeChecked();
});

test("reminders survive a force-stop, and a tap on one opens its date", async () => {
  await addPiDay("7 days before");
  await remindsOn(7);
  quit();
  forceStop();
  await launch();
  await remindsOn(7);
  await happens(() => tapNotification([...phone.alarms.keys()][0]));
  await sees("Your reminder");
});

test("changing a lead time leaves reminders off once they were turned off", async () => {
  await addPiDay("7 days before");
  await remindsOn(7);
  await tap("Reminders", "Edit Pi Day");
  await select("Remind me", "1 day before");
  await tap("Save");
  await sees("Reminders are off");
  await remindsOn(null);
  await tap("Reminders");
  await remindsOn(13);
});

test("a date opens in the system's event editor, with no permission asked", async () => {
  await addPiDay("1 day before");
  await tap("Add to calendar");
  const noon = new Date(2099, 2, 14, 12).toISOString();
  expect(phone.eventEditor).toEqual({
    title: "Pi Day",
    allDay: true,
    startDate: noon,
    endDate: noon,
    recurrenceRule: { frequency: "yearly" },
    alarms: [{ relativeOffset: -15 * 60 }],
  });
  expect(phone.permissions.calendar).toBe("undetermined");
});

testOn("ios", "iOS 16 asks for the calendar, and a denial offers the settings", async () => {
  Object.assign(phone, { systemVersion: "16.7", answerToPrompts: "denied" });
  await addPiDay("No reminder");
  await tap("Add to calendar", "Open settings");
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  phone.permissions.calendar = "granted";
  await tap("Add to calendar");
  expect(phone.eventEditor.title).toBe("Pi Day");
});

testOn("android", "a phone with no calendar app says so", async () => {
  phone.hasCalendarApp = false;
  await addPiDay("No reminder");
  await tap("Add to calendar");
  await sees("This device has no calendar app to add it to.");
});
