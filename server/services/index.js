import { createLive } from "../socket/live.js";
import { createCalendarImport } from "./calendarImport/calendarImport.js";
import { createChecklists } from "./deals/checklists.js";
import { createClosings } from "./deals/closings.js";
import { createDealEvents } from "./deals/dealEvents.js";
import { createDeals } from "./deals/deals.js";
import { createInbox } from "./deals/inbox.js";
import { createInquiries } from "./deals/inquiries.js";
import { createKeys } from "./deals/keys.js";
import { createLinkedEvents } from "./deals/linkedEvents.js";
import { createMessages } from "./deals/messages.js";
import { createProposals } from "./deals/proposals.js";
import { createReservations } from "./deals/reservations.js";
import { createDocuments } from "./files/documents.js";
import { createUploads } from "./files/uploads.js";
import { createDealMail } from "./mail/dealMail.js";
import { createMailQueue } from "./mail/mailQueue.js";
import { createMailer } from "./mail/mailer.js";
import { createNotices } from "./mail/notices.js";
import { createBackups } from "./operations/backups.js";
import { createErasure } from "./operations/erasure.js";
import { renderProposal } from "./pdf/render.js";
import { createAccounts } from "./people/accounts.js";
import { createColleagues } from "./people/colleagues.js";
import { createCustomers } from "./people/customers.js";
import { createPlaces } from "./prices/places.js";
import { createSettings } from "./prices/settings.js";
import { createTaxTable } from "./prices/taxTable.js";
import { createCalendar } from "./time/calendar.js";

// In order: each is handed those above it.
const FACTORIES = {
  live: createLive,
  keys: createKeys,
  uploads: createUploads,
  erasure: createErasure,
  backups: createBackups,
  mailer: createMailer,
  mailQueue: createMailQueue,
  notices: createNotices,
  accounts: createAccounts,
  colleagues: createColleagues,
  places: createPlaces,
  settings: createSettings,
  taxTable: createTaxTable,
  calendar: createCalendar,
  calendarImport: createCalendarImport,
  dealMail: createDealMail,
  dealEvents: createDealEvents,
  deals: createDeals,
  inquiries: createInquiries,
  messages: createMessages,
  closings: createClosings,
  checklists: createChecklists,
  reservations: createReservations,
  proposals: createProposals,
  documents: createDocuments,
  customers: createCustomers,
  linkedEvents: createLinkedEvents,
  inbox: createInbox,
};

/** `given` holds the `config`, `log` and `repo`, and may hold another way to `renderProposal`. */
export function createServices(given) {
  const services = { renderProposal, ...given };
  for (const [name, create] of Object.entries(FACTORIES)) services[name] = create(services);
  return services;
}
