// `npm run faults`: the long runs of what faults.test.js does briefly.
import { startRealServer } from "../support/realServer.js";
import { playHistories } from "./outboxHistories.js";
import { killUnderLoad } from "./serverKills.js";

for (const [run, times] of [
  [killUnderLoad, 100],
  [playHistories, 1000],
]) {
  const server = await startRealServer();
  console.log("Nothing lost or doubled:", await run(server, times).finally(server.stop));
}
