import { LOGINS } from "../../dev/logins.js";
import { askForCode, fill, launch, quit, sees, tap } from "./driver.js";

beforeEach(() => launch());

test("the code step outlasts the app, and takes a pasted link", async () => {
  const { link } = await askForCode(LOGINS.caterer);
  quit();
  await launch();
  await tap("More", "Account");
  await fill("Six-digit code", link);
  await sees("Open Admin");
});
