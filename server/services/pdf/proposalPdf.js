import { formatLongDay, formatMoney } from "@fornovia/domain/format.js";
import { dishRows, planRows } from "@fornovia/domain/plans/summaries.js";
import { quoteRows } from "@fornovia/domain/prices/quoteRows.js";
import { heavyJob } from "../heavyJobs/heavyJob.js";
import { INK, MARGIN, WIDTH, renderPdf } from "./stationery.js";

const LABEL = { width: 220 };
const DETAIL = { x: MARGIN + LABEL.width + 12, width: 170, color: INK.muted };
const TOTAL = { x: MARGIN + 16, width: WIDTH - 32, font: "bold", color: INK.white };
const ROW_HEIGHT = 22;
const TOTAL_HEIGHT = 44;

function drawPriceRow({ pdf, write, heightOf, makeRoom }, { label, detail, amount }, roomBelow) {
  const height = Math.max(heightOf(label, LABEL), heightOf(detail, DETAIL));
  makeRoom(height + 8 + roomBelow);
  const top = pdf.y + 3;
  write(label, { ...LABEL, y: top });
  write(detail, { ...DETAIL, y: top });
  write(amount, { font: "bold", align: "right", y: top });
  pdf.y = top + height + 3;
  pdf
    .moveTo(MARGIN, pdf.y)
    .lineTo(MARGIN + WIDTH, pdf.y)
    .lineWidth(0.5)
    .stroke(INK.rule);
}

function drawPrice(pen, figures) {
  const { pdf, write } = pen;
  const rows = quoteRows(figures);
  // The last row keeps the total company, so that it never stands alone on a page.
  for (const row of rows) drawPriceRow(pen, row, row === rows.at(-1) ? TOTAL_HEIGHT + 10 : 0);
  const top = pdf.y + 10;
  pdf.roundedRect(MARGIN, top, WIDTH, TOTAL_HEIGHT, 10).fill(INK.tomato);
  write(figures.partial ? "Total before travel" : "Total", { ...TOTAL, size: 13, y: top + 13 });
  write(formatMoney(figures.totalCents), { ...TOTAL, size: 20, align: "right", y: top + 8 });
  pdf.y = top + TOTAL_HEIGHT + 4;
}

export function drawProposal({ plan, customer, draft, figures, version, settings, today }) {
  const { businessName, businessPhone, businessEmail } = settings;
  return renderPdf(`Proposal ${version} for ${formatLongDay(plan.date)}`, (pen) => {
    pen.banner(
      businessName,
      ["Catering proposal", businessPhone, businessEmail].filter(Boolean).join("   ·   "),
    );
    pen.paragraph(plan.title, { font: "display", size: 19 });
    pen.paragraph(`Prepared for ${customer.name}, ${customer.email}, ${customer.phone}`);
    pen.paragraph(
      `Proposal ${version} of ${formatLongDay(today)}. Valid until ${formatLongDay(draft.validUntil)}.`,
      { color: INK.muted },
    );
    if (draft.note) pen.paragraph(draft.note);

    pen.heading("Your event");
    pen.rows(planRows(plan, { without: ["Dishes", "Payment", "Notes"] }));
    if (plan.dishes.length > 0) {
      pen.heading("Your menu");
      pen.rows(dishRows(plan));
    }

    // A short price table moves to the next page whole, rather than break.
    pen.heading("Price", (figures.lines.length + 2) * ROW_HEIGHT + TOTAL_HEIGHT + 10);
    drawPrice(pen, figures);

    pen.heading("Terms");
    if (draft.terms) pen.paragraph(draft.terms, { size: 10 });
    pen.paragraph(
      "This proposal is not an invoice or a contract. Your date is held once we confirm the booking.",
      { size: 10, color: INK.muted },
    );
  });
}

export const renderProposal = heavyJob(import.meta.url, "drawProposal");
