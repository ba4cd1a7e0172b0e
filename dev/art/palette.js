// Tables.
export const SAGE = "#8FA586";
export const SLATE = "#3B4247";
export const CLAY = "#C4704F";
export const SAND = "#E6D2B0";
export const SEA = "#5F8E96";
export const ROSE = "#DDAA9C";

// Sauces.
export const TOMATO = "#CB3A1E";
export const CREAM = "#F6E1AE";
export const PESTO = "#6F9134";
export const HONEY = "#E9A21F";
export const BALSAMIC = "#3A1A14";
export const COCOA = "#5A3320";
