import { Linking } from "react-native";
import { LOGINS } from "../../dev/logins.js";
import { askForCode, fill, happens, launch, quit, sees, tap } from "./driver.js";
import { tapLink } from "./fakes/system.js";

beforeEach(() => launch());

test("the code step outlasts the app, and takes a pasted link", async () => {
  const { link } = await askForCode(LOGINS.caterer);
  quit();
  await launch();
  await tap("More", "Account");
  await fill("Six-digit code", link);
  await sees("Open Admin");
});

test("the mailed link opens the app, whether it is running or not", async () => {
  const { link } = await askForCode(LOGINS.caterer);
  await tap("Go back");
  await happens(() => tapLink(link));
  await sees("Finish signing in");
  await tap("Go back");

  quit();
  Linking.getInitialURL.mockResolvedValue(link);
  await launch("Finish signing in");
  await tap("Sign in");
  await sees("Open Admin");
});
