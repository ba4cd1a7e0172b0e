import { LOGINS } from "../../dev/logins.js";
import { deviceDump, somePlan } from "../support/deviceDump.js";
import { pdfText } from "../support/pdfText.js";
import { drive } from "./driver.js";
import { expect, test } from "./fixtures.js";

async function openTab(context, address) {
  const tab = drive(await context.newPage());
  await tab.page.goto(address);
  return tab;
}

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
  const [red, green, blue] = await firstPage.evaluate((canvas) => [
    ...canvas.getContext("2d").getImageData(20, 20, 1, 1).data,
  ]);
  // The cover's gradient starts from the tomato red.
  expect(Math.hypot(red - 184, green - 35, blue - 47)).toBeLessThan(5);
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

test("the code step outlasts a reload, a wrong code says so, a new one can be pasted, and a 401 signs out only the account", async ({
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
  await page.reload();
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

test("the mailed link gets the caterer in whatever a stranger does, with a tap and only once", async ({
  app,
  context,
  server,
}) => {
  const email = LOGINS.caterer;
  for (const code of "abcde") {
    await server.api.post("/auth/request-code", { email });
    await server.api.call("POST", "/auth/verify", { email, code });
  }
  await app.page.goto("/admin");
  await app.signIn(server, email);
  await app.sees("use the link in the mail");

  const link = await server.latestLink(email);
  const tab = await openTab(context, link);
  await tab.sees("Finish signing in");
  expect(
    await tab.page.evaluate(() => location.href + JSON.stringify(history.state)),
  ).not.toContain(link.split("#")[1]);
  await tab.page.reload();
  await tab.sees("Finish signing in");
  expect(server.query("SELECT 1 FROM sessions")).toEqual([]);
  await tab.control("Sign in").dblclick();
  await tab.sees("Open Admin");
  await app.sees("Phone inquiry");

  await tab.page.goto(link);
  await tab.tap("Sign in");
  await tab.sees("That link is wrong, used or expired");
  await tab.tap("Go to your account");
  await tab.sees("Open Admin");

  await context.setOffline(true);
  await tab.tap("Sign out");
  await app.sees("Send me a code");
});

test("Erase everything signs out every tab, even one that is on another page", async ({
  app,
  context,
  server,
}) => {
  const [awake, away] = [await openTab(context, "/account"), await openTab(context, "/account")];
  await away.signIn(server, "away@example.test");
  await away.sees("No confirmed events yet");
  await away.close();
  await awake.fill({ Email: LOGINS.customer });
  await awake.tap("Send me a code");
  await awake.fill({ "Six-digit code": await server.latestLink(LOGINS.customer) });
  await awake.sees("Add to my calendar");

  await app.page.goto("/privacy");
  await app.tap("Erase everything");
  await app.tap("Erase");
  await awake.sees("Send me a code");
  await away.page.goBack();
  await away.sees("Send me a code");
});

test("a booking that couldn't be refreshed isn't shown as confirmed", async ({
  app,
  page,
  server,
}) => {
  await app.startWith({
    "fornovia.session": JSON.stringify((await server.signIn(LOGINS.customer)).user),
  });
  await page.goto("/more");
  await app.tap(/^Account/);
  await app.sees(/^Confirmed$/);
  await app.tap("Go back");

  const admin = await server.signIn();
  const { inquiryId } = (await admin.get("/admin/events")).find(
    ({ customerEmail }) => customerEmail === LOGINS.customer,
  );
  await admin.post(`/admin/inquiries/${inquiryId}/cancel`, {});
  await page.route("**/api/me/*", (route) => route.abort());
  await app.tap(/^Account/);
  await app.sees("This may be out of date");
  await app.sees("Couldn't check");
  await app.doesNotSee(/^Confirmed$/);

  await page.unrouteAll();
  await app.tap("Try again");
  await app.sees("Cancelled");
});
