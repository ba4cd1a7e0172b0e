import { accountsRepository } from "./accounts.js";
import { bookingsRepository, proposalsRepository } from "./bookings.js";
import { catalogRepositories } from "./catalog.js";
import { customersRepository, documentsRepository, eventsRepository } from "./customers.js";
import { inboxRepository } from "./inbox.js";
import { inquiriesRepository, dealsRepository } from "./inquiries.js";
import { mailRepository } from "./mail.js";
import { settingsRepository, taxRatesRepository } from "./settings.js";
import { storageRepository } from "./storage.js";
import { windowsRepository } from "./windows.js";

export function createRepository(db) {
  const ping = db.prepare("SELECT 1 FROM settings LIMIT 1");
  return {
    ...catalogRepositories(db),
    accounts: accountsRepository(db),
    bookings: bookingsRepository(db),
    customers: customersRepository(db),
    documents: documentsRepository(db),
    events: eventsRepository(db),
    inbox: inboxRepository(db),
    inquiries: inquiriesRepository(db),
    mail: mailRepository(db),
    deals: dealsRepository(db),
    proposals: proposalsRepository(db),
    settings: settingsRepository(db),
    storage: storageRepository(db),
    taxRates: taxRatesRepository(db),
    windows: windowsRepository(db),
    transaction: db.transaction((work) => work()).immediate,
    ping: () => ping.get(),
  };
}
