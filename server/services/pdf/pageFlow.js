// Shares a document's blocks out evenly over its pages, where filling each in turn would leave the
// last one nearly blank. A block is a box that may also have:
//   gap        the space above it, which the top of a page drops
//   give       how much that space may grow
//   stretch    how much the block itself may grow, which `draw` gets as its third value
//   breakCost  how bad it is to start a page with it
//   header     a box for the top margin, if a page does start with it
import { MARGIN, PAGE } from "./stationery.js";

export const BREAK_COSTS = { section: 0, part: 0.15, row: 0.5, line: 0.8, never: Infinity };

const PAGE_COST = 0.4;
// What is left empty costs little at first. This much is as bad as a break within a paragraph.
const BAD_EMPTINESS = 160;
const BOTTOM = PAGE.height - MARGIN - 6;

const PLAIN_BLOCK = { gap: 0, give: 0, stretch: 0, breakCost: BREAK_COSTS.never };

/** Each page that could start with this block, the shortest first. The first page has no top margin. */
function* pagesFrom(blocks, from) {
  const top = from === 0 ? 0 : MARGIN;
  let spare = BOTTOM - top + blocks[from].gap;
  let growth = -blocks[from].give;
  for (let to = from + 1; to <= blocks.length; to++) {
    const { gap, height, give, stretch } = blocks[to - 1];
    spare -= gap + height;
    growth += give + stretch;
    const breakCost = blocks[to]?.breakCost ?? 0;
    if (breakCost === BREAK_COSTS.never) continue;

    const emptiness = Math.max(0, spare - growth);
    // Blocks that can't be parted must go somewhere, even if they run over.
    const overrun = Math.max(0, -spare);
    const grown = spare > 0 ? Math.min(1, spare / growth) : 0;
    const fitCost =
      overrun > 0 ? 1000 + overrun : (emptiness / BAD_EMPTINESS) ** 3 + grown ** 2 / 10;
    yield { from, to, top, grown, cost: PAGE_COST + breakCost + fitCost };
    if (overrun > 0) return;
  }
}

/** The `pages` of least `cost`. */
export function paginate(parts) {
  const blocks = parts.map((part) => ({ ...PLAIN_BLOCK, ...part }));
  const bestUpTo = [{ cost: 0, pages: [] }];
  for (let from = 0; from < blocks.length; from++) {
    const before = bestUpTo[from];
    for (const page of before ? pagesFrom(blocks, from) : []) {
      const cost = before.cost + page.cost;
      if (cost >= bestUpTo[page.to]?.cost) continue;
      const pages = [...before.pages, { ...page, blocks: blocks.slice(from, page.to) }];
      bestUpTo[page.to] = { cost, pages };
    }
  }
  return bestUpTo[blocks.length];
}

export function drawPages(pdf, pages) {
  for (const { from, top, grown, blocks } of pages) {
    if (from > 0) pdf.addPage();
    blocks[0].header?.draw(MARGIN, MARGIN - 22);
    let y = top;
    for (const block of blocks) {
      if (block !== blocks[0]) y += block.gap + block.give * grown;
      block.draw(MARGIN, y, block.stretch * grown);
      y += block.height + block.stretch * grown;
    }
  }
}
