import { randomUUID } from "node:crypto";
import { addDays } from "@fornovia/domain/time/calendarDay.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { seededRandom } from "../../dev/seededRandom.js";
import { needing, sendInquiry } from "../support/examples.js";
import { checkDeals } from "./dealChecks.js";
import { DealModel } from "./dealModel.js";
import { dealMoves } from "./dealMoves.js";

const STEPS = 14;
const SIDE_BY_SIDE = 10;
const LIKELIER = [
  "revise",
  "revise",
  "propose",
  "propose",
  "accept",
  "confirm",
  "confirm",
  "close",
  "undoClose",
];

function startHistory(business, seed) {
  const emails = ["couple", "typo", "planner"].map((name) => `${name}-${seed}@example.test`);
  // Its own days, so that it can't clash with the deals beside it.
  const dates = [20, 45, 70, 95, 120].map((days) =>
    addDays(easternDay(Date.now()), days + (seed % SIDE_BY_SIDE)),
  );
  const model = new DealModel(emails[0], randomUUID());
  const random = seededRandom(seed);
  const moves = dealMoves({ ...business, model, random, emails, dates });
  const played = [];

  function blame(cause) {
    throw new Error(`History ${seed} failed after: ${played.join(", ")}`, { cause });
  }

  async function step() {
    if (model.isErased) return;
    const choices = [...Object.keys(moves), ...LIKELIER].filter(
      (name) => name !== "accept" || model.proposals.length > 0,
    );
    played.push(model.latest ? random.pick(choices) : "revise");
    await moves[played.at(-1)]().catch(blame);
  }

  async function clearAway() {
    if (model.booking) await moves.cancel();
    await moves.erase(model.email);
  }

  return { model, played, blame, step, clearAway };
}

/** Each history takes a step in turn, and then all are checked. Gives how many steps they took. */
async function playSideBySide(business, firstSeed) {
  const histories = Array.from({ length: SIDE_BY_SIDE }, (_history, at) =>
    startHistory(business, firstSeed + at),
  );
  for (let round = 0; round < STEPS; round++) {
    for (const { step } of histories) await step();
    await checkDeals(business, histories);
  }
  for (const { clearAway } of histories) await clearAway();
  return histories.flatMap(({ played }) => played).length;
}

/** Plays seeded histories of deals against a real server, and checks each after every step. */
export async function playDealHistories(server, wanted) {
  const admin = await server.signIn();
  const bystander = await sendInquiry(server, needing("Sesame"));
  await admin.post(`${bystander.path}/proposal`);
  bystander.asBooked = await admin.post(`${bystander.path}/confirm`);
  const todaysPrices = { packageCents: 2800, staffCents: 4000 };

  const done = { histories: 0, steps: 0 };
  while (done.histories < wanted) {
    done.steps += await playSideBySide(
      { api: server.api, admin, bystander, todaysPrices },
      done.histories,
    );
    done.histories += SIDE_BY_SIDE;
    server.forgetMailAndLog();
    if (done.histories % 500 === 0) console.log("So far:", done);
  }
  return done;
}
