import { AccountScreen } from "../Account/AccountScreen.js";
import { DocumentScreen } from "../Account/DocumentScreen.js";
import { BuilderScreen } from "../Builder/BuilderScreen.js";
import { CalendarImportScreen } from "../Celebrations/CalendarImportScreen.js";
import { CelebrationsScreen } from "../Celebrations/CelebrationsScreen.js";
import { EstimateScreen } from "../Estimate/EstimateScreen.js";
import { HomeScreen } from "../Home/HomeScreen.js";
import { MenuScreen } from "../Menu/MenuScreen.js";
import { AboutScreen } from "../More/AboutScreen.js";
import { MoreScreen } from "../More/MoreScreen.js";
import { PrivacyScreen } from "../More/PrivacyScreen.js";
import { PartnerScreen } from "../Partners/PartnerScreen.js";
import { PartnersScreen } from "../Partners/PartnersScreen.js";
import { PlanScreen } from "../Plans/PlanScreen.js";
import { PlansScreen } from "../Plans/PlansScreen.js";
import { forCaterer, withPlan, withUser } from "./gates.js";

// Each screen by name, with its address in a browser.

export const TABS = {
  Admin: { path: "admin", icon: "chef-hat", screen: forCaterer("AdminScreen") },
  Home: { path: "", icon: "home-outline", screen: HomeScreen },
  Menu: { path: "menu", icon: "pizza", screen: MenuScreen },
  Plans: { path: "plans", icon: "notebook-outline", screen: PlansScreen },
  Partners: { path: "partners", icon: "map-marker-outline", screen: PartnersScreen },
  More: { path: "more", icon: "dots-horizontal", screen: MoreScreen },
};

export const STACK = {
  Builder: { path: "plans/:planId/edit", screen: withPlan(BuilderScreen) },
  Estimate: { path: "plans/:planId/estimate", screen: withPlan(EstimateScreen) },
  Plan: { path: "plans/:planId", screen: withPlan(PlanScreen) },
  Partner: { path: "partners/:partnerId", screen: PartnerScreen },
  Celebrations: { path: "celebrations", screen: CelebrationsScreen },
  CalendarImport: { path: "celebrations/import", screen: CalendarImportScreen },
  Privacy: { path: "privacy", screen: PrivacyScreen },
  About: { path: "about", screen: AboutScreen },
  Account: { path: "account", screen: withUser(AccountScreen) },
  Document: { path: "documents/:id", screen: withUser(DocumentScreen) },

  Inquiry: { path: "admin/inquiries/:id", screen: forCaterer("InquiryScreen") },
  Proposal: { path: "admin/inquiries/:id/proposal", screen: forCaterer("ProposalScreen") },
  PrepSheet: { path: "admin/inquiries/:id/prep-sheet", screen: forCaterer("PrepSheetScreen") },
  PhoneInquiry: { path: "admin/phone", screen: forCaterer("PhoneInquiryScreen") },
  CalendarFeed: { path: "admin/feed", screen: forCaterer("CalendarFeedScreen") },
  TaxImport: { path: "admin/tax-table", screen: forCaterer("TaxImportScreen") },
  EraseCustomer: { path: "admin/erase", screen: forCaterer("EraseCustomerScreen") },
  Settings: {
    path: "admin/settings/:group(business|base|travel|tax|service|kitchen|proposals)",
    screen: forCaterer("SettingsScreen"),
  },
  Records: {
    path: "admin/:table(menu|packages|partners|events|documents)",
    screen: forCaterer("RecordsScreen"),
  },
  Record: {
    path: "admin/:table(menu|packages|partners|events|documents|windows)/:id",
    screen: forCaterer("RecordScreen"),
  },
};
