import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { useServices } from "../context/AppContext.js";
import { useRemote } from "./useRemote.js";

/** Reads through one of the admin API's calls: `useAdmin("find", "menu", id)`. */
export function useAdmin(call, ...values) {
  const { adminApi } = useServices();
  return useRemote(["admin", call, ...values], () => adminApi[call](...values));
}

/** The same for a form, which must start from the server's latest and not from an older copy. */
export function useAdminFresh(call, ...values) {
  const { adminApi } = useServices();
  return useRemote(["admin", "form", call, ...values], () => adminApi[call](...values), {
    gcTime: 0,
    staleTime: "static",
  });
}

export function useAdminRefresh() {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries(), [queryClient]);
}

/** Writes through one of the admin API's calls, then fetches again whatever is on screen. */
export function useAdminWrite() {
  const { adminApi } = useServices();
  const refresh = useAdminRefresh();
  return async (call, ...values) => {
    const result = await adminApi[call](...values);
    refresh();
    return result;
  };
}
