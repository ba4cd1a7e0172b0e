import { createLive } from "../socket/live.js";
import { createAccounts } from "./accounts.js";
import { createBookings } from "./bookings.js";
import { createCalendar } from "./calendar.js";
import { createCustomers } from "./customers.js";
import { createDocuments } from "./documents.js";
import { createInbox } from "./inbox.js";
import { createInquiries } from "./inquiries.js";
import { createLinkedEvents } from "./linkedEvents.js";
import { createMailQueue } from "./mailQueue.js";
import { createMailer } from "./mailer.js";
import { createNotices } from "./notices.js";
import { createPlaces } from "./places.js";
import { createProposals } from "./proposals.js";
import { createSettings } from "./settings.js";
import { createUploads } from "./uploads.js";

// In order: each is handed those above it.
const FACTORIES = {
  live: createLive,
  uploads: createUploads,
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
