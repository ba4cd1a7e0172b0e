// Each table lists an enum's values in display order, with the words that people see.

export const EVENT_TYPES = {
  wedding: "Wedding",
  rehearsal: "Rehearsal dinner",
  corporate: "Corporate gathering",
  film: "Film celebration",
  private: "Private party",
  other: "Other event",
};

export const MENU_CATEGORIES = {
  pizza: "Pizza",
  salad: "Salads",
  appetizer: "Appetizers",
  pasta: "Baked pasta",
  charcuterie: "Charcuterie",
  dessert: "Desserts",
  gelato: "Gelato",
  coffee: "Coffee",
};

/** What the Menu screen lists. */
export const MENU_SECTIONS = { ...MENU_CATEGORIES, "add-ons": "Add-ons" };

export const SETUPS = {
  electric: "Electric stations",
  gas: "Outdoor gas ovens",
  truck: "Pizza truck",
};

export const PAYMENT_PREFS = { card: "Card", check: "Check", transfer: "Bank transfer" };

export const PARTNER_KINDS = {
  venue: "Venue",
  planner: "Planner",
  florist: "Florist",
  photographer: "Photographer",
  other: "Other",
};

export const SHARED_KINDS = {
  dietary: "Dietary needs",
  food: "Favorite foods",
  interest: "Interests",
  date: "Important dates",
};

export const INQUIRY_STATUSES = {
  new: "New",
  reviewing: "Reviewing",
  proposal_sent: "Proposal sent",
  confirmed: "Confirmed",
  declined: "Declined",
};

export const STAGES = {
  new: "New",
  reviewing: "Reviewing",
  proposed: "Proposal sent",
  accepted: "Accepted",
  booked: "Confirmed",
  closed: "Closed",
};

export const CLOSED_REASONS = {
  declined: "Declined",
  cancelled: "Cancelled",
  withdrawn: "Withdrawn",
  lost: "Lost",
  junk: "Junk",
};

export const ADD_ON_UNITS = { guest: "For each guest", each: "By quantity" };

export const RULE_KINDS = { minimum: "Minimum spend", fee: "Fee", percent: "Percentage" };

export const LINKED_EVENT_STATUSES = {
  confirmed: "Confirmed",
  completed: "Completed",
  cancelled: "Cancelled",
};

export const DOCUMENT_KINDS = {
  proposal: "Proposal",
  invoice: "Invoice",
  contract: "Contract",
  other: "Other",
};
