// All that Home can start without. It is one lazy entry, because what two entries share loads up front.
import { AccountScreen } from "../Account/AccountScreen.js";
import { DocumentScreen } from "../Account/DocumentScreen.js";
import { AdminScreen } from "../Admin/AdminScreen.js";
import { CalendarFeedScreen } from "../Admin/Calendar/CalendarFeedScreen.js";
import { WindowImportScreen } from "../Admin/Calendar/WindowImportScreen.js";
import { PhoneInquiryScreen } from "../Admin/Call/PhoneInquiryScreen.js";
import { InquiryScreen } from "../Admin/Inquiry/InquiryScreen.js";
import { KitchenSheetScreen } from "../Admin/Kitchen/KitchenSheetScreen.js";
import { PrepSheetScreen } from "../Admin/Kitchen/PrepSheetScreen.js";
import { YourLinkScreen } from "../Admin/Look/YourLinkScreen.js";
import { ColleaguesScreen } from "../Admin/Manage/ColleaguesScreen.js";
import { EraseCustomerScreen } from "../Admin/Manage/EraseCustomerScreen.js";
import { RecordScreen } from "../Admin/Manage/RecordScreen.js";
import { RecordsScreen } from "../Admin/Manage/RecordsScreen.js";
import { SettingsScreen } from "../Admin/Manage/SettingsScreen.js";
import { ProposalScreen } from "../Admin/Proposal/ProposalScreen.js";
import { TaxImportScreen } from "../Admin/Tax/TaxImportScreen.js";
import { TaxRatesScreen } from "../Admin/Tax/TaxRatesScreen.js";
import { BuilderScreen } from "../Builder/BuilderScreen.js";
import { CalendarImportScreen } from "../Celebrations/CalendarImportScreen.js";
import { CelebrationsScreen } from "../Celebrations/CelebrationsScreen.js";
import { EstimateScreen } from "../Estimate/EstimateScreen.js";
import { MenuScreen } from "../Menu/MenuScreen.js";
import { AboutScreen } from "../More/AboutScreen.js";
import { MoreScreen } from "../More/MoreScreen.js";
import { PrivacyScreen } from "../More/PrivacyScreen.js";
import { PartnerScreen } from "../Partners/PartnerScreen.js";
import { PartnersScreen } from "../Partners/PartnersScreen.js";
import { MessagesScreen } from "../Plans/Messages/MessagesScreen.js";
import { OpenLinkScreen } from "../Plans/OpenLinkScreen.js";
import { PlanScreen } from "../Plans/PlanScreen.js";
import { PlansScreen } from "../Plans/PlansScreen.js";
import { ProposalDocumentScreen } from "../Plans/Proposal/ProposalDocumentScreen.js";
import { YourProposalScreen } from "../Plans/Proposal/YourProposalScreen.js";
import { unlessReadOnly, withDeal, withProposal } from "../Plans/dealGates.js";
import { forCaterer, withPlan, withUser } from "./gates.js";

export { Freshness } from "./Freshness.js";

export const SCREENS = {
  Menu: MenuScreen,
  Plans: PlansScreen,
  Partners: PartnersScreen,
  More: MoreScreen,
  Builder: unlessReadOnly(BuilderScreen),
  Estimate: unlessReadOnly(withPlan(EstimateScreen)),
  Plan: withPlan(PlanScreen),
  Messages: withDeal(MessagesScreen),
  YourProposal: withProposal(YourProposalScreen),
  ProposalDocument: withProposal(ProposalDocumentScreen),
  OpenLink: OpenLinkScreen,
  Partner: PartnerScreen,
  Celebrations: CelebrationsScreen,
  CalendarImport: CalendarImportScreen,
  Privacy: PrivacyScreen,
  About: AboutScreen,
  Account: withUser(AccountScreen),
  Document: withUser(DocumentScreen),

  Admin: forCaterer(AdminScreen),
  Inquiry: forCaterer(InquiryScreen),
  Proposal: forCaterer(ProposalScreen),
  PrepSheet: forCaterer(PrepSheetScreen),
  KitchenSheet: forCaterer(KitchenSheetScreen),
  PhoneInquiry: forCaterer(PhoneInquiryScreen),
  CalendarFeed: forCaterer(CalendarFeedScreen),
  WindowImport: forCaterer(WindowImportScreen),
  TaxRates: forCaterer(TaxRatesScreen),
  TaxImport: forCaterer(TaxImportScreen),
  Colleagues: forCaterer(ColleaguesScreen),
  YourLink: forCaterer(YourLinkScreen),
  EraseCustomer: forCaterer(EraseCustomerScreen),
  Settings: forCaterer(SettingsScreen),
  Records: forCaterer(RecordsScreen),
  Record: forCaterer(RecordScreen),
};
