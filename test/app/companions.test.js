import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { STATUS_TONES } from "../../constants/looks.js";
import { iconsInUse } from "../../scripts/iconsInUse.js";
import { watchSummary } from "../../services/watchSummary.js";

const swift = (name) => readFileSync(`targets/watch/${name}.swift`, "utf8");
const fieldsOf = (struct) =>
  swift("Summary")
    .match(new RegExp(`struct ${struct}\\b[^}]+`))[0]
    .match(/(?<=let )\w+: \S+/g);

test("the watch's Swift fields are the JSON's, which holds nothing personal", () => {
  const summary = watchSummary([
    {
      id: "a",
      title: "Maria's wedding",
      eventType: "wedding",
      date: "2027-06-12",
      status: "submitted",
      label: "Submitted",
    },
  ]);
  assert.deepEqual(summary, {
    cards: [
      {
        id: "a",
        eventType: "Wedding",
        date: "Sat, Jun 12, 2027",
        status: "Submitted",
        tone: "sky",
      },
    ],
  });
  assert.deepEqual(fieldsOf("Summary"), ["cards: [Card]"]);
  assert.deepEqual(
    fieldsOf("Card"),
    Object.keys(summary.cards[0]).map((name) => `${name}: String`),
  );
  assert.deepEqual(
    new Set(swift("PlansView").match(/\w+(?=": Color)/g)),
    new Set(Object.values(STATUS_TONES)),
  );
});

test("the icon font has every icon in use (else run `npm run assets`)", () => {
  assert.deepEqual(JSON.parse(readFileSync("assets/fonts/icons.json")), iconsInUse());
});
