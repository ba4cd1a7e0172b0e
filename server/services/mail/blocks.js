// A mail is stored as a letter, `{heading, subheading, blocks, footer}`. Both its text and its HTML
// are made from that as it goes.

/** Stands for the deal's link, which is made as the mail goes, so that no key is stored. */
export const DEAL_LINK = "deal";

/** What someone wrote. No words make no block. */
export const quoted = (text) => text && { kind: "quoted", text };

/** Labelled facts, each `{label, value}`. */
export const facts = (rows, title) => rows.length > 0 && { kind: "facts", rows, title };

/** The one thing to take in at a glance, such as a total. */
export const figure = (label, value, note) => ({ kind: "figure", label, value, note });

export const button = (label, url, { showsUrl } = {}) => ({ kind: "button", label, url, showsUrl });

export const link = (label, url) => ({ kind: "link", label, url });

export const smallPrint = (text) => ({ kind: "smallPrint", text });

/** Takes a plain string for a paragraph, and leaves out whatever is empty. */
export const asBlocks = (parts) =>
  parts
    .filter(Boolean)
    .map((part) => (typeof part === "string" ? { kind: "paragraph", text: part } : part));
