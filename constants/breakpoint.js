export const WIDE_FROM = 900;
