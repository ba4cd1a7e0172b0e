import "./fakes/calendar.js";
import "./fakes/files.js";
import "./fakes/notifications.js";
import "./fakes/system.js";
import "./fakes/watch.js";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { resetPhone } from "./fakes/phone.js";

beforeEach(async () => {
  jest.clearAllMocks();
  resetPhone();
  await AsyncStorage.clear();
});

// The libraries' own mocks, for what only a real phone has.
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Nothing is laid out here, so a list is told how large it and its rows are.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(100),
  };
});

// The presets have no network, so requests and sockets go through the libraries' builds for Node.
const mockForNode = (name) =>
  process.getBuiltinModule("module").createRequire(`${process.cwd()}/`)(name);
jest.mock("socket.io-client", () => mockForNode("socket.io-client"));
jest.mock("axios", () => {
  const axios = mockForNode("axios");
  const { phone } = require("./fakes/phone.js");
  axios.defaults.adapter = (request) =>
    phone.network.isConnected
      ? axios.getAdapter("http")(request)
      : Promise.reject(new axios.AxiosError("Network Error", "ERR_NETWORK", request));
  return axios;
});

// Outside a release, Expo asks the bundler for the page that Android shows PDFs in.
jest.mock("react-native/Libraries/Core/Devtools/getDevServer", () => ({
  default: () => ({ url: "http://localhost:8081/" }),
}));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-constants", () => ({ expoConfig: require("../../app.config.js").default }));
jest.mock("expo-crypto", () => ({ getRandomValues: require("node:crypto").randomFillSync }));
