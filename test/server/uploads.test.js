import assert from "node:assert/strict";
import { once } from "node:events";
import { existsSync, readFileSync, readdirSync } from "node:fs";
import { request } from "node:http";
import { after, test } from "node:test";
import sharp from "sharp";
import { eventually } from "../support/eventually.js";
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

test("a phone's 48 megapixels are taken, and a kind that can't be that large says its limit", async () => {
  const upload = async (picture) => admin.upload("/admin/photos", await picture.toBuffer());
  const red = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: "red" } });
  const { photoUrl } = await upload(red(8064, 6048).jpeg());
  assert.equal((await sharp(await download(photoUrl)).metadata()).width, 960);

  const cases = [
    [red(8000, 7600).jpeg(), /for a JPEG, 60 megapixels/],
    [red(4000, 3300).jpeg({ progressive: true }), /for a progressive JPEG, 13 megapixels/],
    [red(4000, 3300).png({ progressive: true }), /for an interlaced PNG, 9 megapixels/],
    [red(5000, 100).toColourspace("rgb16").png(), /for a 16-bit PNG, 4,100 pixels wide/],
    [red(4000, 3300).webp({ effort: 0 }), /for a WebP, 13 megapixels/],
  ];
  for (const [picture, message] of cases) {
    await assert.rejects(upload(picture), { status: 400, message });
  }
});

test("half a photo is refused, and so is none", async () => {
  const whole = await sharp("public/icon.png").jpeg().toBuffer();
  await assert.rejects(
    admin.upload("/admin/photos", whole.subarray(0, -2000)),
    /damaged or incomplete/,
  );
  await assert.rejects(admin.upload("/admin/photos", ""), /Choose a JPEG, PNG or WebP/);
});

test("an upload that is broken off, by either side, leaves nothing behind", async () => {
  const incoming = `${server.dataDir}/incoming`;
  const leftovers = () => (existsSync(incoming) ? readdirSync(incoming) : []);
  async function startUpload() {
    await eventually(() => leftovers().length === 0);
    const upload = request(`${server.url}/api/admin/documents`, {
      method: "POST",
      headers: {
        Authorization: `Bearer ${admin.user.token}`,
        "Content-Type": "multipart/form-data; boundary=edge",
      },
    });
    const broken = once(upload, "error");
    upload.write(
      '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-1.7',
    );
    await eventually(() =>
      leftovers().some((folder) => readdirSync(`${incoming}/${folder}`).length),
    );
    return { upload, broken };
  }

  (await startUpload()).upload.destroy();
  const { broken } = await startUpload();
  await Promise.all([server.signal("SIGKILL"), broken]);
  await server.start();
  assert.deepEqual(leftovers(), []);
});
