import { LOGINS } from "../../dev/logins.js";
import { expect, test } from "./fixtures.js";

function keyboardOf(app) {
  const { page } = app;
  async function reach(name, role) {
    const control = app.control(name, role);
    await expect(control).toBeEnabled();
    for (let presses = 0; presses < 80; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press("Tab");
    }
    throw new Error(`Tab never reached ${name}.`);
  }
  const press = (name, role) =>
    reach(name, role).then(() => page.keyboard.press(role ? "Space" : "Enter"));
  const type = (name, text) => reach(name, "textbox").then(() => page.keyboard.type(text));

  return { press, type };
}

test("a guest can plan and send by keyboard alone", async ({ app, page }) => {
  const { press, type } = keyboardOf(app);
  await page.goto("/");
  await press("Plan an event");
  await press("Wedding", "radio");
  await press(/^Date/);
  await press("Next year");
  await press(/ 5, 20/);
  await press("Continue");
  await press("Venue not chosen yet", "switch");
  await press("Continue");
  await type("Adults", "50");
  await press("Continue");
  await press(/^Classico/, "radio");
  await press(/^Diavola/, "checkbox");
  await press("Continue");
  await press(/^Pizza truck/, "radio");
  await press("See estimate");
  await type("Name", "Maria");
  await type("Email", "maria@example.test");
  await type("Phone", "4045550188");
  await press("Send inquiry");
  await app.statusReads("Submitted");
});

test("a customer and the caterer can work by keyboard alone", async ({ app, page, server }) => {
  const { press, type } = keyboardOf(app);
  async function signIn(email) {
    await type("Email", `${email}\n`);
    await type("Six-digit code", await server.latestCode(email));
  }

  await page.goto("/account");
  await signIn(LOGINS.customer);
  await press(/^Proposal 1/);
  await app.sees(/^Page 1\./);
  await press("Go back");
  await press("Sign out");

  await signIn(LOGINS.caterer);
  await press(/^Open Admin/);
  await press(/^Marcus Holloway Corporate/);
  await press("Proposal");
  await press("Send proposal");
  await press("Confirm");
  await press("Confirm booking");
  await app.statusReads("Confirmed");
});
