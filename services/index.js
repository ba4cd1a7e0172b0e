import { QueryClient } from "@tanstack/react-query";
import { createHttpClient } from "../config/httpClient.js";
import { createAccountApi } from "./accountApi.js";
import { createAdminApi } from "./admin/index.js";
import { createDeviceRecords } from "./deviceRecords.js";
import { createGuestApi } from "./guestApi.js";
import { createReminders } from "./reminders.js";

export function createServices({ apiUrl, storage, ...adapters }) {
  // The session store takes these two over.
  const sessionCallbacks = { token: () => null, onRefused() {} };
  const http = createHttpClient(apiUrl, sessionCallbacks);
  // A failure shows at once, with a way to try again.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
    },
  });

  return {
    ...adapters,
    queryClient,
    guestApi: createGuestApi(http),
    accountApi: createAccountApi(http),
    adminApi: createAdminApi(http, queryClient),
    deviceRecords: createDeviceRecords(storage),
    tabRecords: adapters.tabStorage && createDeviceRecords(adapters.tabStorage),
    reminders: createReminders(adapters.notifier),
    resolveUrl: (path) => new URL(path, apiUrl).href,
    bindSession: (callbacks) => Object.assign(sessionCallbacks, callbacks),
  };
}
