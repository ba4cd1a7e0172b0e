import AsyncStorage from "@react-native-async-storage/async-storage";
import { AndroidImportance } from "expo-notifications";
import { WHEN_UNLOCKED_THIS_DEVICE_ONLY } from "expo-secure-store";
import { Linking, Platform, Share } from "react-native";
import { device } from "../../adapters/device.js";
import { files } from "../../adapters/files.js";
import { createNotifier } from "../../adapters/notifier.js";
import { sessionVault } from "../../adapters/sessionVault.js";
import { storage } from "../../adapters/storage.js";
import { cachedFiles } from "./fakes/files.js";
import { tapNotification } from "./fakes/notifications.js";
import { phone } from "./fakes/phone.js";
import { changeNetwork, leaveAndReturn } from "./fakes/system.js";

const notifier = createNotifier();

test.each(["granted", "denied"])("the notification prompt shows, and is %s", async (answer) => {
  phone.answerToPrompts = answer;
  expect(await notifier.hasPermission()).toBe(false);
  expect(await notifier.requestPermission()).toBe(answer === "granted");
  expect(phone.permissions.notifications).toBe(answer);
});

test("notifications switched off in Settings, or just their channel, count as denied", async () => {
  await notifier.requestPermission();
  phone.areNotificationsMuted = true;
  expect(await notifier.requestPermission()).toBe(false);

  phone.areNotificationsMuted = false;
  phone.channels.forEach((channel) => (channel.importance = AndroidImportance.NONE));
  expect(await notifier.requestPermission()).toBe(Platform.OS === "ios");
});

test("a reminder is scheduled for a date, listed and cancelled by its id", async () => {
  const date = new Date(2031, 2, 7, 9);
  await notifier.schedule("pi", date, "Soon");
  expect(phone.alarms.get("pi")).toEqual({ date, text: "Soon", channelId: "reminders" });
  expect(await notifier.list()).toEqual([{ id: "pi", date, text: "Soon" }]);
  await notifier.cancel("pi");
  expect([phone.alarms.size, await notifier.list()]).toEqual([0, []]);
});

test("the tap that launched the app and later taps are each heard once", () => {
  const listener = jest.fn();
  tapNotification("first");
  const stop = notifier.onOpen(listener);
  tapNotification("second");
  stop();
  notifier.onOpen(listener)();
  expect(listener.mock.calls).toEqual([["first"], ["second"]]);
});

test("the session lives in the secure store, and one left from an earlier install is cleared", async () => {
  await sessionVault.write("secret");
  expect([...phone.keychain.values()]).toEqual([
    { value: "secret", keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY },
  ]);
  expect(await sessionVault.read()).toBe("secret");
  expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual([
    ["fornovia.signedInHere", "yes"],
  ]);

  await AsyncStorage.clear();
  expect([await sessionVault.read(), phone.keychain.size]).toEqual([null, 0]);
});

test("storage keeps text by key", async () => {
  await storage.write("key", "text");
  expect([await storage.keys(), await storage.read("key")]).toEqual([["key"], "text"]);
  await storage.remove("key");
  expect(await storage.read("key")).toBeNull();
});

test("a cancelled picker gives nothing, and a picked file can be read or uploaded", async () => {
  expect([await files.pick(), await files.pickPhoto()]).toEqual([null, null]);

  phone.chosenFile = { name: "Our dates.ics", content: "BEGIN" };
  const picked = await files.pick([".ics"]);
  expect(picked).toMatchObject({ name: "Our dates.ics", size: 5 });
  expect(Buffer.from(await picked.readBytes()).toString()).toBe("BEGIN");

  phone.chosenFile = { name: "IMG_1.heic", mimeType: "image/heic", content: "pixels" };
  expect((await files.pickPhoto()).formPart).toEqual({
    uri: expect.stringMatching(/^file:/),
    name: "copy.jpg",
    type: "image/jpeg",
  });
});

test.each([
  ["Invoice [final] ^2 {50%} #3", "Invoice final 2 50 3.pdf"],
  ["../Zoë & Đặng's menu (v2)", "Zoë & Đặng's menu (v2).pdf"],
  ["🍕🍕", "Fornovia.pdf"],
  ["𠮷".repeat(200), `${"𠮷".repeat(60)}.pdf`],
])("a file is shared whatever its title (%#)", async (title, name) => {
  await files.share({ title, extension: "pdf", type: "application/pdf", content: "%PDF" });
  expect(phone.shared).toMatchObject([{ name, mimeType: "application/pdf", text: "%PDF" }]);
});

test("signing out clears every copy that sharing and picking left", async () => {
  phone.chosenFile = { name: "a.jpg", content: "pixels" };
  await files.share({ title: "Ours", extension: "pdf", content: "%PDF" });
  await Promise.all([files.pick(), files.pickPhoto()]);
  expect(cachedFiles()).toHaveLength(3);
  files.clearCopies();
  expect(cachedFiles()).toEqual([]);
});

test.each([true, false])(
  "only going from offline to online is a reconnect (online at first: %s)",
  async (startsOnline) => {
    const goOnline = (isOnline) =>
      changeNetwork({ isConnected: isOnline, isInternetReachable: isOnline });
    const listener = jest.fn();
    goOnline(startsOnline);
    const stop = device.onReconnect(listener);
    await new Promise(setImmediate);

    goOnline(true);
    changeNetwork({});
    changeNetwork({ type: "CELLULAR" });
    expect(listener).toHaveBeenCalledTimes(startsOnline ? 0 : 1);

    listener.mockClear();
    goOnline(false);
    // A Wi-Fi network whose sign-in page is still in the way.
    changeNetwork({ isConnected: true });
    expect(listener).not.toHaveBeenCalled();
    goOnline(true);
    expect(listener).toHaveBeenCalledTimes(1);
    stop();
  },
);

test("coming back to the app is heard once", () => {
  const listener = jest.fn();
  const stop = device.onForeground(listener);
  leaveAndReturn();
  stop();
  expect(listener).toHaveBeenCalledTimes(1);
});

test("text is shared, and settings are opened", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({});
  await Promise.all([device.shareText("Total"), device.openSettings()]);
  expect(Share.share).toHaveBeenCalledWith({ message: "Total" });
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
