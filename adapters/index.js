import { calendar } from "./calendar";
import { createCrashReports } from "./crashReports";
import { device } from "./device.js";
import { files } from "./files";
import { createNotifier } from "./notifier";
import { openedLinks } from "./openedLinks";
import { otherTabs } from "./otherTabs";
import { sessionVault, signInVault } from "./sessionVault";
import { storage } from "./storage.js";
import { tabStorage } from "./tabStorage";
import { createWatchLink } from "./watchLink";

// An import without an extension lets the bundler take the platform's own file.
export const createAdapters = ({ apiUrl, sentryDsn }) => ({
  apiUrl,
  calendar,
  crashReports: createCrashReports(sentryDsn),
  device,
  files,
  notifier: createNotifier(),
  openedLinks,
  otherTabs,
  sessionVault,
  signInVault,
  storage,
  tabStorage,
  watchLink: createWatchLink(),
});
