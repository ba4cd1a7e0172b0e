// Each screen by name, with its address in a browser.

export const TABS = {
  Admin: { path: "admin", icon: "chef-hat" },
  Home: { path: "", icon: "home-outline" },
  Menu: { path: "menu", icon: "pizza" },
  Plans: { path: "plans", icon: "notebook-outline" },
  Partners: { path: "partners", icon: "map-marker-outline" },
  More: { path: "more", icon: "dots-horizontal" },
};

export const STACK = {
  Builder: "plans/:planId/edit",
  Estimate: "plans/:planId/estimate",
  Plan: "plans/:planId",
  Messages: "plans/:planId/messages",
  YourProposal: "plans/:planId/proposals/:version",
  ProposalDocument: "plans/:planId/proposals/:version/pdf",
  OpenLink: "open",
  Partner: "partners/:partnerId",
  Celebrations: "celebrations",
  CalendarImport: "celebrations/import",
  Privacy: "privacy",
  About: "about",
  Account: "account",
  Document: "documents/:id",

  Inquiry: "admin/inquiries/:id",
  Proposal: "admin/inquiries/:id/proposal",
  PrepSheet: "admin/inquiries/:id/prep-sheet",
  KitchenSheet: "admin/kitchen-sheet",
  PhoneInquiry: "admin/phone",
  CalendarFeed: "admin/feed",
  WindowImport: "admin/calendar-import",
  TaxRates: "admin/tax-rates",
  TaxImport: "admin/tax-table",
  Colleagues: "admin/colleagues",
  YourLink: "admin/link",
  EraseCustomer: "admin/erase",
  Settings: "admin/settings/:group(business|look|base|travel|tax|service|kitchen|proposals)",
  Records:
    "admin/:table(menu|packages|add-ons|price-rules|partners|questions|events|documents|checklist-items)",
  Record:
    "admin/:table(menu|packages|add-ons|price-rules|partners|questions|events|documents|checklist-items|windows)/:id",
};
