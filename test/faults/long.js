// `npm run faults` runs at length what the tests here do briefly. `npm run faults -- deals outbox`
// runs only those parts.
import { startRealServer } from "../support/realServer.js";
import { playDealHistories } from "./dealHistories.js";
import { killBackups, killRestores } from "./killedBackups.js";
import { killErasures } from "./killedErasures.js";
import { playHistories } from "./outboxHistories.js";
import { killUnderLoad } from "./serverKills.js";

// Each part, how many times it runs, and its server's options.
const PARTS = {
  sends: [killUnderLoad, 100],
  backups: [killBackups, 60, { env: { BACKUPS_KEPT: "2" } }],
  restores: [killRestores, 60, { env: { BACKUPS_KEPT: "0" } }],
  erasures: [killErasures, 40, { env: { BACKUPS_KEPT: "0" } }],
  outbox: [playHistories, 1000],
  deals: [playDealHistories, 10_000, { command: "exec node test/faults/serverWithoutDrawing.js" }],
};

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS);
if (!wanted.every((name) => name in PARTS)) {
  throw new Error(`The parts are: ${Object.keys(PARTS).join(", ")}.`);
}

for (const name of wanted) {
  const [run, times, options] = PARTS[name];
  const server = await startRealServer(options);
  const figures = await run(server, times).finally(server.stop);
  console.log(`${name}: nothing lost, doubled or left behind`, figures);
}
