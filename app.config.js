const APP_ID = "com.fornovia.app";
const VERSION = "1.0.0";
const BUILD_NUMBER = process.env.BUILD_NUMBER || "1";
const TOMATO = "#B8232F";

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
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // Dietary needs and plan keys stay on the device, out of cloud backups.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/art/mark.png", backgroundColor: TOMATO },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: { themeColor: TOMATO },
  plugins: [
    "@bacons/apple-targets",
    "expo-font",
    [
      "expo-image-picker",
      {
        photosPermission: "Fornovia uses a photo you choose for a dish on the menu.",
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
  ],
  extra: {
    apiUrl: process.env.API_URL,
    sentryDsn: process.env.SENTRY_DSN,
    release: `${APP_ID}@${VERSION}+${BUILD_NUMBER}`,
  },
};
