import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    NAMES.map((name) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? candidates.find((file) => existsSync(file));
  if (!found) {
    throw new Error("Chromium isn't on the PATH. Install it, or set CHROMIUM to its program.");
  }
  return found;
}

export const launchOptions = { executablePath: findChromium(), args: ["--disable-quic"] };
