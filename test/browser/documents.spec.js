import { readFileSync } from "node:fs";
import { AWKWARD_PDFS, expectDrawn, expectZoom } from "../support/pdfViewer.js";
import { expect, test } from "./fixtures.js";

const INVOICE = { customerEmail: "maria@example.test", title: "Invoice", kind: "invoice" };

test("the viewer draws each kind of PDF with only the files that it needs, and zooms", async ({
  caterer,
  page,
}) => {
  const fetched = [];
  page.on("request", (request) =>
    fetched.push(...(request.url().match(/(?<=\/pdfjs\/.*\/)\w+(?=\/)/) ?? [])),
  );
  const needs = [];

  for (const [file, text] of Object.entries(AWKWARD_PDFS)) {
    const { id } = await caterer.api.upload("/admin/documents", readFileSync(file), INVOICE);
    await page.goto(`/documents/${id}`);
    await expectDrawn(page, text);
    needs.push(fetched.splice(0));
  }
  expect(needs).toEqual([["wasm"], Array(4).fill("cmaps"), []]);
  await expectZoom(page);
});
