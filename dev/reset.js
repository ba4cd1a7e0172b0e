import { rmSync } from "node:fs";
import { DEV_DATA_DIR } from "./dataDir.js";

rmSync(DEV_DATA_DIR, { recursive: true, force: true });
console.log("The dev database is gone. The next `npm run dev` fills a new one.");
