import { useMemo } from "react";
import { SERVED_SETTINGS } from "../config/servedSettings.js";
import { useCatalog } from "./useCatalog.js";

/** The caterer's public settings, whole even when this device has no copy or an older release's. */
export function useBusiness() {
  const copy = useCatalog("settings").data;
  return useMemo(() => ({ ...SERVED_SETTINGS, ...copy }), [copy]);
}
