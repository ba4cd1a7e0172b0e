import { readFileSync, renameSync, rmSync } from "node:fs";
import sharp from "sharp";
import { openDatabase } from "../../server/database/open.js";
import { createLog } from "../../server/log.js";
import { createRepository } from "../../server/repository/index.js";
import { storePhoto } from "../../server/services/files/photos.js";
import { createServices } from "../../server/services/index.js";
import { readTaxFile } from "../../server/services/prices/taxFile.js";
import { DISH_PICTURES } from "../art/dishPictures.js";
import { picture } from "../art/shapes.js";
import { LOGINS } from "../logins.js";
import { seededRandom } from "../seededRandom.js";
import { seedActivity } from "./activity.js";
import { ADD_ONS } from "./extras.js";
import { MENU, PACKAGES } from "./menu.js";
import { PARTNERS } from "./partners.js";
import { ABOUT_TEXT, PACKAGE_DISHES, QUESTIONS } from "./story.js";

const SETTINGS = {
  businessName: "Fornovia",
  businessPhone: "(404) 555-0142",
  businessEmail: "hello@fornovia.test",
  aboutText: ABOUT_TEXT,
  baseAddress: { street: "12 Ember Street", city: "Atlanta", state: "GA", zip: "30303" },
  staffHourlyCents: 4000,
  disposablesCentsPerGuest: 150,
  freeMiles: 25,
  centsPerMile: 250,
  minTravelCents: 5000,
  taxTableDate: "2026-10-01",
  proposalTerms:
    "Your final head count is due ten days before the event. We invoice separately, by the method you prefer. The cooking setup needs the venue's approval and suitable access.",
};

/** Runs `fill` with the server's own services over a new data folder, which appears only once whole. */
export async function fillDataDir(dataDir, fill) {
  const unfinished = `${dataDir}-unfinished`;
  rmSync(unfinished, { recursive: true, force: true });
  const db = openDatabase(unfinished);
  const config = {
    dataDir: unfinished,
    publicUrl: "http://localhost:8081",
    smtpUrl: "smtp://127.0.0.1",
  };
  await fill(createServices({ config, log: createLog("warn"), repo: createRepository(db) }));
  // The sample's mail went long ago, apart from that to a mistyped address.
  db.exec(`
    UPDATE mail SET state = 'sent';
    UPDATE mail SET state = 'refused', problem = 'The mail server refused it. It said: 550 No such mailbox'
    WHERE recipient LIKE '%.invalid'`);
  db.close();
  renameSync(unfinished, dataDir);
}

/** A business that is set up, and has had no inquiries. */
export function seedBusiness({ repo, settings }) {
  repo.transaction(() => {
    repo.accounts.setRole(LOGINS.caterer, "caterer");
    settings.update({
      ...SETTINGS,
      taxRates: readTaxFile(readFileSync(new URL("tax-rates.csv", import.meta.url))),
    });
    MENU.forEach(repo.menu.save);
    PACKAGES.forEach(repo.packages.save);
    PARTNERS.forEach(repo.partners.save);
    QUESTIONS.forEach(repo.questions.save);
  });
}

const drawDish = ({ id }) =>
  sharp(Buffer.from(picture(DISH_PICTURES[id], seededRandom(id))))
    .png({ compressionLevel: 1 })
    .toBuffer();

export async function seedPictures({ repo, uploads }) {
  async function illustrate(table, dishes) {
    const photoUrls = await Promise.all(
      dishes.map(async (dish) => storePhoto(uploads, await drawDish(dish), dish.id)),
    );
    dishes.forEach((dish, at) => table.save({ ...dish, photoUrl: photoUrls[at] }));
  }
  await Promise.all([illustrate(repo.menu, MENU), illustrate(repo.addOns, ADD_ONS)]);
  for (const one of repo.packages.list().filter(({ id }) => id in PACKAGE_DISHES)) {
    repo.packages.save({ ...one, photoUrl: repo.menu.find(PACKAGE_DISHES[one.id]).photoUrl });
  }
}

export async function seedEverything(services) {
  seedBusiness(services);
  await Promise.all([seedPictures(services), seedActivity(services)]);
}

export const seedSample = (dataDir) => fillDataDir(dataDir, seedEverything);
