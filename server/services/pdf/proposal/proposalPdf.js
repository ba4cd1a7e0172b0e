import { writeFile } from "node:fs/promises";
import { stack } from "../boxes.js";
import { BREAK_COSTS, drawPages, paginate } from "../pageFlow.js";
import { renderPdf } from "../stationery.js";
import { closingBlocks, tailpiece } from "./closing.js";
import { coverBlocks } from "./cover.js";
import { MEASURE, TYPE, part, prose, section, text } from "./design.js";
import { menuLayouts } from "./menu.js";
import { priceBlocks } from "./price.js";

function noteBlocks(pen, { note, business }) {
  if (!note) return [];
  const signature = text(pen, business.name, { ...TYPE.name, width: MEASURE });
  return part(
    pen,
    "A note from us",
    [...prose(pen, note), { ...signature, gap: 7 }],
    BREAK_COSTS.row,
  );
}

const packageBlocks = (pen, { menuPackage: { name, inclusions } }) =>
  part(pen, "Your package", [
    stack([
      text(pen, name, { ...TYPE.strong, width: MEASURE }),
      text(pen, inclusions, { ...TYPE.body, width: MEASURE }),
    ]),
  ]);

const needsBlocks = (pen, { dietaryNeeds }) =>
  dietaryNeeds.length > 0
    ? part(pen, "Dietary needs noted", prose(pen, dietaryNeeds.join("\n\n")), BREAK_COSTS.row)
    : [];

/** The pages, with whichever layout of the menu and whichever ending fill them best. */
function pagesOf(pen, proposal, pictures) {
  const before = [...coverBlocks(pen, proposal, pictures), ...noteBlocks(pen, proposal)];
  const [menuPackage, needs] = [packageBlocks(pen, proposal), needsBlocks(pen, proposal)];
  const after = [
    ...section(pen, "Your price", priceBlocks(pen, proposal)),
    ...part(pen, "Terms", prose(pen, proposal.terms)),
    ...section(pen, "What happens next", closingBlocks(pen, proposal)),
  ];
  const endings = [[], [tailpiece(pen, proposal)]];

  let best = { cost: Infinity };
  for (const layout of menuLayouts(pen, proposal, pictures)) {
    const menu = section(pen, "Your menu", [...menuPackage, ...layout.blocks, ...needs]);
    for (const ending of endings) {
      const { pages, cost } = paginate([...before, ...menu, ...after, ...ending]);
      if (cost + layout.cost < best.cost) best = { pages, cost: cost + layout.cost };
    }
  }
  return best.pages;
}

export const drawProposal = (proposal, pictures) =>
  renderPdf(proposal.footer, (pen) => drawPages(pen.pdf, pagesOf(pen, proposal, pictures)));

export const writeProposal = async (proposal, pictures, file) =>
  writeFile(file, await drawProposal(proposal, pictures), { flush: true });
