import { fork } from "node:child_process";
import { once } from "node:events";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import App from "../../App.js";
import { createAdapters } from "../../adapters/index.js";
import { createServices } from "../../services/index.js";
import { createStores } from "../../stores/index.js";

configure({ asyncUtilTimeout: 30_000 });

export const server = {};
let serverProcess;
let services;
let crashes;

beforeEach(async () => {
  crashes = [];
  serverProcess = fork("test/phone/serverProcess.js");
  [server.url] = await once(serverProcess, "message");
});

afterEach(async () => {
  serverProcess.disconnect();
  await once(serverProcess, "exit");
  services.queryClient.clear();
  expect(crashes).toEqual([]);
});

/** Starts the app as its release entry does, on the fake phone and against the real server. */
export async function launch(firstWords = "Plan an event") {
  services = createServices({
    ...createAdapters({ apiUrl: `${server.url}/api` }),
    crashReports: { setEnabled() {}, report: (error) => crashes.push(error) },
  });
  render(<App services={services} stores={createStores(services)} />);
  await sees(firstWords);
}

export function quit() {
  screen.unmount();
  services.queryClient.clear();
}

/** A test of what only one platform does. */
export const testOn = (platform, ...rest) => Platform.OS === platform && test(...rest);

/** Lets the app answer something that the phone did. */
export const happens = (event) => act(async () => void event());

export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

export const fill = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function tap(...texts) {
  for (const text of texts) {
    const find = () => [...screen.queryAllByText(text), ...screen.queryAllByLabelText(text)].at(-1);
    await waitFor(() => expect(find()).toBeEnabled());
    await happens(() => fireEvent.press(find()));
  }
}

/** Gives the mail's `{code, link}`. */
export async function askForCode(email) {
  await tap("More", "Account");
  await fill("Email", email);
  await tap("Send me a code");
  await sees("Check your mail");
  serverProcess.send(email);
  return (await act(() => once(serverProcess, "message")))[0];
}

export async function signIn(email) {
  const { code } = await askForCode(email);
  await fill("Six-digit code", code);
}
