import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, test } from "node:test";
import sharp from "sharp";
import { CONTACT } from "../support/examples.js";
import { pdfText } from "../support/pdfText.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer();
const admin = await server.signIn();
after(server.stop);

const INVOICE = { customerEmail: CONTACT.email, title: "Invoice", kind: "invoice" };
const download = (url) => admin.get(url.replace("/api", ""));

test("a PDF with other bytes before its header is a document", async () => {
  const content = readFileSync("test/files/leading-bytes.pdf");
  const { fileUrl } = await admin.upload("/admin/documents", content, INVOICE);
  assert.equal(await pdfText(await download(fileUrl)), "Invoice 17: $2,265.12");
});

test("a JPEG that only draws a warning is a photo", async () => {
  const content = readFileSync("test/files/samsung-scan-header.jpg");
  const { photoUrl } = await admin.upload("/admin/photos", content);
  const halves = sharp(await download(photoUrl)).resize(2, 1, { fit: "fill" });
  const [leftRed, leftGreen, , rightRed, rightGreen] = await halves.raw().toBuffer();
  assert.deepEqual([leftRed > leftGreen, rightGreen > rightRed], [true, true]);
});
