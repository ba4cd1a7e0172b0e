import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Sentry from "@sentry/react-native";
import { setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { addNetworkStateListener } from "expo-network";
import * as Notifications from "expo-notifications";
import * as SecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { AppState, Linking, Platform, Share } from "react-native";
import { updateApplicationContext, watchEvents } from "react-native-watch-connectivity";
import { createAdapters } from "../../adapters/index.js";

// Automatic mocks are made from each library's real exports, so a call it lacks fails here.
jest.mock("expo-clipboard");
jest.mock("expo-document-picker");
jest.mock("expo-image-picker");
jest.mock("expo-notifications");
jest.mock("expo-notifications/build/NotificationChannelManager", () => ({}));
jest.mock("expo-notifications/build/NotificationChannelGroupManager", () => ({}));
jest.mock("expo-secure-store");
jest.mock("expo-sharing");
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
// These three can't be loaded without their native side.
jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: jest.fn(),
  Directory: jest.fn(),
  Paths: { cache: "cache" },
}));
jest.mock("react-native-watch-connectivity", () => ({
  updateApplicationContext: jest.fn(),
  watchEvents: { addListener: jest.fn() },
}));

const isAndroid = Platform.OS === "android";
const DSN = "http://key@127.0.0.1/1";
let adapters;

beforeEach(() => {
  jest.clearAllMocks();
  adapters = createAdapters({ sentryDsn: DSN });
});

test("Android gets its channel before the permission prompt", async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      isAndroid ? [["reminders", { name: "Planning reminders", importance: 5 }]] : [],
    );
    return { granted: false };
  });
  expect(await adapters.notifier.requestPermission()).toBe(false);
});

test("a reminder is scheduled for a date, listed and cancelled by its id", async () => {
  const { notifier } = adapters;
  const date = new Date(2031, 2, 7, 9);
  const request = {
    identifier: "pi",
    content: { title: "Time to plan", body: "Soon", data: { at: +date } },
    trigger: { type: "date", date, channelId: "reminders" },
  };
  await notifier.schedule("pi", date, "Soon");
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([[request]]);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expect(await notifier.list()).toEqual([{ id: "pi", date, text: "Soon" }]);
  await notifier.cancel("pi");
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([["pi"]]);
});

test("both the tap that launched the app and later taps are heard", () => {
  const tapOn = (identifier) => ({ notification: { request: { identifier } } });
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn("first"));
  adapters.notifier.onOpen(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn("second"));
  expect(listener.mock.calls).toEqual([["first"], ["second"]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});

test("the session lives in the secure store, and one left from an earlier install is cleared", async () => {
  const { sessionVault } = adapters;
  SecureStore.getItemAsync.mockResolvedValue("secret");
  expect(await sessionVault.read()).toBeNull();
  expect(SecureStore.deleteItemAsync.mock.calls).toEqual([["fornovia.session"]]);
  await sessionVault.write("secret");
  expect(SecureStore.setItemAsync.mock.calls).toStrictEqual([
    [
      "fornovia.session",
      "secret",
      { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY },
    ],
  ]);
  expect(await sessionVault.read()).toBe("secret");
  expect(AsyncStorage.setItem.mock.calls).toEqual([["fornovia.signedInHere", "yes"]]);
});

test("storage keeps text by key", async () => {
  const { storage } = adapters;
  await storage.write("key", "text");
  expect([await storage.keys(), await storage.read("key")]).toEqual([
    expect.arrayContaining(["key"]),
    "text",
  ]);
  await storage.remove("key");
  expect(await storage.read("key")).toBeNull();
});

test("a file of any type is picked, and its size is known before it is read", async () => {
  const bytes = jest.fn(async () => "content");
  File.mockImplementation(() => ({ size: 9, name: "copy.jpg", bytes }));
  getDocumentAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValue({ canceled: false, assets: [{ uri: "file:///a", name: "a.ics" }] });
  expect(await adapters.files.pick()).toBeNull();
  const picked = await adapters.files.pick([".ics"]);
  expect([getDocumentAsync.mock.lastCall, File.mock.lastCall]).toEqual([
    [{ type: "*/*", copyToCacheDirectory: true }],
    ["file:///a"],
  ]);
  expect([picked.size, bytes.mock.calls.length, await picked.readBytes()]).toEqual([
    9,
    0,
    "content",
  ]);

  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///b", mimeType: "image/jpeg" }],
  });
  expect((await adapters.files.pickPhoto()).formPart).toEqual({
    uri: "file:///b",
    name: "copy.jpg",
    type: "image/jpeg",
  });
  expect(launchImageLibraryAsync.mock.calls).toEqual([
    [{ mediaTypes: ["images"], quality: 0.9, preferredAssetRepresentationMode: "compatible" }],
  ]);
});

