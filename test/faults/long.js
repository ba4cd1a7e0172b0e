// `npm run faults`: the long runs of what faults.test.js does briefly.
import { startRealServer } from "../support/realServer.js";
import { playDealHistories } from "./dealHistories.js";
import { killBackups, killRestores } from "./killedBackups.js";
import { killErasures } from "./killedErasures.js";
import { playHistories } from "./outboxHistories.js";
import { killUnderLoad } from "./serverKills.js";

for (const [run, times, env] of [
  [killUnderLoad, 100],
  [killBackups, 60, { BACKUPS_KEPT: "2" }],
  [killRestores, 60, { BACKUPS_KEPT: "0" }],
  [killErasures, 40, { BACKUPS_KEPT: "0" }],
  [playHistories, 1000],
  [playDealHistories, 10_000],
]) {
  const server = await startRealServer({ env });
  console.log(
    "Nothing lost, doubled or left behind:",
    await run(server, times).finally(server.stop),
  );
}
