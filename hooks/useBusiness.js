import { DEFAULT_SETTINGS } from "@fornovia/domain/catalog/settings.js";
import { useCatalog } from "./useCatalog.js";

/** The caterer's public settings, or the defaults until this device has first connected. */
export const useBusiness = () => useCatalog("settings").data ?? DEFAULT_SETTINGS;
