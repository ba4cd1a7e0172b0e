import { STACK } from "./routes.js";

const MORE = { name: "More" };
const INBOX = { name: "Admin" };
const CALENDAR = { name: "Admin", params: { section: "calendar" } };
const MANAGE = { name: "Admin", params: { section: "manage" } };
const SALES_TAX = { name: "Settings", params: { group: "tax" } };

const plan = ({ planId }) => ({ name: "Plan", params: { planId } });
const inquiry = (id) => ({ name: "Inquiry", params: { id } });

const PARENTS = {
  Builder: () => ({ name: "Plans" }),
  Estimate: ({ planId }) => ({ name: "Builder", params: { planId } }),
  Plan: () => ({ name: "Plans" }),
  Messages: plan,
  YourProposal: plan,
  ProposalDocument: (params) => ({ name: "YourProposal", params }),
  OpenLink: () => ({ name: "Plans" }),
  Partner: () => ({ name: "Partners" }),
  CalendarImport: () => ({ name: "Celebrations" }),
  Document: () => ({ name: "Account" }),

  Inquiry: () => INBOX,
  Proposal: ({ id }) => inquiry(id),
  PrepSheet: ({ id }) => inquiry(id),
  PhoneInquiry: ({ revises, repeats }) =>
    revises || repeats ? inquiry(revises || repeats) : INBOX,
  KitchenSheet: () => CALENDAR,
  CalendarFeed: () => CALENDAR,
  WindowImport: () => CALENDAR,
  TaxRates: () => SALES_TAX,
  TaxImport: () => SALES_TAX,
  Record({ table, inquiry: inquiryId }) {
    if (inquiryId) return inquiry(inquiryId);
    return table === "windows" ? CALENDAR : { name: "Records", params: { table } };
  },
};

/** Where Back leads from a screen that was opened by its address. Unlisted, it is Manage or More. */
export const parentOf = ({ name, params = {} }) =>
  PARENTS[name]?.(params) ?? (STACK[name].startsWith("admin") ? MANAGE : MORE);
