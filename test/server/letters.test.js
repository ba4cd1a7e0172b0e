import assert from "node:assert/strict";
import { after, test } from "node:test";
import { keyInDealLink } from "@fornovia/domain/deals/links.js";
import sharp from "sharp";
import { causeEveryMail } from "../support/everyMail.js";
import { CONTACT, YEAR, sendInquiry } from "../support/examples.js";
import { giveOwnLook } from "../support/pictures.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer();
after(server.stop);

const typed = (words) => `"><u>${words}</u> & co`;
const admin = await server.signIn();
await giveOwnLook(admin, { businessName: typed("Forno") });
server.mail.length = 0;
const everyMail = [
  ...(await causeEveryMail(server, admin, {
    name: typed("Guest's name"),
    venueName: typed("Guest's hall"),
    need: typed("Guest's allergy"),
    message: typed("Someone's\nmessage"),
  })),
];

const headingOf = ({ subject }) => subject.replace(/".*& co/, "*").replace(/^\d+ |:.*/g, "");
const buttonOf = ({ html }) => html.match(/<a [^>]*>([^<]*)/)[1];
const keysIn = ({ text }) => text.split("\n").map(keyInDealLink).filter(Boolean);

test("each mail has a button that fits it, and a key only if the caterer wrote to the guest", () => {
  const described = (mail) =>
    `${headingOf(mail)}: ${buttonOf(mail)}${keysIn(mail).length > 0 ? ", with a key" : ""}`;
  assert.deepEqual([...new Set(everyMail.map(described))].sort(), [
    "* accepted your proposal: Review and confirm",
    "* has withdrawn their change: Open the booking",
    "* has withdrawn their inquiry: Open the inquiry",
    "A customer deleted their account: Erase a customer",
    "A message about your event: Write back, with a key",
    "A new document for you: Read your invoice, with a key",
    "About your change: See your booking, with a key",
    "About your inquiry: See your plan, with a key",
    "Message from *: Write back",
    "New inquiry from *: Open the inquiry",
    "New revision from *: Open the revision",
    "We are reviewing your change: See your plan, with a key",
    "We are reviewing your inquiry: See your plan, with a key",
    "We have your final count: See your booking, with a key",
    "We have your inquiry: Browse our menu",
    "We have your revision: Browse our menu",
    "We have your revision: See your plan, with a key",
    "You can now use Admin for *: Open Admin",
    "Your booking is cancelled: See your plan, with a key",
    "Your booking is confirmed: See your booking, with a key",
    "Your change is confirmed: See your booking, with a key",
    "Your inquiry is open again: See your plan, with a key",
    "Your proposal: Read your proposal, with a key",
    "is your * sign-in code: Sign in",
  ]);
});

test("everyone's words stay text, and a receipt has none of the guest's", () => {
  for (const mail of everyMail) {
    assert.doesNotMatch(mail.html, /<u>| & co/, mail.subject);
    assert.ok(mail.html.includes("&quot;&gt;&lt;u&gt;Forno&lt;/u&gt; &amp; co"));
    assert.ok(mail.text.includes(typed("Forno")));
    if (buttonOf(mail) === "Browse our menu") {
      assert.doesNotMatch(mail.text + mail.html, /(Guest|Someone)('|&#39;)s/);
    }
  }
});

test("the text holds each link in full, above the signature, and no key is stored", async () => {
  const stored = JSON.stringify(server.query("SELECT * FROM mail"));
  for (const mail of everyMail) {
    const links = [...mail.html.matchAll(/href="(.*?)"/g)].map(([, url]) => url);
    assert.deepEqual(mail.text.match(/^http\S+$/gm), links);
    assert.ok(mail.text.split("\n\n").at(-1).startsWith(typed("Forno")));
    for (const key of keysIn(mail)) assert.ok(!stored.includes(key));
  }
  const planKeys = everyMail.flatMap(keysIn);
  const { histories } = await server.api.post("/inquiries/follow", { planKeys });
  assert.equal(histories.filter((history) => history?.length > 0).length, planKeys.length);
});

test("the logo goes along with each mail, and nothing is loaded from elsewhere", async () => {
  for (const { html, attachments } of everyMail) {
    const { related, content } = attachments[0];
    assert.deepEqual([related, (await sharp(content).metadata()).width], [true, 520]);
    // The catcher puts each picture that came along in the place that names it.
    assert.deepEqual(html.match(/src="\w+|url\(/g), ['src="data']);
  }
});

test("mail about a change of date names the booked one until it is confirmed", async () => {
  const contact = { ...CONTACT, email: "moving@example.test" };
  const booked = await sendInquiry(server, {}, { contact });
  await admin.post(`${booked.path}/confirm`, { force: true });
  const { path } = await booked.revise({ date: `${YEAR}-09-03` }, { contact });
  await admin.patch(path, { status: "declined" });
  assert.match((await server.mailTo(contact.email, /^About your change/)).subject, /Jun 12/);
  await admin.post(`${path}/confirm`);
  assert.match((await server.mailTo(contact.email, /^Your change is/)).subject, /Sep 3/);
});

test("without a logo a mail has the name, and confirming an earlier version says so", async () => {
  await admin.patch("/admin/settings", { logoUrl: null, businessName: "Forno" });
  const contact = { ...CONTACT, email: "earlier@example.test" };
  const first = await sendInquiry(server, {}, { contact });
  await first.revise({ adults: 90 }, { contact });
  await admin.post(`${first.path}/confirm`, { force: true });
  const { text, html, attachments } = await server.mailTo(contact.email, /is confirmed/);
  assert.match(text, /latest revision is no part of it.*Guests: 60 adults/s);
  assert.deepEqual([attachments, /<img/.test(html), />Forno</.test(html)], [[], false, true]);
});
