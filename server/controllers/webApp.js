import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { Router } from "express";
import serveCompressed from "express-static-gzip";
import { compressPublicReplies } from "../middleware/compression.js";
import { fillPage, manifestFor, scriptPolicyFor } from "../services/webPage/webPage.js";

const POLICY = "Content-Security-Policy";
const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

function setCaching(response, file) {
  response.setHeader(
    "Cache-Control",
    HASHED_NAME.test(path.basename(file)) ? "public, max-age=31536000, immutable" : "no-cache",
  );
}

// Every screen's address opens the one page. A missing file stays missing.
const isPage = (request) => request.path === "/index.html" || !path.extname(request.path);

export function webAppController({ config, repo }) {
  const { webDir } = config;
  const pageFile = path.join(webDir, "index.html");
  const router = Router();
  if (!existsSync(pageFile)) return router;

  async function sendPage(_request, response) {
    // Read each time, since a new build may take its place under a running server.
    const template = await readFile(pageFile, "utf8");
    response
      .set("Cache-Control", "no-cache")
      .set(POLICY, `${response.get(POLICY)};${scriptPolicyFor(template)}`)
      .send(fillPage(template, repo.settings.read(), config));
  }

  function sendManifest(_request, response) {
    response.set("Cache-Control", "no-cache").type("webmanifest");
    response.json(manifestFor(repo.settings.read()));
  }

  const files = serveCompressed(webDir, {
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: { setHeaders: setCaching },
  });
  const sendFile = (request, response, next) =>
    isPage(request) ? next() : files(request, response, (error) => next(error ?? "route"));

  return router
    .get("/manifest.webmanifest", sendManifest)
    .get("/{*path}", sendFile, compressPublicReplies, sendPage);
}