test("a shared file goes through the cache, which signing out clears", async () => {
  const entry = {
    uri: "file:///c",
    exists: true,
    create: jest.fn(),
    write: jest.fn(),
    delete: jest.fn(),
  };
  [File, Directory].forEach((kind) => kind.mockImplementation(() => entry));
  await adapters.files.share({ name: "../Ours.pdf", type: "application/pdf", content: "bytes" });
  expect([File, entry.create, entry.write, shareAsync].map(({ mock }) => mock.lastCall)).toEqual([
    ["cache", "Shared", ".. Ours.pdf"],
    [{ intermediates: true, overwrite: true }],
    ["bytes"],
    ["file:///c", { mimeType: "application/pdf" }],
  ]);
  adapters.files.clearCopies();
  expect(Directory.mock.calls.map(([, name]) => name)).toEqual([
    "Shared",
    "DocumentPicker",
    "ImagePicker",
  ]);
  expect(entry.delete).toHaveBeenCalledTimes(3);
});

test("the device reports a reconnect and a foreground, and nothing else", () => {
  const listener = jest.fn();
  adapters.device.onReconnect(listener);
  adapters.device.onForeground(listener);
  [{ isConnected: false }, { isConnected: true }].forEach(addNetworkStateListener.mock.lastCall[0]);
  ["background", "inactive", "active"].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(listener).toHaveBeenCalledTimes(2);
});

test("text is shared and copied, and settings are opened", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({});
  await Promise.all([
    adapters.device.shareText("Total"),
    adapters.device.copyText("Link"),
    adapters.device.openSettings(),
  ]);
  expect([Share.share, setStringAsync, Linking.openSettings].map(({ mock }) => mock.calls)).toEqual(
    [[[{ message: "Total" }]], [["Link"]], [[]]],
  );
});

test("only an iPhone sends the watch its summary, and again after a failure", () => {
  if (isAndroid) return expect(adapters.watchLink).toBeNull();
  jest.useFakeTimers();
  adapters.watchLink.send({ cards: [] });
  const listeners = Object.fromEntries(watchEvents.addListener.mock.calls);
  listeners["application-context-error"]();
  jest.runAllTimers();
  listeners.installed();
  jest.useRealTimers();
  expect(updateApplicationContext.mock.calls).toEqual(Array(3).fill([{ summary: '{"cards":[]}' }]));
});

test("Sentry starts only with a DSN and consent, and sends only where the error was", () => {
  createAdapters({}).crashReports.setEnabled(true);
  adapters.crashReports.setEnabled(false);
  expect(Sentry.init).not.toHaveBeenCalled();

  adapters.crashReports.setEnabled(true);
  const [options] = Sentry.init.mock.lastCall;
  expect(options).toMatchObject({
    dsn: DSN,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableNativeCrashHandling: false,
  });
  const frames = [{ filename: "app:///main.jsbundle", lineno: 7, vars: { name: "Maria" } }];
  const event = {
    user: { id: "Maria" },
    breadcrumbs: ["Maria"],
    contexts: { device: { name: "Maria's phone" } },
    exception: { values: [{ type: "TypeError", value: "Maria", stacktrace: { frames } }] },
  };
  expect(JSON.stringify(options.beforeSend(event)).match(/Maria|TypeError|main.jsbundle/g)).toEqual(
    ["TypeError", "main.jsbundle"],
  );
  adapters.crashReports.setEnabled(false);
  expect(options.beforeSend(event)).toBeNull();
});
