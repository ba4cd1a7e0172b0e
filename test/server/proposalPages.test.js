// The proposal's pages, judged as a reader gets them: by their text's places and by their ink.
import assert from "node:assert/strict";
import { test } from "node:test";
import { MENU_CATEGORIES } from "@fornovia/domain/labels.js";
import { draftProposal, priceProposal } from "@fornovia/domain/prices/proposal.js";
import sharp from "sharp";
import { MENU, PACKAGES } from "../../dev/sample/menu.js";
import { seededRandom } from "../../dev/seededRandom.js";
import { proposalContent } from "../../server/services/pdf/proposal/content.js";
import { drawProposal } from "../../server/services/pdf/proposal/proposalPdf.js";
import { MARGIN, PAGE } from "../../server/services/pdf/stationery.js";
import { dayIn, withDesk } from "../support/deskInProcess.js";
import { CONTACT, needing, someInquiry } from "../support/examples.js";
import { piecesOn, readPages, textOf } from "../support/pdfText.js";
import { drawn, filled } from "../support/pictures.js";

const SHAPES = 30;
const GREETING = "Dear Mia,";
const FOOTER_TOP = PAGE.height - MARGIN;
const WORDS = MENU.flatMap(({ description }) => description.split(" "));
const PHOTO = await sharp(await drawn(8, 6, filled("teal")))
  .jpeg()
  .toBuffer();

const listOf = (length, make) => Array.from({ length }, (_item, at) => make(at));

/** The first has the most of everything, and the second the least. */
function someProposal({ repo, inquiries }, number) {
  const random = seededRandom(`proposal ${number}`);
  const amount = (least, usual, most) =>
    [most, least][number] ??
    Math.floor(random(least, random.pick([least, usual, usual, most]) + 1));
  const words = (...lengths) =>
    listOf(500, () => random.pick(WORDS) + (random() < 0.02 ? "\n\n" : " "))
      .join("")
      .slice(0, amount(...lengths))
      .trim();
  const name = () => words(8, 25, 120).replaceAll("\n", "");
  const photoShare = random.pick([0, 0.6, 1, 1]);
  const photo = () => (random() < photoShare ? "photo" : null);

  const includedCategories = Object.keys(MENU_CATEGORIES);
  const dishes = listOf(amount(0, 14, 30), (at) => ({
    ...MENU[at],
    ...{ name: name(), category: random.pick(includedCategories) },
    ...{ description: words(0, 100, 600), photoUrl: photo() },
  }));
  dishes.forEach(repo.menu.save);
  repo.packages.save({ ...PACKAGES[1], name: name(), maxDishes: 30, includedCategories });
  repo.settings.update({ businessName: name(), logoUrl: photo(), heroPhotoUrl: photo() });
  const request = someInquiry(
    {
      ...{ title: name(), venueName: name(), dishIds: dishes.map(({ id }) => id) },
      address: { street: name(), city: name(), state: "GA", zip: random.pick(["30308", "00000"]) },
      ...needing(...listOf(amount(0, 3, 40), () => words(5, 30, 80))),
    },
    { contact: { ...CONTACT, name: name() } },
  );
  const deal = repo.deals.find(inquiries.receive(request, request).inquiry.dealId);
  const [inquiry] = deal.inquiries;

  const today = dayIn(0);
  const line = () => ({ label: name(), qty: random.pick([1, 60]), unitCents: 450 });
  const draft = {
    ...draftProposal(inquiry, repo.settings.read(), today),
    ...{ note: words(0, 400, 1990).replace(/^./, `${GREETING}\n\n$&`), terms: words(0, 400, 2000) },
    lines: listOf(amount(1, 12, 100), line),
  };
  return proposalContent(
    { deal, plan: inquiry.plan, draft, quote: priceProposal(draft, inquiry), version: 1, today },
    { repo, uploads: { pictureFile: (url) => url } },
  );
}

/** The height of the tallest stretch above the footer that has no ink. */
async function tallestBlank(page, { canvasFactory }) {
  const scale = 0.25;
  const viewport = page.getViewport({ scale });
  const { canvas, context } = canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  const rows = listOf(Math.floor(FOOTER_TOP * scale), (y) =>
    context.getImageData(0, y, viewport.width, 1).data.some((level) => level < 250) ? "#" : " ",
  );
  return (
    Math.max(
      ...rows
        .join("")
        .split("#")
        .map(({ length }) => length),
    ) / scale
  );
}

const overlap = (one, other) =>
  Math.abs(one.y - other.y) < Math.min(one.height, other.height) &&
  Math.max(one.x, other.x) + 1 < Math.min(one.x + one.width, other.x + other.width);

const isInMargins = ({ x, y, width }) =>
  x >= MARGIN - 1 && x + width <= PAGE.width - MARGIN + 1 && y < FOOTER_TOP;

const squeezed = (text) => text.replace(/\s/g, "");

function assertHolds(pages, parts) {
  const text = squeezed(textOf(pages.flatMap(({ pieces }) => pieces)));
  for (const part of parts) assert.ok(text.includes(squeezed(part)), part);
}

const proposals = [];
await withDesk((desk) => proposals.push(...listOf(SHAPES, (at) => someProposal(desk, at))));

test("a proposal of any shape has its event and total first, and no page that is a third empty", async () => {
  for (const [number, proposal] of proposals.entries()) {
    const { title, facts, total, menu, dietaryNeeds, priceRows } = proposal;
    const pages = await readPages(
      await drawProposal(proposal, new Map([["photo", PHOTO]])),
      async (page, pdf) => ({
        // Without the footer's two.
        pieces: (await piecesOn(page)).slice(0, -2),
        blank: await tallestBlank(page, pdf),
      }),
    );

    assertHolds(
      [pages[0]],
      [title, ...facts.map(({ value }) => value), total.label + total.amount],
    );
    assertHolds(pages, [
      ...menu.map(({ name, description }) => name + description),
      ...dietaryNeeds,
      ...priceRows.map(({ label, detail, amount }) => label + detail + amount),
    ]);
    pages.forEach(({ pieces, blank }, at) => {
      const where = `Shape ${number}, page ${at + 1}`;
      const isMisplaced = (piece) =>
        !isInMargins(piece) || pieces.some((other) => other !== piece && overlap(piece, other));
      assert.ok(blank < PAGE.height / 3, `${where} has ${blank} points blank`);
      assert.deepEqual(pieces.filter(isMisplaced), [], where);
      assert.notEqual(textOf(pieces.slice(-1)).trim(), GREETING, where);
    });
  }
});
