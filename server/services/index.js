import { createLive } from "../socket/live.js";
import { createBookings } from "./deals/bookings.js";
import { createInbox } from "./deals/inbox.js";
import { createInquiries } from "./deals/inquiries.js";
import { createLinkedEvents } from "./deals/linkedEvents.js";
import { createProposals } from "./deals/proposals.js";
import { createDocuments } from "./files/documents.js";
import { createUploads } from "./files/uploads.js";
import { createMailQueue } from "./mail/mailQueue.js";
import { createMailer } from "./mail/mailer.js";
import { createNotices } from "./mail/notices.js";
import { createBackups } from "./operations/backups.js";
import { createErasure } from "./operations/erasure.js";
import { createAccounts } from "./people/accounts.js";
import { createCustomers } from "./people/customers.js";
import { createPlaces } from "./prices/places.js";
import { createSettings } from "./prices/settings.js";
import { createCalendar } from "./time/calendar.js";

// In order: each is handed those above it.
const FACTORIES = {
  live: createLive,
  uploads: createUploads,
  erasure: createErasure,
  backups: createBackups,
  mailer: createMailer,
  mailQueue: createMailQueue,
  notices: createNotices,
  accounts: createAccounts,
  places: createPlaces,
  settings: createSettings,
  calendar: createCalendar,
  inquiries: createInquiries,
  bookings: createBookings,
  proposals: createProposals,
  documents: createDocuments,
  customers: createCustomers,
  linkedEvents: createLinkedEvents,
  inbox: createInbox,
};

export function createServices({ config, log, repo }) {
  const services = { config, log, repo };
  for (const [name, create] of Object.entries(FACTORIES)) services[name] = create(services);
  return services;
}
