import { Linking } from "react-native";
import { LOGINS } from "../../dev/logins.js";
import { askForCode, happens, launch, quit, sees, server, tap } from "./driver.js";
import { tapLink } from "./fakes/system.js";

async function whileClosed(url, words) {
  quit();
  Linking.getInitialURL.mockResolvedValue(url);
  await launch(words);
}

async function whileOpen(url, words) {
  await happens(() => tapLink(url));
  await sees(words);
}

test.each([
  ["closed", whileClosed],
  ["open", whileOpen],
])("with the app %s, a link in our mail signs in or opens its screen", async (_state, follow) => {
  await launch();
  const { link } = await askForCode(LOGINS.caterer);
  await tap("Go back");
  await follow(link, /^This link signs you in/);
  await tap("Sign in");
  await sees("Open Admin");
  await follow(`${server.url}/admin/inquiries/holloway`, /holloway@example\.test/);
});
