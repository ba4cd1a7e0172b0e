import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";

/** What `read` makes of each of pdf.js's pages. */
export async function readPages(bytes, read) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    pages.push(await read(await pdf.getPage(number), pdf));
  }
  await pdf.destroy();
  return pages;
}

/** Each piece of a page's text. It starts at `x`, on the baseline `y`, which counts from the top. */
export async function piecesOn(page) {
  const { items } = await page.getTextContent();
  return items
    .filter(({ str }) => str.trim())
    .map(({ str, width, height, transform: [, , , , x, y] }) => ({
      text: str.normalize(),
      ...{ x, y: page.view[3] - y, width, height },
    }));
}

export const textOf = (pieces) =>
  pieces
    .map(({ text }) => text)
    .join(" ")
    .replace(/\s+/g, " ");

/** The text of each page. */
export const pdfPages = async (bytes) => (await readPages(bytes, piecesOn)).map(textOf);

export const pdfText = async (bytes) => (await pdfPages(bytes)).join(" ");
