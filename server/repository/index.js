import { accountsRepository } from "./accounts.js";
import { catalogRepositories } from "./catalog.js";
import { customersRepository } from "./customers.js";
import { dealsRepository } from "./deals.js";
import { documentsRepository } from "./documents.js";
import { eventsRepository } from "./events.js";
import { inboxRepository } from "./inbox.js";
import { keysRepository } from "./keys.js";
import { mailRepository } from "./mail.js";
import { requestsRepository } from "./requests.js";
import { settingsRepository } from "./settings.js";
import { storageRepository } from "./storage.js";
import { recordTable } from "./table.js";
import { tasksRepository } from "./tasks.js";
import { taxRatesRepository } from "./taxRates.js";
import { timelineRepository } from "./timeline.js";
import { windowsRepository } from "./windows.js";

export function createRepository(db) {
  db.function("now", () => new Date().toISOString());
  const ping = db.prepare("SELECT 1 FROM settings LIMIT 1");
  return {
    ...catalogRepositories(db),
    accounts: accountsRepository(db),
    checklistItems: recordTable(db, "checklistItems", {
      order: "countedFrom, iif(countedFrom = 'booking', days, -days), rowid",
    }),
    customers: customersRepository(db),
    deals: dealsRepository(db),
    documents: documentsRepository(db),
    events: eventsRepository(db),
    inbox: inboxRepository(db),
    keys: keysRepository(db),
    mail: mailRepository(db),
    requests: requestsRepository(db),
    settings: settingsRepository(db),
    storage: storageRepository(db),
    tasks: tasksRepository(db),
    taxRates: taxRatesRepository(db),
    timeline: timelineRepository(db),
    windows: windowsRepository(db),
    transaction: db.transaction((work) => work()).immediate,
    ping: () => ping.get(),
  };
}
