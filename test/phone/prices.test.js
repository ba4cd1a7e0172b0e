import { LOGINS } from "../../dev/logins.js";
import { fill, launch, sees, signIn, tap } from "./driver.js";

test("the caterer tries a rule before saving it, and puts the add-ons in order", async () => {
  await launch();
  await signIn(LOGINS.caterer);
  await tap("Open Admin", "Manage", "Price rules", "Add rule", "Weekend minimum");
  await fill("Amount", "2000");
  await tap("Try a price");
  await fill("Adults", "50");
  await sees(/\$900 more food, or 40 more guests/);
  await tap("Staff, plates and add-ons", "Tray of wings", "More tray of wings");
  await sees(/\$730 more food/);
  await tap("Close", "Save");
  await sees("Saved.");

  await tap("Go back", "Add-ons", "Reorder", "Move Tray of wings to the top");
  await sees("Tray of wings is number 1 of 5.");
});
