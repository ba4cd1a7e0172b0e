import { readFileSync } from "node:fs";
import { Platform } from "react-native";
import { createAdapters } from "../../adapters/index.js";
import { STATUS_TONES } from "../../constants/looks.js";
import { watchSummary } from "../../services/watchSummary.js";
import { phone } from "./fakes/phone.js";
import { installWatchApp, watchShows } from "./fakes/watch.js";

const PLAN = {
  id: "a",
  title: "Maria's wedding",
  eventType: "wedding",
  date: "2027-06-12",
  status: "submitted",
  label: "Submitted",
};
const CARD = {
  id: "a",
  eventType: "Wedding",
  date: "Sat, Jun 12, 2027",
  status: "Submitted",
  tone: "sky",
};

const { watchLink } = createAdapters({});

if (Platform.OS === "android") {
  test("Android starts without the watch's native module", () => expect(watchLink).toBeNull());
} else {
  test("the watch decodes a sent plan and a bare draft, and gets no title", () => {
    const draft = { id: "b", eventType: null, date: null, status: "draft", label: "Draft" };
    watchLink.send(watchSummary([PLAN, draft]));
    expect(watchShows()).toMatchObject({ cards: [CARD, { date: "No date yet" }] });
    expect(JSON.stringify(phone.watch.context)).not.toContain("Maria");
  });

  test("the watch has a color for every tone", () => {
    const tones = readFileSync("targets/watch/PlansView.swift", "utf8").match(/\w+(?=": Color)/g);
    expect(new Set(tones)).toEqual(new Set(Object.values(STATUS_TONES)));
  });

  test("a summary that a watch without the app refuses is sent once the app is installed", () => {
    jest.useFakeTimers();
    phone.watch.hasApp = false;
    watchLink.send(watchSummary([PLAN]));
    jest.runAllTimers();
    jest.useRealTimers();
    expect(phone.watch.context).toBeNull();
    installWatchApp();
    expect(watchShows()).toEqual({ cards: [CARD] });
  });
}
