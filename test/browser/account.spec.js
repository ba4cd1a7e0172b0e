import { LOGINS } from "../../dev/logins.js";
import { deviceDump, somePlan } from "../support/deviceDump.js";
import { pdfText } from "../support/pdfText.js";
import { expect, test } from "./fixtures.js";

test("a customer signs in by mail, and sees only their own event and document", async ({
  app,
  page,
  server,
}) => {
  await page.goto("/account");
  await app.signIn(server, LOGINS.customer.toUpperCase());
  await expect(page.getByRole("button", { name: /^Proposal/ })).toHaveText([
    /Zoë and Luca's wedding/,
  ]);
  expect(String(await app.download("Add to my calendar"))).toMatch(/DTSTART:\d{8}T2[12]0000Z/);

  await app.tap(/^Proposal 1/);
  const firstPage = page.getByRole("img", { name: /^Page 1\. .*Zoë Nguyễn/ });
  expect(
    await firstPage.evaluate((canvas) => [
      ...canvas.getContext("2d").getImageData(20, 20, 1, 1).data,
    ]),
  ).toEqual([184, 35, 47, 255]);
  expect(await pdfText(await app.download("Download"))).toContain("Early booking discount");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Luca|token/);

  await app.tap("Go back");
  await app.tap("Sign out");
  await app.signIn(server, "nobody@example.test");
  await app.sees("No confirmed events yet");
  await app.doesNotSee("Luca");
  await app.tap("Delete account");
  await app.sees("stay with the caterer");
  await app.tap("Delete account");
  await app.sees("Your account is deleted");
});

test("a wrong code says so, a new one can be pasted, and a 401 signs out only the account", async ({
  app,
  page,
  server,
}) => {
  await app.startWith(deviceDump({ plans: [somePlan("kept")] }));
  await page.clock.install();
  await page.goto("/account");
  await app.fill({ Email: LOGINS.customer });
  await app.tap("Send me a code");
  await app.tap("Keep me signed in", "switch");
  const wrongCode = (await server.latestCode(LOGINS.customer)).replace(/\d/, (digit) => 9 - digit);
  await app.fill({ "Six-digit code": wrongCode });
  await app.sees("wrong, used or expired");

  await expect(app.control(/^Resend in/)).toBeDisabled();
  await page.clock.runFor(30_000);
  await app.tap("Resend code");
  await app.sees(/^Resend in/);
  await app.fill({ "Six-digit code": server.mail.at(-1).subject });
  await app.sees("Add to my calendar");
  expect(await page.evaluate(() => localStorage["fornovia.session"])).toContain("token");

  await app.close();
  server.query("DELETE FROM sessions");
  await page.goto("/account");
  await app.sees("You were signed out");
  await page.goto("/plans");
  await app.sees("Maria's wedding");
});
