import { existsSync } from "node:fs";
import path from "node:path";
import { Router } from "express";
import serveCompressed from "express-static-gzip";

const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

function setCaching(response, file) {
  response.setHeader(
    "Cache-Control",
    HASHED_NAME.test(path.basename(file)) ? "public, max-age=31536000, immutable" : "no-cache",
  );
}

export function webAppController({ webDir }) {
  const router = Router();
  if (!existsSync(path.join(webDir, "index.html"))) return router;

  const files = serveCompressed(webDir, {
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: { setHeaders: setCaching },
  });
  return router.get("/{*path}", (request, response, next) => {
    // Every screen's address opens the one page. A missing file stays missing.
    if (!path.extname(request.path)) request.url = "/index.html";
    files(request, response, next);
  });
}
