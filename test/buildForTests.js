// Makes what the browser tests run: the release build, the dev entry's build, and the sample data.
import { rmSync } from "node:fs";
import path from "node:path";
import { seedSample } from "../dev/sample/seed.js";
import { runExpo } from "../scripts/expo.js";
import { DEV_BUILD, SAMPLE_DATA } from "./support/builds.js";

rmSync(SAMPLE_DATA, { recursive: true, force: true });
await Promise.all([
  import("../scripts/buildWeb.js"),
  runExpo(["export", "--platform", "web", "--output-dir", path.resolve(DEV_BUILD)], { cwd: "dev" }),
  seedSample(SAMPLE_DATA),
]);
