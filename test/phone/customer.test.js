import { fireEvent, waitFor } from "@testing-library/react-native";
import { Linking, NativeModules } from "react-native";
import { LOGINS } from "../../dev/logins.js";
import { happens, launch, quit, sees, signIn, tap, testOn } from "./driver.js";
import { cachedFiles } from "./fakes/files.js";
import { phone } from "./fakes/phone.js";
import { WHOLE_PDF, shownPdf } from "./shownPdf.js";

beforeEach(async () => {
  await launch();
  await signIn(LOGINS.customer);
});

test("a customer signs in, reads and shares their document, and leaves nothing behind", async () => {
  await tap("Add to my calendar");
  expect(phone.eventEditor).toMatchObject({
    startDate: expect.stringMatching(/T2[12]:00/),
    timeZone: "America/New_York",
    location: expect.any(String),
  });

  quit();
  await launch();
  await tap("More", "Account", /^Proposal 1/);
  const { content } = await shownPdf();
  expect(content).toMatch(WHOLE_PDF);
  await tap("Share");
  expect(phone.shared).toMatchObject([
    { name: expect.stringMatching(/^Proposal 1.*\.pdf$/), text: content },
  ]);

  await tap("Go back", "Sign out");
  await sees("Send me a code");
  await waitFor(() => expect([phone.keychain.size, cachedFiles()]).toEqual([0, []]));
});

testOn("ios", "the web view loads only the document, and says when it can't", async () => {
  await tap(/^Proposal 1/);
  const { view } = await shownPdf();
  const tell = (name, nativeEvent) =>
    happens(() => fireEvent(view, name, { nativeEvent, persist() {}, isDefaultPrevented() {} }));

  await tell("shouldStartLoadWithRequest", { url: view.props.newSource.uri, lockIdentifier: 1 });
  await tell("shouldStartLoadWithRequest", { url: "https://example.test/", lockIdentifier: 2 });
  expect(NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.calls).toEqual([
    [true, 1],
    [false, 2],
  ]);
  expect(Linking.openURL.mock.calls).toEqual([["https://example.test/"]]);

  await tell("loadingError", { code: -1100 });
  await sees("This PDF can't be shown here");
  expect(cachedFiles()).toEqual([]);
});
