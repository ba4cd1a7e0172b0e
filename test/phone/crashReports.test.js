import { flush } from "@sentry/react-native";
import { NativeModules, Platform } from "react-native";
import { createCrashReports } from "../../adapters/crashReports.js";
import config from "../../app.config.js";

// Sentry looks for its native side as it loads, and would hand every report to it.
jest.mock("@sentry/react-native", () => {
  require("react-native").NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    disableNativeFramesTracking() {},
  };
  return jest.requireActual("@sentry/react-native");
});

test("only scrubbed reports leave, with consent, and Sentry's native side never starts", async () => {
  const sent = [];
  globalThis.fetch = async (_url, { body }) => {
    sent.push(JSON.parse(body.split("\n").at(-1)));
    return { status: 200, headers: new Map() };
  };
  async function crash(reports, wanted, error) {
    reports.setEnabled(wanted);
    reports.report(error);
    await flush();
  }

  const reports = createCrashReports("http://key@127.0.0.1/1");
  await crash(createCrashReports(undefined), true, new EvalError("Maria"));
  await crash(reports, false, new URIError("Maria"));
  await crash(reports, true, new TypeError("Maria"));
  await crash(reports, false, new RangeError("Maria"));

  expect(NativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled();
  expect(sent).toMatchObject([
    {
      release: `com.fornovia.app@${config.version}+1`,
      contexts: { os: { name: Platform.OS } },
      exception: { values: [{ type: "TypeError", stacktrace: { frames: expect.any(Array) } }] },
    },
  ]);
  expect(JSON.stringify(sent)).not.toContain("Maria");
});
