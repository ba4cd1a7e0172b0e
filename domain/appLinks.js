/** Where our mail links to. These paths, and all below them, open the phone app if it is installed. */
export const APP_LINK_PATHS = ["/open", "/account", "/admin"];

export const PRIVACY_POLICY_PATH = "/privacy-policy";

export const DEFAULT_APP_ID = "com.fornovia.app";
