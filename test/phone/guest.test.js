import { createHttpClient } from "../../config/httpClient.js";
import { LOGINS } from "../../dev/logins.js";
import { fill, happens, launch, quit, sees, server, signIn, tap, testOn } from "./driver.js";
import { phone } from "./fakes/phone.js";
import { changeNetwork } from "./fakes/system.js";
import { watchShows } from "./fakes/watch.js";

const WEDDING_NEXT_YEAR = ["Wedding", /^Date:/, "Next year", / 5, 20/];

const goOnline = (isOnline) =>
  happens(() => changeNetwork({ isConnected: isOnline, isInternetReachable: isOnline }));

beforeEach(() => launch());

test("a guest plans and prices an event, and what they send in airplane mode arrives once", async () => {
  await tap("Menu");
  await sees("Margherita");
  await tap("Partners", "Backlot Nine", "Use this venue", ...WEDDING_NEXT_YEAR, "Continue");
  await sees(/Sales tax: 8.9%/);
  await tap("Continue");
  await fill("Adults", "60");
  await tap("Continue", /^Festa/, "Margherita", "Continue", "Pizza truck", "Continue");
  await tap("Continue", "Continue");
  await sees("$2,265.12");
  await fill("Name", "Maria Rossi");
  await fill("Email", "maria@example.test");
  await fill("Phone", "404 555 0188");

  await goOnline(false);
  await tap("Send inquiry");
  await sees("Pending");
  quit();
  await launch("Pending");
  await goOnline(true);
  await sees("Submitted");

  await tap("More", "Privacy");
  await sees("Wedding at Backlot Nine");
  await tap("Go back");
  await signIn(LOGINS.caterer);
  await tap("Open Admin");
  await sees("Maria Rossi");
  const { token } = JSON.parse(phone.keychain.get("fornovia.session").value);
  const http = createHttpClient(`${server.url}/api`, { token: () => token });
  expect((await http.get("/admin/inquiries?q=Rossi")).items).toHaveLength(1);
});

testOn("ios", "the watch follows a plan as it changes", async () => {
  await tap("Plan an event", ...WEDDING_NEXT_YEAR);
  expect(watchShows().cards).toMatchObject([
    { eventType: "Wedding", date: expect.stringMatching(/ 5, 20/), status: "Draft" },
  ]);
});
