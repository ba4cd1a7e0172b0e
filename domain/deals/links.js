/** A link's key has this many characters. A shorter one was cut off on its way. */
export const LINK_KEY_LENGTH = 43;

export const dealLink = (publicUrl, key) => `${publicUrl}/open#${key}`;

/** Leaves out what a mail program may add: a query before the key, or punctuation after it. */
export const keyInDealLink = (text) => /\/open\/?(?:\?[^#\s]*)?#([\w-]+)/.exec(text)?.[1];
