import { keyInDealLink } from "@fornovia/domain/deals/links.js";
import { sampleKeyOf } from "../../dev/sample/guests.js";
import { CONTACT, sendInquiry } from "../support/examples.js";
import { expect, test } from "./fixtures.js";

const linkTo = async (inquiry, canAct = true) => (await inquiry.act("links", { canAct })).url;
const textsOf = async (inquiry) => (await inquiry.deal()).timeline.map(({ text }) => text);

async function sayYes(app) {
  await app.tap("I'd like to book");
  await app.tap("Send my yes");
}

test("a second device answers and accepts from the mail's link, and the first shows it all", async ({
  app: first,
  anotherDevice,
  server,
}) => {
  const [caterer, second] = [await anotherDevice(), await anotherDevice()];
  await first.openDraft("estimate");
  await first.tap("Send inquiry");
  await first.sees("Our turn");
  await first.tap("Go back");

  await caterer.startWith({ "fornovia.session": JSON.stringify((await server.signIn()).user) });
  await caterer.page.goto(`/admin/inquiries/${(await first.stored("deals"))[0].inquiries[0].id}`);
  await caterer.fill({ "Write a message": "Is there a <b>ramp</b>?" });
  await caterer.tap("Send message");
  await first.sees("Plans, 1 unread");
  for (const name of ["Proposal", "Send proposal"]) await caterer.tap(name);

  const [link] = (await server.mailTo(CONTACT.email, /^Your proposal/)).text.match(/http\S+#\S+/);
  const sentHeads = [];
  second.page.on("request", (request) => sentHeads.push(request.url(), request.headers().referer));
  await second.page.goto(link);
  await second.tap(/^Messages Is there a <b>ramp<\/b>\? 1 unread/);
  await second.fill({ "Your message": "Yes, by the side gate." });
  await second.tap("Send");
  await caterer.sees("Yes, by the side gate.");
  await second.page.goBack();
  await second.tap("PDF");
  await second.page.reload();
  await second.sees(/^Page 1\. .*Maria Rossi/);
  await second.tap("Go back");
  await sayYes(second);
  await second.sees("We have your yes");

  for (const name of ["Confirm", "Confirm booking"]) await caterer.tap(name);
  await second.sees("Your event is booked");
  await first.tap(/^Maria's wedding.*1 unread Confirmed/);
  await first.sees("Proposal 1 accepted");
  await first.tap(/^Messages You: Yes, by the side gate/);
  await first.sees("Is there a <b>ramp</b>?");
  await first.tap("Go back");
  await first.doesNotSee("unread");

  const left = await second.page.evaluate(() => [
    navigation.entries().map(({ url }) => url),
    history.state,
    { ...localStorage },
  ]);
  expect(JSON.stringify([left, sentHeads])).not.toMatch(
    new RegExp(`${keyInDealLink(link)}|Maria|Quince`),
  );
  await second.tap("Keep on this device");
  await expect.poll(() => second.stored("deals")).toHaveLength(1);
});

test("an answer and a yes given offline arrive once, and a late yes is explained", async ({
  app,
  context,
  page,
  server,
}) => {
  const [admin, inquiry] = [await server.signIn(), await sendInquiry(server)];
  await admin.post(`${inquiry.path}/proposal`);
  await page.goto(await linkTo(inquiry));
  await app.tap("Ask a question");
  await app.fill({ "Your message": "Any vegan" });
  await page.reload();
  await expect(app.control("Your message", "textbox")).toHaveValue("Any vegan");

  await context.setOffline(true);
  await app.fill({ "Your message": "Any vegan cheese?" });
  await page.keyboard.press("Control+Enter");
  await app.sees("Leave this tab open");
  await app.tap("Go back");
  await sayYes(app);
  await app.sees("Your yes is waiting to send");
  await admin.post(`${inquiry.path}/proposal`, { travelCents: 5000 });
  await page.route("**/messages", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await context.setOffline(false);
  await app.sees("That proposal was replaced before your yes reached us");

  await app.tap("Read the proposal");
  await app.sees("Was no charge");
  await context.setOffline(true);
  await sayYes(app);
  await context.setOffline(false);
  await app.sees("We have your yes");
  await app.doesNotSee("didn't go through");
  expect((await textsOf(inquiry)).slice(3)).toEqual(["Any vegan cheese?", "Proposal 2 accepted"]);
});

test("a booking's count is updated and withdrawn, while a viewing link follows until it is ended", async ({
  anotherDevice,
  app,
  page,
  server,
}) => {
  const [admin, inquiry] = [await server.signIn(), await sendInquiry(server)];
  await admin.post(`${inquiry.path}/confirm`);
  await admin.patch("/admin/packages/festa", { pricePerGuestCents: 9900 });
  const { user } = await server.signIn(CONTACT.email);
  await app.startWith({ "fornovia.session": JSON.stringify(user) });
  await page.goto("/account");
  for (const name of ["Open plan", "Share", "Make a link"]) await app.tap(name);
  const link = await page.getByText("/open#").textContent();
  await app.tap("Close");

  const viewer = await anotherDevice();
  await viewer.page.goto(link);
  await viewer.sees("This event is booked");
  await viewer.page.goto(`${viewer.page.url()}/edit`);
  await expect(viewer.page.getByRole("button")).toHaveText([
    /./,
    "Keep on this device",
    /Add to my calendar/,
    /Remove from this device/,
  ]);

  await app.tap("Update guest count");
  await app.fill({ Adults: "65" });
  await app.sees("$152.46 more");
  await app.tap("Send new count");
  await viewer.sees("Adults 60 → 65");
  await app.tap("Withdraw change");
  await app.tap("Withdraw");
  await app.sees("The latest change wasn't made");

  for (const name of ["Share", "End all links", "End links"]) await app.tap(name);
  await viewer.sees("This link has ended");
  await viewer.doesNotSee("Maria");
  await viewer.page.goto(link);
  await viewer.sees("This link has ended, or was mistyped");
  await app.statusReads("Confirmed");

  for (const name of ["Ask to cancel", "Send", "Go back"]) await app.tap(name);
  await app.sees("We have your message");
  await app.tap("Update guest count");
  await app.fill({ Adults: "70" });
  await admin.post(`${inquiry.path}/cancel`);
  await app.sees("This is no longer booked.");
  await expect(app.control("Send new count")).toBeDisabled();
});

test("a revision on a borrowed computer warns that it ends the yes, and leaves no allergy behind", async ({
  app,
  page,
}) => {
  await page.goto(`/open#${sampleKeyOf("mbeki")}`);
  for (const name of ["Revise inquiry", /^Step 7/, "Add an allergy or need"]) await app.tap(name);
  await app.fill({ "What is it?": "Lupin allergy" });
  for (const name of ["Share with this inquiry", "Continue"]) await app.tap(name);
  await app.sees("replaces the proposal that you said yes to");
  await app.tap("Send inquiry");
  await app.statusReads("Revised");
  await app.sees("Lupin allergy");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Lupin");
});

test("an event that has been held is planned again, and not revised", async ({ app, page }) => {
  await page.goto(`/open#${sampleKeyOf("okafor")}`);
  await app.sees("This date has passed");
  await app.doesNotSee(/Revise inquiry|Add to my calendar/);
  await app.tap(/^Your documents/);
  await expect(app.control("Email", "textbox")).toHaveValue("okafor@example.test");
  await app.tap("Go back");
  for (const name of ["Plan it again", "Save a copy"]) await app.tap(name);
  await app.sees("Date: Choose a date");
  expect(await app.stored("plans")).toMatchObject([{ adults: 140, date: "", base: null }]);
});

test("a link that can't be opened says why, and can be tried again after a reload", async ({
  app,
  page,
  server,
}) => {
  const inquiry = await sendInquiry(server);
  const link = await linkTo(inquiry);
  await page.goto(link.slice(0, -3));
  await app.sees("This link isn't complete");
  await page.route("**/follow", (route) => route.abort());
  await page.goto(link.replace("#", "/?from=mail#"));
  await app.sees("We couldn't open your plan");
  await page.reload();
  await app.sees("We can't reach the server");
  await page.unrouteAll();
  await app.tap("Try again");
  await app.tap("Withdraw inquiry");
  await inquiry.revise({ adults: 70 });
  await app.tap("Withdraw");
  await expect(page.getByText("This plan has been revised since")).toBeInViewport();
  await app.tap("Withdraw inquiry");
  await app.tap("Withdraw");
  await app.statusReads("Withdrawn");
});
