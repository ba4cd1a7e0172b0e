import { formatDay, formatInstant, formatLongDay } from "@fornovia/domain/format.js";
import { describeDays } from "@fornovia/domain/kitchen/kitchenSheet.js";
import { CHANGE_IS_WAITING } from "@fornovia/domain/kitchen/prepSheet.js";
import { INK } from "../ink.js";
import {
  SMALL,
  WARNING,
  drawColumns,
  drawFigures,
  drawMasthead,
  drawRule,
  drawSold,
} from "./crewSheetParts.js";
import { MARGIN, WIDTH, renderPdf } from "./stationery.js";

const HALF = WIDTH / 2 - 10;
const LEFT = { x: MARGIN, width: HALF };
const RIGHT = { x: MARGIN + WIDTH - HALF, width: HALF };
const LABEL_WIDTH = 50;
const TITLE = { font: "display", size: 14, color: INK.tomato };

// Of two copies on a kitchen wall, the footer tells which is the later.
const footer = (name, now) => `${name}, as of ${formatInstant(now)}`;

const needsText = (needs, none) =>
  needs.length > 0
    ? [needs.map((need) => `• ${need}`).join("\n"), { ...WARNING, color: INK.text }]
    : [none, { color: INK.muted }];

// A right-to-left name would otherwise turn the phone or house number after it around.
const eachInItsOwnOrder = (list) => list?.replace(/[^, ][^,]*/g, "\u2068$&\u2069");

const labelledIn = ({ x, width }, { label, value } = {}) => [
  { x, width: LABEL_WIDTH, texts: [[label, { color: INK.muted }]] },
  { x: x + LABEL_WIDTH, width: width - LABEL_WIDTH, texts: [[eachInItsOwnOrder(value)]] },
];

function drawDetails(pen, rows) {
  for (let at = 0; at < rows.length; at += 2) {
    drawColumns(pen, [...labelledIn(LEFT, rows[at]), ...labelledIn(RIGHT, rows[at + 1])]);
  }
}

export const drawPrepSheet = (sheet, now) =>
  renderPdf(footer(`Prep sheet ${sheet.reference}`, now), (pen) => {
    const { dietaryNeeds, guestNotes, crewNote } = sheet;
    drawMasthead(pen, sheet.title, `Prep sheet for ${formatLongDay(sheet.date)}`);
    if (sheet.hasWaitingChange) pen.paragraph(CHANGE_IS_WAITING, { font: "bold" });
    drawColumns(pen, [
      {
        ...(guestNotes && LEFT),
        texts: [["Dietary needs", TITLE], needsText(dietaryNeeds, "None shared.")],
      },
      { ...RIGHT, texts: guestNotes ? [["The guest's notes", TITLE], [guestNotes]] : [] },
    ]);
    if (crewNote) {
      pen.heading("Note for the crew");
      pen.paragraph(crewNote);
    }

    pen.pdf.y += 10;
    drawFigures(pen, [sheet.departure, ...sheet.figures]);
    pen.pdf.y += 10;
    drawDetails(pen, sheet.details);
    drawSold(pen, sheet.sold);
  });

function drawEvent(pen, { title, date, times, size, dietaryNeeds, notes, hasWaitingChange }) {
  drawColumns(pen, [
    {
      ...LEFT,
      texts: [[formatDay(date), SMALL], [title, { font: "bold", size: 13 }], [size], [times]],
    },
    {
      ...RIGHT,
      texts: [
        needsText(dietaryNeeds, "No dietary needs shared."),
        [notes.join("\n")],
        [hasWaitingChange && CHANGE_IS_WAITING, { font: "bold" }],
      ],
    },
  ]);
  drawRule(pen, 6);
}

export const drawKitchenSheet = (sheet, now) =>
  renderPdf(footer("Kitchen sheet", now), (pen) => {
    drawMasthead(pen, "Kitchen sheet", describeDays(sheet));
    drawFigures(pen, sheet.figures);
    pen.heading(sheet.events.length > 0 ? "Events and dietary needs" : "Nothing is booked then");
    for (const event of sheet.events) drawEvent(pen, event);
    drawSold(pen, sheet.sold);
  });
