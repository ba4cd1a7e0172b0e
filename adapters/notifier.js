import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL = "reminders";
const hasChannels = Platform.OS === "android";

async function hasPermission() {
  // On Android, the answer's `granted` stays true when notifications are off in Settings.
  const { status } = await Notifications.getPermissionsAsync();
  const channel = hasChannels ? await Notifications.getNotificationChannelAsync(CHANNEL) : null;
  return status === "granted" && channel?.importance !== Notifications.AndroidImportance.NONE;
}

export function createNotifier() {
  // Without a handler, a reminder that falls due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    canSchedule: true,
    hasPermission,

    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      if (hasChannels) {
        await Notifications.setNotificationChannelAsync(CHANNEL, {
          name: "Planning reminders",
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
      await Notifications.requestPermissionsAsync();
      return hasPermission();
    },

    schedule: (id, date, text) =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        // Each platform hands a trigger back in its own shape, so the time travels as data too.
        content: { title: "Time to plan", body: text, data: { at: date.getTime() } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL,
        },
      }),

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    list: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
        id: identifier,
        date: new Date(content.data?.at),
        text: content.body,
      })),

    onOpen(listener) {
      function open(response) {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      // The tap that launched the app came before anything was listening.
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
  };
}
