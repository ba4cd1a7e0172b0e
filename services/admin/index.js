import { calendarCalls } from "./calendar.js";
import { colleagueCalls } from "./colleagues.js";
import { dealCalls } from "./deals.js";
import { kitchenCalls } from "./kitchen.js";
import { operationsCalls } from "./operations.js";
import { phoneCalls } from "./phone.js";
import { recordCalls } from "./records.js";
import { createAdminRequests } from "./requests.js";
import { settingsCalls } from "./settings.js";

/** The caterer's calls. One whose name ends in Query describes a read, for `useRemote`. */
export function createAdminApi(http, queryClient) {
  const requests = createAdminRequests(http, queryClient);
  return {
    ...calendarCalls(requests),
    ...colleagueCalls(requests),
    ...dealCalls(requests),
    ...kitchenCalls(requests),
    ...operationsCalls(requests),
    ...phoneCalls(requests),
    ...recordCalls(requests),
    ...settingsCalls(requests),
  };
}
