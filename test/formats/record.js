// Saves this release's database and device storage, for every later release to open.
// Run it once for each release, after `npm test`: node test/formats/record.js
import { cpSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import { seedActivity } from "../../dev/sample/activity.js";
import { seedBusiness } from "../../dev/sample/seed.js";
import { drive } from "../browser/driver.js";
import { launchOptions } from "../support/chromium.js";
import { giveOwnLook } from "../support/pictures.js";
import { startRealServer } from "../support/realServer.js";
import { RELEASES, readEverything } from "./releases.js";

const folder = `${RELEASES}/${JSON.parse(readFileSync("package.json")).version}`;
// Fails if the folder exists: a release's files never change.
mkdirSync(folder);
const save = (name, value) => writeFileSync(`${folder}/${name}.json`, `${JSON.stringify(value)}\n`);

const server = await startRealServer({
  env: { BACKUPS_KEPT: "0" },
  fill(services) {
    seedBusiness(services);
    return seedActivity(services);
  },
});
const browser = await chromium.launch(launchOptions);
const app = drive(await browser.newPage({ baseURL: server.url }));

await app.page.goto("/celebrations/import");
await app.pickFile("Choose a file", "dev/sample/family-dates.ics");
await app.tap(/^Our anniversary/);
await app.tap("Add to dietary needs");
await app.fill({ "What is it?": "Nut allergy" });
await app.tap("Save");
await app.page.goto("/more");
await app.choose("Dark");
await app.tap("Home", "tab");
await app.planWedding();
await app.tap("Send inquiry");
await app.statusReads("Submitted");

const admin = await server.signIn();
await admin.patch(
  "/admin/menu/margherita",
  await admin.upload("/admin/photos", readFileSync("public/icon.png")),
);
await giveOwnLook(admin);
save("server", await readEverything(admin));
await server.signal("SIGTERM");
cpSync(server.dataDir, `${folder}/data`, {
  recursive: true,
  filter: (file) => !file.endsWith(".lock"),
});

for (const name of ["Revise inquiry", /^Step 3/, "More adults", "See estimate", "Send inquiry"]) {
  await app.tap(name);
}
await app.statusReads("Pending");
save("device", await app.page.evaluate(() => ({ ...localStorage })));

await Promise.all([browser.close(), server.stop()]);
