import { formatLongDay, formatMoney } from "@fornovia/domain/format.js";
import { proposalTotalLabel } from "@fornovia/domain/proposal.js";
import { dishRows, estimateRows, planRows } from "@fornovia/domain/summaries.js";
import { INK, MARGIN, WIDTH, renderPdf } from "./stationery.js";

const LABEL = { width: 220 };
const DETAIL = { width: 170 };
const ROW_HEIGHT = 22;
const TOTAL_HEIGHT = 44;

function drawPriceRow({ pdf, style, makeRoom }, { label, detail, amount }, roomBelow) {
  const height = Math.max(
    style("body", 11).heightOfString(label, LABEL),
    pdf.heightOfString(detail, DETAIL),
  );
  makeRoom(height + 8 + roomBelow);
  const top = pdf.y + 3;
  style("body", 11).text(label, MARGIN, top, LABEL);
  style("body", 11, INK.muted).text(detail, MARGIN + LABEL.width + 12, top, DETAIL);
  style("bold", 11).text(amount, MARGIN, top, { width: WIDTH, align: "right" });
  pdf.y = top + height + 3;
  pdf
    .moveTo(MARGIN, pdf.y)
    .lineTo(MARGIN + WIDTH, pdf.y)
    .lineWidth(0.5)
    .stroke(INK.rule);
}

function drawPrice(pen, figures) {
  const { pdf, style } = pen;
  const rows = estimateRows(figures);
  // The last row keeps the total company, so that it never stands alone on a page.
  for (const row of rows) drawPriceRow(pen, row, row === rows.at(-1) ? TOTAL_HEIGHT + 10 : 0);
  const top = pdf.y + 10;
  pdf.roundedRect(MARGIN, top, WIDTH, TOTAL_HEIGHT, 10).fill(INK.tomato);
  style("bold", 13, INK.white).text(proposalTotalLabel(figures), MARGIN + 16, top + 13);
  style("bold", 20, INK.white).text(formatMoney(figures.totalCents), MARGIN, top + 8, {
    width: WIDTH - 16,
    align: "right",
  });
  pdf.y = top + TOTAL_HEIGHT + 4;
}

export function renderProposal({ plan, customer, draft, figures, version, settings, today }) {
  const { businessName, businessPhone, businessEmail } = settings;
  return renderPdf(`${businessName}, proposal ${version}: ${plan.title}`, (pen) => {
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
