import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { renderPdf } from "../../server/services/pdf/stationery.js";
import { pdfText, piecesOn, readPages } from "../support/pdfText.js";
import { between, holds } from "../support/properties.js";

const printed = async (draw) => pdfText(await renderPdf("Footer", draw));

for (const font of ["display", "body", "bold"]) {
  test(`the ${font} face prints emoji and other scripts, with numbers the right way round`, async () => {
    const lines = [
      "No 🥜 or 🦐",
      "김민준",
      "花生过敏",
      "さくら",
      "Иван Ελένη",
      "राम",
      "محمد ١٢٣",
      "יש 120 אורחים בשעה 17:30",
    ];
    assert.equal(
      await printed((pen) => pen.paragraph(lines.join("\n"), { font })),
      `${lines.join(" ")} Footer Page 1 of 1`,
    );
  });
}

/** Each line's pieces from left to right. pdf.js gives a piece's own letters in reading order. */
async function linesSeen(text, look) {
  const pdf = await renderPdf("Footer", (pen) => pen.paragraph(text, look));
  const pieces = (await readPages(pdf, piecesOn))[0].slice(0, -2);
  return [...new Set(pieces.map(({ y }) => y))].map((baseline) =>
    pieces.filter(({ y }) => y === baseline).sort((one, other) => one.x - other.x),
  );
}

const wordsOf = (line) => line.flatMap(({ text }) => text.trim().split(" "));

const [ONE, TWO, THREE, NAME, DIGITS] = ["אחת", "שתיים", "שלוש", "محمد", "١٢٣"];

test("mixed text is in Unicode's order, with its brackets mirrored", async () => {
  const orders = [
    [`For ${ONE} ${TWO} today`, ["For", TWO, ONE, "today"]],
    [`${ONE} Pizza Festa ${TWO}!`, ["!", TWO, "Pizza", "Festa", ONE]],
    [`${ONE} (${TWO}) ${THREE}?!`, ["!?", THREE, "(", TWO, ")", ONE]],
    [`${ONE} 17:30 ${TWO} $45`, ["$45", TWO, "17:30", ONE]],
    [`For ${ONE} 🍕 ${TWO}`, ["For", TWO, "🍕", ONE]],
    [`${NAME} ${DIGITS} ${ONE}`, [ONE, DIGITS, NAME]],
  ];
  for (const [text, seen] of orders) assert.deepEqual((await linesSeen(text)).map(wordsOf), [seen]);
});

test("a right-to-left paragraph keeps its direction on each line, and hangs from the right", async () => {
  const words = Array.from({ length: 60 }, (_word, at) => [ONE, `w${at}`, TWO, THREE, "x"][at % 5]);
  const lines = await linesSeen(words.join(" "), { width: 130 });
  assert.ok(lines.some((line) => /\w/.test(wordsOf(line).at(-1))));
  assert.deepEqual(
    lines.flatMap((line) => wordsOf(line).reverse()),
    words,
  );
  const rightEdges = lines.map((line) => line.at(-1).x + line.at(-1).width);
  assert.ok(Math.max(...rightEdges) - Math.min(...rightEdges) < 1);
});

test("a word that is wider than its column breaks, and loses nothing", async () => {
  const lines = await linesSeen("W".repeat(100), { width: 100 });
  assert.equal(lines.flatMap(wordsOf).join(""), "W".repeat(100));
  assert.ok(lines.every(([{ width }]) => width <= 100));
});

test("a line is as tall in any script, and an empty one keeps its place", () =>
  printed(({ heightOf }) =>
    assert.equal(heightOf("a 김\n🍕\n\nمحمد").toFixed(2), (4 * heightOf("a")).toFixed(2)),
  ));

test("text keeps its font over a page break", async () => {
  const text = await printed((pen) =>
    pen.paragraph("김\n".repeat(60) + "땅콩 🥜 nuts ".repeat(900)),
  );
  assert.deepEqual(
    ["김", "땅", "콩", "🥜", "nuts"].map((part) => text.split(part).length - 1),
    [60, 900, 900, 900, 900],
  );
});

test("any mix of letters and marks takes the height that was measured for it", () => {
  const blocks = [0x20, 0x300, 0x400, 0x590, 0x600, 0x900, 0x2000, 0x3000, 0xac00, 0x1f3c0];
  const word = fc
    .tuple(fc.constantFrom(...blocks), fc.array(between(0, 94), { minLength: 1 }))
    .map(([block, places]) => String.fromCodePoint(...places.map((place) => block + place)));
  return printed(({ pdf, write, heightOf }) =>
    holds(fc.array(word), (words) => {
      const look = { width: 170, y: 0 };
      write(words.join(""), look);
      assert.equal(pdf.y, heightOf(words.join(""), look));
    }),
  );
});
