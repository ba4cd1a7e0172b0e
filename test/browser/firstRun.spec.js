import { LOGINS } from "../../dev/logins.js";
import { drive } from "./driver.js";
import { expect, test } from "./fixtures.js";

test.use({ serverOptions: { fill: null, command: "exec npm start" } });

test("a caterer sets up an empty server, and books a guest who sees it with no reload", async ({
  app,
  page,
  browser,
  server,
}) => {
  const guest = drive(await browser.newPage());
  await guest.page.goto("/menu");
  await guest.sees("The menu is on its way");

  await page.goto("/admin");
  await app.signIn(server, LOGINS.caterer);
  const groups = [
    [
      /^Business details/,
      { "Business name": "Forno Rosso", Phone: "404 555 0100", Email: "ciao@rosso.test" },
    ],
    [/^Base/, { "Street address": "1 Oven Way", City: "Athens", "ZIP code": "30605" }],
    [
      /^Travel/,
      { "Free miles": "10", "Price per further mile": "0.10", "Smallest travel fee": "$75" },
    ],
    [/^Staff and disposables/, { "Price per staff hour": "45" }],
  ];
  for (const [link, values] of groups) {
    await app.tap(link);
    await app.fill(values);
    await app.tap("Save");
  }

  await app.tap(/^Sales tax/);
  await app.tap(/^Import a tax table/);
  await app.pickFile("Choose a file", Buffer.from("ZIP,Rate\n30308,lots"));
  await app.sees('Row 2: "lots" isn\'t a tax rate.');
  await app.pickFile("Choose a file", "dev/sample/tax-rates.csv");
  await app.sees("200 ZIP codes, from 6% to 9%");
  await app.tap("Replace the tax table");
  await app.fill({ "Address or ZIP code": "12345 Quince Street, Atlanta 30308" });
  await app.sees(/Travel: \$75\.00.*\s*Sales tax: 8\.9%/);
  await app.tap("Go back");

  await app.tap(/^Menu Dishes/);
  await app.tap("Add dish");
  await app.fill({ Name: "Margherita" });
  await app.choose("Pizza");
  await app.pickFile("Choose a photo", "assets/art/icon.png");
  await app.sees("Change photo");
  await app.tap("Save");
  await app.sees("Add dish");
  await app.tap("Go back");

  await app.tap(/^Packages/);
  await app.tap("Add package");
  await app.fill({
    Name: "Festa",
    "Price per guest": "30",
    "Fewest guests": "40",
    "Most dishes": "3",
  });
  await app.tap("Pizza", "checkbox");
  await app.tap("Save");
  await app.sees("$30 a guest");
  await app.tap("Go back");
  await app.sees("Nothing needs you");
  await app.doesNotSee("Set up your business");

  await guest.page.goto("/");
  await guest.sees("Forno Rosso");
  await guest.planWedding();
  await guest.sees("Estimated total $2,525.25");
  await guest.tap("Send inquiry");
  await guest.statusReads("Submitted");

  await app.tap(/^Maria Rossi New inquiry.*\$2,525\.25/);
  await app.tap("Confirm");
  await app.tap("Confirm booking");
  await guest.statusReads("Confirmed");
  expect(String(await guest.download("Add to my calendar"))).toMatch(/DTSTART:\d{4}0612T210000Z/);
  expect(server.query("SELECT note FROM windows")).toEqual([
    { note: "Maria Rossi: Wedding at Quince Hall" },
  ]);
  await guest.page.close();
});
