import { DEFAULT_SETTINGS } from "@fornovia/domain/catalog/settings.js";

const served = globalThis.document?.querySelector("meta[name=settings]")?.content;

/** The public settings that came with the web page, over the defaults. A phone has only those. */
export const SERVED_SETTINGS = { ...DEFAULT_SETTINGS, ...(served && JSON.parse(served)) };
