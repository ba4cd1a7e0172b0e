import { rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { formatLongDay, formatMonth } from "@fornovia/domain/format.js";
import { expect } from "@playwright/test";
import { deviceDump, somePlan } from "../support/deviceDump.js";
import { CONTACT, DAY } from "../support/examples.js";
import { scratchFolder } from "../support/realServer.js";
import { openScreen, prepareTour } from "../support/screenTour.js";
import { seen } from "../support/seen.js";

// Playwright would copy a buffer through the page, which takes many seconds for a large one.
function onDiskWhileOpen(page, bytes) {
  const folder = scratchFolder();
  page.once("close", () => rmSync(folder, { recursive: true }));
  const file = path.join(folder, "chosen");
  writeFileSync(file, bytes);
  return file;
}

/** Does what a person does, finding things as they would: by role and by words. */
export function drive(page) {
  // A sheet hides what it covers, even before its own controls are drawn.
  const onTop = page.locator("[aria-modal], body:not(:has([aria-modal]))").last();
  const control = (name, role = "button") => onTop.getByRole(role, { name, exact: true }).last();

  const app = {
    page,
    control,
    tap: (name, role) => control(name, role).click(),
    choose: (name) => app.tap(name, "radio"),
    select: (name, label) => control(name, "combobox").selectOption({ label }),
    sees: (text) => expect(seen(page, text)).toBeVisible(),
    doesNotSee: (text) => expect(seen(page, text)).toBeHidden(),
    statusReads: (text) => expect(control("Status", "group")).toContainText(text),

    async fill(values) {
      for (const [name, text] of Object.entries(values)) await control(name, "textbox").fill(text);
    },

    async tapsTakenBy(work) {
      const taps = await page.evaluateHandle(() => {
        const counted = { count: 0 };
        addEventListener("pointerdown", () => counted.count++, true);
        return counted;
      });
      await work();
      return (await taps.jsonValue()).count;
    },

    search: (text) => page.getByRole("searchbox").fill(text),

    async pickDate(date) {
      await app.tap(/^Date:/);
      await app.tap(/^Choose a month/);
      while (!(await control(formatMonth(date)).isVisible())) await app.tap("Next year");
      await app.tap(formatMonth(date));
      await app.tap(formatLongDay(date));
    },

    async pickFile(button, file) {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap(button)]);
      await chooser.setFiles(typeof file === "string" ? file : onDiskWhileOpen(page, file));
    },

    async download(button) {
      const [download] = await Promise.all([page.waitForEvent("download"), app.tap(button)]);
      return Buffer.concat(await (await download.createReadStream()).toArray());
    },

    /** Stops the app, and stays where its storage can be reached. */
    close: () => page.goto("/icon.png"),

    /** Puts these keys in the browser's storage before the app first opens. */
    async startWith(storage) {
      await app.close();
      await page.evaluate((entries) => Object.assign(localStorage, entries), storage);
    },

    /** Opens each screen that a role sees, and calls `check` with its name once it has loaded. */
    async visitEveryScreen(server, role, check) {
      const { screens, storage } = await prepareTour(server, role);
      await app.startWith(storage);
      for (const [name, address, text] of screens) {
        await openScreen(page, address, text, "load");
        await check(name);
      }
    },

    async openDraft(screen, changes) {
      await app.startWith(deviceDump({ plans: [somePlan("draft", changes)], contacts: [CONTACT] }));
      await page.goto(`/plans/draft/${screen}`);
    },

    stored: (kind) =>
      page.evaluate(
        (prefix) =>
          Object.keys(localStorage)
            .filter((key) => key.startsWith(prefix))
            .map((key) => JSON.parse(localStorage[key]).value),
        `fornovia:${kind}:`,
      ),

    /** From Home to a filled-in Estimate, through all seven steps. */
    async planWedding() {
      await app.tap("Plan an event");
      await app.choose("Wedding");
      await app.pickDate(DAY);
      await app.tap("Continue");
      await app.fill({
        "Venue name (optional)": "Quince Hall",
        "Street address": "7 Quince Street",
        City: "Atlanta",
        "ZIP code": "30308-1234",
      });
      await app.tap("Continue");
      await app.fill({ Adults: "60" });
      await app.tap("Continue");
      await app.choose(/^Festa/);
      await app.tap(/^Margherita/, "checkbox");
      await app.tap("Continue");
      await app.choose(/^Outdoor gas/);
      for (let step = 5; step <= 7; step++) await app.tap("Continue");
      await app.fill({ Name: CONTACT.name, Email: CONTACT.email, Phone: CONTACT.phone });
    },

    async signIn(server, email) {
      await app.fill({ Email: email });
      await app.tap("Send me a code");
      await app.sees("Check your mail");
      await app.fill({ "Six-digit code": await server.latestCode(email.toLowerCase()) });
    },
  };
  return app;
}
