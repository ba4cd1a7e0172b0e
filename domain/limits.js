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
export const MAX_ADD_ON_QUANTITY = 1000;
export const MAX_FOLLOWED_PLANS = 100;
export const MAX_COLLEAGUES = 50;
export const MAX_KITCHEN_SHEET_EVENTS = 200;

// For each deal.
export const MAX_VERSIONS = 100;
export const MAX_PROPOSALS = 100;
export const MAX_MESSAGES = 1000;
export const MAX_GUEST_MESSAGES_AN_HOUR = 30;
export const MAX_SHARED_LINKS = 100;

export const fileTooLarge = (limitBytes) =>
  `That file is larger than the ${limitBytes / MB} MB limit.`;
