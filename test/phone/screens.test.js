import { fork } from "node:child_process";
import { once } from "node:events";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import App from "../../App.js";
import PdfPages from "../../Components/pdf/PdfPages.js";
import { device } from "../../adapters/device.js";
import { sessionVault } from "../../adapters/sessionVault.js";
import { storage } from "../../adapters/storage.js";
import { LOGINS } from "../../dev/logins.js";
import { createRecordingNotifier } from "../../dev/standIns/recordingNotifier.js";
import { createServices } from "../../services/index.js";
import { createStores } from "../../stores/index.js";

// The presets have no network, so requests go through axios's build for Node.
jest.mock("axios", () =>
  process.getBuiltinModule("module").createRequire(`${process.cwd()}/`)("axios"),
);
jest.mock("../../Components/pdf/PdfPages.js", () => jest.fn(() => null));
configure({ asyncUtilTimeout: 30_000 });

let server;
let services;
let stores;

beforeEach(async () => {
  server = fork("test/phone/serverProcess.js");
  const [url] = await once(server, "message");
  await AsyncStorage.clear();
  const adapters = {
    apiUrl: `${url}/api`,
    device,
    sessionVault,
    storage,
    files: { shareLabel: "Share", clearCopies() {} },
    notifier: createRecordingNotifier(),
    crashReports: { setEnabled() {}, report: (error) => expect(error).toBeUndefined() },
  };
  services = { ...createServices(adapters), connectLive: () => () => {} };
  stores = createStores(services);
  render(<App services={services} stores={stores} />);
  await screen.findByText("Plan an event");
});

afterEach(async () => {
  server.disconnect();
  await once(server, "exit");
  services.queryClient.clear();
});

const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function tap(...texts) {
  for (const text of texts) {
    const find = () => [...screen.queryAllByText(text), ...screen.queryAllByLabelText(text)].at(-1);
    await waitFor(() => expect(find()).toBeEnabled());
    await act(async () => fireEvent.press(find()));
  }
}

async function signIn(email) {
  await tap("More", "Account");
  await fill("Email", email);
  await tap("Send me a code");
  await sees("Check your mail");
  server.send(email);
  const [code] = await act(() => once(server, "message"));
  await fill("Six-digit code", code);
}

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

test("a customer opens their document", async () => {
  await signIn(LOGINS.customer);
  await tap(/^Proposal 1/);
  await waitFor(() => expect(atob(PdfPages.mock.lastCall[0].base64)).toMatch(/^%PDF/));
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
