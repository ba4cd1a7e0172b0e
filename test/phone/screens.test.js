import { LOGINS } from "../../dev/logins.js";
import { fill, launch, sees, signIn, tap } from "./driver.js";

beforeEach(() => launch());

test("a guest browses, plans, prices and sends an inquiry", async () => {
  await tap("Menu");
  await sees("Margherita");
  await tap(
    "Partners",
    "Backlot Nine",
    "Use this venue",
    "Wedding",
    /^Date:/,
    "Next year",
    / 5, 20/,
    "Continue",
  );
  await sees(/Sales tax: 8.9%/);
  await tap("Continue");
  await fill("Adults", "60");
  await tap(
    "Continue",
    /^Festa/,
    "Margherita",
    "Continue",
    "Pizza truck",
    "Continue",
    "Continue",
    "Continue",
  );
  await sees("$2,265.12");
  await fill("Name", "Maria Rossi");
  await fill("Email", "maria@example.test");
  await fill("Phone", "404 555 0188");
  await tap("Send inquiry");
  await sees("We have your inquiry");
  await tap("Go back", "Plans");
  await sees("Submitted");
  await tap("More", "Privacy");
  await sees("Wedding at Backlot Nine");
  await tap("Go back", "My Celebrations", "Add a date");
  await sees("Remind me");
});

test("the caterer books an inquiry, and opens each Admin screen", async () => {
  await signIn(LOGINS.caterer);
  await tap(
    "Open Admin",
    "By month",
    "Marcus Holloway",
    "Proposal",
    "Send proposal",
    "Confirm",
    "Confirm booking",
    "Prep sheet",
  );
  await sees("Pizzas");
  await tap("Go back", "Go back");

  const visits = [
    [["Phone inquiry"], "Event and date"],
    [["Calendar", "Reserve a time"], "Start date"],
    [["Show in your own calendar"], "Copy address"],
    [["Manage", "Erase a customer"], "Find their records"],
    [["Base"], "Try an address"],
    [["Sales tax", "Import a tax table"], "Choose a file"],
    [["Go back", "Dishes and their photos", "Diavola"], "Change photo"],
  ];
  for (const [taps, text] of visits) {
    await tap(...taps);
    await sees(text);
    await tap("Go back");
  }
});
