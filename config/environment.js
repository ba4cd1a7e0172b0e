import Constants from "expo-constants";

export const APP_VERSION = Constants.expoConfig.version;

/** What the build was told in app.config.js. A browser defaults to the server it came from. */
export function environment(apiUrl = Constants.expoConfig.extra?.apiUrl) {
  const origin = globalThis.location?.origin;
  if (!apiUrl && !origin) throw new Error("Set API_URL when building the app for a phone.");
  return { apiUrl: apiUrl || `${origin}/api`, sentryDsn: Constants.expoConfig.extra?.sentryDsn };
}
