import { calendarCalls } from "./calendar.js";
import { dealCalls } from "./deals.js";
import { operationsCalls } from "./operations.js";
import { recordCalls } from "./records.js";
import { createAdminRequests } from "./requests.js";
import { settingsCalls } from "./settings.js";

/** The caterer's calls. One whose name ends in Query describes a read, for `useRemote`. */
export function createAdminApi(http, queryClient) {
  const requests = createAdminRequests(http, queryClient);
  return {
    ...calendarCalls(requests),
    ...dealCalls(requests),
    ...operationsCalls(requests),
    ...recordCalls(requests),
    ...settingsCalls(requests),
  };
}
