// A phone build takes its settings from .env, since Xcode and Gradle read this again with no shell.
import { APP_LINK_PATHS, DEFAULT_APP_ID } from "@fornovia/domain/appLinks.js";
import { withoutNativeProjects } from "./plugins/apiUrl.js";
import { withUploadKey } from "./plugins/withUploadKey.js";

const { API_URL, APPLE_TEAM_ID, SENTRY_DSN, SENTRY_ORG, SENTRY_PROJECT, SENTRY_URL } = process.env;
const APP_ID = process.env.APP_ID || DEFAULT_APP_ID;
const VERSION = "2.0.0";
const BUILD_NUMBER = process.env.BUILD_NUMBER || "1";
const TOMATO = "#B8232F";

if (!/^[1-9]\d*$/.test(BUILD_NUMBER)) {
  throw new Error("BUILD_NUMBER must be a whole number from 1.");
}

const LINK_HOSTS = URL.canParse(API_URL) ? [new URL(API_URL).hostname] : [];

const linksTo = (host) => ({
  action: "VIEW",
  autoVerify: true,
  category: ["BROWSABLE", "DEFAULT"],
  data: APP_LINK_PATHS.flatMap((path) => [
    { scheme: "https", host, path },
    { scheme: "https", host, pathPrefix: `${path}/` },
  ]),
});

const PHONE_PLUGINS = [
  "@bacons/apple-targets",
  // An app built with Xcode 27 doesn't launch without the scene life cycle.
  ["expo-build-properties", { ios: { enableSceneSupport: true } }],
  [
    "expo-calendar",
    {
      // Only iOS 16 asks. Later ones open the event editor with no permission.
      calendarPermission: "Fornovia adds the events you choose to your calendar.",
      remindersPermission: false,
    },
  ],
  "expo-font",
  [
    "expo-image-picker",
    {
      photosPermission: "Fornovia shows guests a photo or logo that you choose.",
      cameraPermission: false,
      microphonePermission: false,
    },
  ],
  ["expo-notifications", { icon: "./assets/art/notification.png", color: TOMATO }],
  ["expo-secure-store", { faceIDPermission: false }],
  [
    "expo-splash-screen",
    {
      image: "./assets/art/mark.png",
      imageWidth: 280,
      backgroundColor: TOMATO,
      dark: { backgroundColor: "#8E1823" },
    },
  ],
  withUploadKey,
  // It uploads source maps as part of each release build, which fails without an account.
  SENTRY_PROJECT && [
    "@sentry/react-native/expo",
    { organization: SENTRY_ORG, project: SENTRY_PROJECT, url: SENTRY_URL },
  ],
].filter(Boolean);

export default {
  name: "Fornovia",
  slug: "fornovia",
  scheme: "fornovia",
  version: VERSION,
  description:
    "Plan an event with wood-fired Italian catering in Georgia, and see an honest price.",
  userInterfaceStyle: "automatic",
  icon: "./assets/art/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    appleTeamId: APPLE_TEAM_ID,
    associatedDomains: LINK_HOSTS.map((host) => `applinks:${host}`),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // Dietary needs and plan keys stay on the device, out of cloud backups.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/art/mark.png", backgroundColor: TOMATO },
    intentFilters: LINK_HOSTS.map(linksTo),
    blockedPermissions: [
      "android.permission.READ_CALENDAR",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CALENDAR",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: { themeColor: TOMATO },
  // The web app needs no plugins, and no API_URL.
  plugins: URL.canParse(API_URL) ? PHONE_PLUGINS : [withoutNativeProjects],
  extra: {
    apiUrl: API_URL,
    sentryDsn: SENTRY_DSN,
    release: `${APP_ID}@${VERSION}+${BUILD_NUMBER}`,
  },
};
