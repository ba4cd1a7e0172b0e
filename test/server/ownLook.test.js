import assert from "node:assert/strict";
import { rmSync, utimesSync } from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { copiesOf } from "@fornovia/domain/catalog/photos.js";
import jsQR from "jsqr";
import sharp from "sharp";
import { namesIn, uploadDocuments } from "../support/dataFolder.js";
import { CONTACT } from "../support/examples.js";
import { blocks, drawn, filled, giveOwnLook } from "../support/pictures.js";
import { serverFor, startRealServer } from "../support/realServer.js";
import { backUp, runCommand } from "../support/runCommand.js";

const server = await startRealServer();
const admin = await server.signIn();
after(server.stop);

const upload = async (kind, picture) =>
  copiesOf((await admin.upload(`/admin/photos/${kind}`, await picture)).photoUrl);
const download = async (url) => sharp(await server.api.get(url.replace("/api", "")));

/** The color of the top edge, half way along. */
async function groundOf(url) {
  const picture = (await download(url)).ensureAlpha();
  const at = Math.floor((await picture.metadata()).width / 2) * 4;
  return (await picture.raw().toBuffer()).toString("hex", at, at + 4);
}

test("a logo of any color is set on a ground that it shows against", async () => {
  const grounds = [
    [blocks("black"), "ffffff"],
    [blocks("#b8232f"), "ffffff"],
    [blocks("white"), "b8232f"],
    [blocks("white", "black"), "b8232f"],
    [blocks("goldenrod"), "1a0d0c"],
    [blocks("black", "white", "#b8232f"), "a69d96"],
    [filled("navy") + blocks("white"), "000080"],
  ];
  for (const [shapes, ground] of grounds) {
    const { full, icon } = await upload("logo", drawn(500, 300, shapes));
    for (const url of [full, icon]) assert.equal(await groundOf(url), `${ground}ff`, shapes);
  }
});

test("on the hero only a light logo goes without its plate, and margins are cut away", async () => {
  const onHero = async (color) =>
    (await upload("logo", drawn(400, 200, blocks(color, color)))).small;
  const light = await onHero("white");
  const { width, height } = await (await download(light)).metadata();
  assert.equal((width / height).toFixed(1), "3.5");
  assert.match(await groundOf(light), /00$/);
  assert.equal(await groundOf(await onHero("black")), "ffffffff");
});

test("a picture of any shape gives a link preview and icons of the stated sizes", async () => {
  async function described(url) {
    const { format, width, height } = await (await download(url)).metadata();
    return `${format} ${width}x${height}`;
  }
  const grey = sharp(await drawn(90, 90, blocks("black"))).toColourspace("b-w");
  const pictures = [
    drawn(1, 1, filled("teal")),
    drawn(6000, 2, filled("teal")),
    drawn(30, 6000, blocks("white")),
    grey.toBuffer(),
  ];
  for (const picture of pictures) {
    const [logo, hero] = [await upload("logo", picture), await upload("hero", picture)];
    assert.deepEqual(
      await Promise.all([hero.preview, logo.preview, logo.icon, logo.smallIcon].map(described)),
      ["jpeg 1200x630", "jpeg 1200x630", "png 512x512", "png 192x192"],
    );
  }
});

test("an empty logo, a picture of another kind and a missing headline are refused", async () => {
  await assert.rejects(upload("logo", drawn(50, 50)), { status: 400, message: /empty/ });
  const { full } = await upload("hero", drawn(50, 50));
  const refusals = [
    [{ logoUrl: full }, "Upload a logo."],
    [{ heroPhotoUrl: "https://example.test/hero.webp" }, "Upload a photo."],
    [{ headline: " \n" }, "Enter a headline."],
    [{ headline: "A\nB\nC\nD" }, "Use three lines or fewer."],
  ];
  for (const [settings, message] of refusals) {
    await assert.rejects(admin.patch("/admin/settings", settings), { status: 400, message });
  }
});

test("both kinds of QR code scan as the public address", async () => {
  const { url, svg, pngBase64 } = await admin.get("/admin/link");
  assert.equal(url, server.url);
  for (const picture of [Buffer.from(svg), Buffer.from(pngBase64, "base64")]) {
    const pixels = await sharp(picture).resize(300).ensureAlpha().raw().toBuffer();
    assert.equal(jsQR(pixels, 300, 300).data, server.url);
  }
});

test("a document is no picture", async () => {
  const [id] = (await uploadDocuments(admin, CONTACT.email, 1)).keys();
  await assert.rejects(server.api.get(`/photos/${id}.pdf`), { status: 404 });
});

test("housekeeping spares every copy of a picture in use, and a backup must hold it", async (t) => {
  const own = await serverFor(t);
  const caterer = await own.signIn();
  await giveOwnLook(caterer);
  const { logoUrl, heroPhotoUrl } = await giveOwnLook(caterer);
  const inUse = [logoUrl, heroPhotoUrl];
  for (const list of ["/admin/packages", "/admin/partners"]) {
    const photo = await caterer.upload("/admin/photos", await drawn(9, 9, filled("red")));
    const [{ id }] = await caterer.get(list);
    inUse.push((await caterer.patch(`${list}/${id}`, photo)).photoUrl);
  }
  const names = inUse
    .flatMap((url) => Object.values(copiesOf(url)))
    .map((url) => path.basename(url))
    .sort();

  const folder = `${own.dataDir}/uploads`;
  await own.signal("SIGTERM");
  for (const name of namesIn(folder)) utimesSync(`${folder}/${name}`, 0, 0);
  await own.start();
  await own.signal("SIGTERM");
  assert.deepEqual(namesIn(folder), names);
  assert.deepEqual(namesIn(`${await backUp(own)}/uploads`), names);

  const icon = path.basename(copiesOf(logoUrl).icon);
  rmSync(`${folder}/${icon}`);
  await assert.rejects(runCommand(own, "backup"), { stderr: new RegExp(icon) });
});
