import { blocks, drawn, filled } from "../support/pictures.js";
import { expect, test } from "./fixtures.js";

test("the caterer's logo, photo, words and answers reach a guest, offline too", async ({
  caterer,
  anotherDevice,
}) => {
  await caterer.page.goto("/admin?section=manage");
  await caterer.tap(/^Your look/);
  await caterer.pickFile("Choose a logo", await drawn(400, 200, blocks("black", "green")));
  await caterer.pickFile("Choose a photo", await drawn(400, 300, filled("white")));
  await caterer.fill({ Headline: "Fire and flour", "About you": "Since 1998.\nStill at it." });
  await caterer.tap("Save");
  await caterer.tap(/^Questions and answers/);
  await caterer.tap("Add question");
  await caterer.fill({ Question: "Do you bring tables?", Answer: "Two long ones." });
  await caterer.tap("Save");
  await caterer.tap("Reorder");
  await caterer.tap("Move Do you bring tables? to the top");
  await expect
    .poll(async () => (await caterer.api.get("/questions"))[0].question)
    .toBe("Do you bring tables?");

  const guest = await anotherDevice();
  await guest.page.goto("/", { waitUntil: "networkidle" });
  await expect(guest.page).toHaveTitle("Fornovia · Fire and flour");
  await expect(guest.control("Fire and flour", "heading")).toBeVisible();
  await expect(guest.control("Fornovia", "img")).toHaveAttribute("src", /logo-small/);
  await expect(guest.page.locator("img[src*=hero-small]")).toHaveJSProperty("naturalWidth", 840);

  await guest.page.context().setOffline(true);
  await guest.tap("Questions and answers");
  await guest.sees("Still at it.");
  await guest.tap("Do you bring tables?");
  await guest.sees("Two long ones.");

  // A photo that was never loaded leaves its icon, and no broken picture.
  await guest.tap("Go back");
  await guest.tap("Menu", "tab");
  await guest.sees("San Marzano");
  await expect(guest.page.locator("img[src$='margherita.webp']")).toHaveCount(0);
});
