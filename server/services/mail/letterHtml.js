// Outlook for Windows draws mail with Word, so the layout is tables, and spacing is their cells'
// padding. Some programs drop the style sheet, so it holds only dark mode and narrow screens.
import { MAIL_LOGO_SIZE } from "@fornovia/domain/catalog/photos.js";
import escapeHtml from "escape-html";
import { DARK_INK, INK } from "../ink.js";

const WIDTH = 560;
const SERIF = "Georgia, 'Times New Roman', serif";
const SANS = "'Segoe UI', -apple-system, Roboto, Helvetica, Arial, sans-serif";

const STYLES = [
  `@media (max-width: 480px) {
    .page { padding: 0 !important; }
    .band { border-radius: 0 !important; }
    .card { padding: 28px 20px 12px !important; border-radius: 0 !important; }
  }`,
  `:root { color-scheme: light dark; }
  a[x-apple-data-detectors] { color: inherit !important; text-decoration: none !important; }
  @media (prefers-color-scheme: dark) {
    .cream { background-color: ${DARK_INK.cream} !important; }
    .card { background-color: ${DARK_INK.white} !important; }
    .text { color: ${DARK_INK.text} !important; }
    .muted { color: ${DARK_INK.muted} !important; }
    .tomato { color: ${DARK_INK.tomato} !important; }
    .ruled { border-color: ${DARK_INK.rule} !important; }
  }`,
];

const table = (rows, attributes = 'width="100%"') =>
  `<table role="presentation" cellpadding="0" cellspacing="0" border="0" ${attributes}>\n${rows}\n</table>`;

const row = (content, attributes) => `<tr><td ${attributes}>${content}</td></tr>`;

const type = (size, family = SANS) =>
  `font-family:${family};font-size:${size}px;line-height:${Math.round(size * 1.1 + 6)}px`;

/** All of a letter's words pass through here or `anchor`, where they are escaped. */
function words(text, { size = 16, ink = "text", family, isBold, tag = "p", dir = "ltr" } = {}) {
  if (!text) return "";
  const style = `margin:0;${type(size, family)};font-weight:${isBold ? 700 : 400};color:${INK[ink]};word-break:break-word`;
  return `<${tag} dir="${dir}" class="${ink}" style="${style}">${escapeHtml(text).replaceAll("\n", "<br>")}</${tag}>`;
}

const anchor = ({ label, url }, ink, style = "") =>
  `<a href="${escapeHtml(url)}" class="${ink}" style="${type(16)};font-weight:700;color:${INK[ink]};${style}">${escapeHtml(label)}</a>`;

const SMALL = { size: 14, ink: "muted" };
const CREAM = `class="cream" bgcolor="${INK.cream}"`;

function factRow({ label, value }) {
  const cell = `class="ruled" valign="top" style="padding:8px 8px 8px 0;border-top:1px solid ${INK.rule}"`;
  return `<tr><td width="104" ${cell}>${words(label, { size: 15, ink: "muted" })}</td><td ${cell}>${words(value, { size: 15, dir: "auto" })}</td></tr>`;
}

function buttonOf(block) {
  // Word gives a link no padding, so there the cell has it.
  const cell = `align="center" bgcolor="${INK.tomato}" style="border-radius:12px;mso-padding-alt:13px 28px"`;
  const label = anchor(block, "white", "display:block;padding:13px 28px;text-decoration:none");
  const address = row(words(block.url, SMALL), 'style="padding-top:12px"');
  return table(row(label, cell), "") + (block.showsUrl ? table(address) : "");
}

const BLOCKS = {
  paragraph: ({ text }) => words(text),
  smallPrint: ({ text }) => words(text, SMALL),
  quoted: ({ text }) =>
    table(
      row(
        words(text, { dir: "auto" }),
        `style="padding:2px 0 2px 16px;border-left:3px solid ${INK.tomato}"`,
      ),
    ),
  facts: ({ title, rows }) =>
    (title
      ? table(row(words(title, { isBold: true, tag: "h2" }), 'style="padding:4px 0 8px"'))
      : "") + table(rows.map(factRow).join("\n"), 'width="100%" style="table-layout:fixed"'),
  figure: ({ label, value, note }) =>
    table(
      row(
        words(label, SMALL) + words(value, { size: 30, isBold: true }) + words(note, SMALL),
        `${CREAM} style="padding:16px 20px;border-radius:12px"`,
      ),
    ),
  button: buttonOf,
  link: (block) => anchor(block, "tomato"),
};

/** With images off, the logo's `alt` shows the name in the same type. */
function band({ businessName, logoSrc }) {
  const size = businessName.length > 28 ? 18 : 26;
  const mark = logoSrc
    ? `<img src="${logoSrc}" alt="${escapeHtml(businessName)}" width="${MAIL_LOGO_SIZE.width / 2}" style="display:block;border:0;${type(size, SERIF)};color:${INK.white}">`
    : words(businessName, { size, family: SERIF, isBold: true, ink: "white" });
  return row(
    mark,
    `class="band" align="center" bgcolor="${INK.tomato}" style="padding:20px;border-radius:16px 16px 0 0"`,
  );
}

function card({ heading, subheading, blocks }) {
  const parts = [
    words(heading, { size: 26, family: SERIF, isBold: true, tag: "h1" }) +
      words(subheading, { ink: "muted" }),
    ...blocks.map((block) => BLOCKS[block.kind](block)),
  ];
  return row(
    table(parts.map((part) => row(part, 'style="padding-bottom:20px"')).join("\n")),
    `class="card" bgcolor="${INK.white}" style="padding:36px 40px 20px;border-radius:0 0 16px 16px"`,
  );
}

/** `brand` is `{businessName, logoSrc}`. */
export function letterHtml(letter, brand) {
  const footer = row(words(letter.footer.join("\n"), SMALL), 'align="center" style="padding:20px"');
  const column = `<!--[if mso]><table role="presentation" width="${WIDTH}"><tr><td><![endif]-->
${table(band(brand) + card(letter) + footer, `width="100%" style="max-width:${WIDTH}px"`)}
<!--[if mso]></td></tr></table><![endif]-->`;
  // An inbox shows a mail's first words beside its subject, and the heading would only repeat that.
  const preview = letter.blocks.find(({ text }) => text)?.text ?? "";

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(letter.heading)}</title>
${STYLES.map((rules) => `<style>${rules}</style>`).join("\n")}
</head>
<body ${CREAM} style="margin:0">
<div style="display:none;mso-hide:all">${escapeHtml(preview)}</div>
${table(row(column, 'class="page" align="center" style="padding:24px 12px 4px"'), `width="100%" ${CREAM}`)}
</body>
</html>`;
}
