import { LOGINS } from "../../dev/logins.js";
import { launch, sees, signIn, tap } from "./driver.js";
import { WHOLE_PDF, shownPdf } from "./shownPdf.js";

beforeEach(async () => {
  await launch();
  await signIn(LOGINS.caterer);
  await tap("Open Admin");
});

test("the caterer previews and sends a proposal, then books it", async () => {
  await tap("Inbox", "Marcus Holloway", "Proposal", "Preview");
  expect((await shownPdf()).content).toMatch(WHOLE_PDF);
  await tap("Send proposal", "Confirm", "Confirm booking");
  await tap("Final count", "More adults", "Confirm final count");
  await sees("Final count saved.");
  await tap("Prep sheet");
  await sees("Pizzas");
});

test("the caterer works through Today", async () => {
  await tap("Nudge: Noémie Delacroix", "Send nudge");
  await sees(/Your nudge is on its way/);
  await tap("Answer: Priya Desai", "Hold this date", "Hold the date");
  await sees(/^Held until/);
});

test("each Admin screen opens", async () => {
  const visits = [
    [["Phone inquiry"], "Who is calling"],
    [["Calendar", "Reserve a time"], "Start date"],
    [["Show in your own calendar"], "Copy address"],
    [["Kitchen sheet", "30 days"], "Other dishes"],
    [["Manage", "Erase a customer"], "Find their records"],
    [["Colleagues"], "Signed in"],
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
