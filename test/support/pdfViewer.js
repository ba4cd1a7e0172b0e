import { expect } from "@playwright/test";

/** PDFs that need more of pdf.js than our own do, each with the text that it reads out. */
export const AWKWARD_PDFS = {
  "test/files/scan-jpeg2000.pdf": /^Page 1\./,
  "test/files/unembedded-cjk.pdf": /2,265\.12 +婚宴 Deposit \$500\.00 +결혼식 Balance \$1,765\.12/,
  "test/files/leading-bytes.pdf": /Invoice 17: \$2,265\.12/,
};

function hasInk(canvas) {
  const { data } = canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height);
  return data.some((red, at) => at % 4 === 0 && red < 100 && data[at + 3] === 255);
}

export async function expectDrawn(page, name) {
  const drawn = page.getByRole("img", { name });
  await expect.poll(() => drawn.evaluate(hasInk), { timeout: 30_000 }).toBe(true);
}

/** Two steps in double the page and draw it again, and two steps out bring it back. */
export async function expectZoom(page) {
  const sizes = () =>
    page
      .getByRole("img", { name: /^Page 1\./ })
      .evaluate(({ clientWidth, width }) => ({ shown: clientWidth, drawn: width }));
  const before = await sizes();
  await page.getByRole("button", { name: "Zoom in" }).dblclick();
  expect((await sizes()).shown).toBe(before.shown * 2);
  await expect.poll(async () => (await sizes()).drawn).toBeGreaterThan(before.drawn * 1.9);
  await page.getByRole("button", { name: "Zoom out" }).dblclick();
  await expect.poll(sizes).toEqual(before);
}
