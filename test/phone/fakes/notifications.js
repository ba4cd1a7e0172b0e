// NotificationPermissionsModule.kt, ExpoSchedulingDelegate.kt and SchedulerModule.swift.
import { Platform } from "react-native";
import { installModule, phone, prompt } from "./phone.js";

const isAndroid = Platform.OS === "android";

function permission() {
  const status = phone.permissions.notifications;
  const isMuted = phone.areNotificationsMuted;
  // From Android 13 on, `granted` is only about the prompt, and misses the switch in Settings.
  return {
    status: isMuted ? "denied" : status,
    granted: status === "granted" && (isAndroid || !isMuted),
  };
}

installModule("ExpoNotificationPermissionsModule", {
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    if (!isAndroid || phone.channels.size > 0) prompt("notifications");
    return permission();
  },
});

installModule("ExpoNotificationChannelGroupManager", {});
installModule("ExpoNotificationChannelManager", {
  getNotificationChannelAsync: async (id) => phone.channels.get(id) ?? null,
  // Once a channel exists, only the person can change its importance.
  setNotificationChannelAsync: async (id, channel) =>
    phone.channels.set(id, { id, ...channel, ...phone.channels.get(id) }).get(id),
});

installModule("ExpoNotificationScheduler", {
  getAllScheduledNotificationsAsync: async () => [...phone.listedNotifications.values()],
  async scheduleNotificationAsync(identifier, { data, ...content }, { timestamp, channelId }) {
    const stored = isAndroid
      ? {
          content: { ...content, dataString: JSON.stringify(data) },
          trigger: { type: "date", value: timestamp, channelId },
        }
      : {
          content: { ...content, data },
          trigger: { type: "timeInterval", seconds: (timestamp - Date.now()) / 1000 },
        };
    phone.listedNotifications.set(identifier, { identifier, ...stored });
    phone.alarms.set(identifier, { date: new Date(timestamp), text: content.body, channelId });
    return identifier;
  },
  async cancelScheduledNotificationAsync(identifier) {
    phone.listedNotifications.delete(identifier);
    phone.alarms.delete(identifier);
  },
});

installModule("ExpoNotificationsEmitter", {
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => (phone.lastTap = null),
});

export function tapNotification(identifier) {
  phone.lastTap = { notification: { request: { identifier, content: {} } } };
  phone.events.emit("onDidReceiveNotificationResponse", phone.lastTap);
}

/** Android drops the app's alarms, and the library's own list of them stays. */
export const forceStop = () => phone.alarms.clear();
