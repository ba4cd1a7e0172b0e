const MB = 1024 * 1024;

export const MAX_JSON_BYTES = 100 * 1024;
export const MAX_PHOTO_BYTES = 15 * MB;
export const MAX_DOCUMENT_BYTES = 25 * MB;
export const MAX_CALENDAR_FILE_BYTES = 20 * MB;
export const MAX_TAX_FILE_BYTES = 10 * MB;

export const MAX_GUESTS = 1000;
export const MAX_STAFF_HOURS = 1000;
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_PREFERENCE_LENGTH = 80;
export const MAX_SHARED_PREFERENCES = 100;
export const MAX_FOLLOWED_PLANS = 100;

export const fileTooLarge = (limitBytes) =>
  `That file is larger than the ${limitBytes / MB} MB limit.`;
