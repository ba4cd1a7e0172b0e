import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import Papa from "papaparse";
import { seededRandom } from "../../dev/seededRandom.js";
import { needing, sendInquiry } from "../support/examples.js";
import { DealModel } from "./dealModel.js";
import { dealMoves } from "./dealMoves.js";

const STEPS = 14;
const LIKELIER = ["revise", "revise", "propose", "confirm", "confirm", "close", "undoClose"];

async function checkPrice({ admin, model }, deal) {
  const [{ items }, { months }, csv] = await Promise.all(
    [`/admin/inquiries?q=${deal.reference}`, "/admin/overview", "/admin/inquiries.csv"].map(
      (path) => admin.get(path),
    ),
  );
  const rows = Papa.parse(String(csv), { header: true, delimiter: "," }).data;
  const { totalCents } = model.price;
  assert.deepEqual(
    {
      guest: deal.price,
      inbox: items.find(({ email }) => email === model.email).totalCents,
      exported: rows.find(({ Email }) => Email === model.email).Price,
      chart: months.reduce((sum, { bookedCents }) => sum + bookedCents, 0),
    },
    {
      guest: model.price,
      inbox: totalCents,
      exported: (totalCents / 100).toFixed(2),
      chart: model.booking ? totalCents : 0,
    },
  );
}

async function checkBooking({ admin, model, bystander }) {
  const [windows, events, sheet] = await Promise.all([
    admin.get("/admin/windows"),
    admin.get("/admin/events"),
    admin.call("GET", `/admin/inquiries/${model.latest.id}/prep-sheet`),
  ]);
  const ours = (records) => records.filter(({ inquiryId }) => inquiryId !== bystander.id);
  const date = model.booking?.version.date;
  assert.deepEqual(
    {
      times: ours(windows).map(
        ({ start, heldUntil }) => easternDay(start) + (heldUntil ? " held" : ""),
      ),
      events: ours(events).map((event) => [
        event.customerEmail,
        event.status === "confirmed" && event.date,
      ]),
      needs: sheet.body.dietaryNeeds?.length,
      crewNote: sheet.body.crewNote,
    },
    {
      times: [date, model.heldDate && `${model.heldDate} held`].filter(Boolean),
      events: model.hadBooking ? [[model.email, date ?? false]] : [],
      needs: date && model.needs.size,
      crewNote: date && model.crewNote,
    },
  );
}

async function checkDesk({ admin, model }) {
  const { deal, checklist } = await admin.get(`/admin/inquiries/${model.latest.id}`);
  assert.deepEqual(
    [deal.unreadCount, checklist.filter(({ doneOn }) => doneOn).map(({ id }) => id)],
    [model.unreadCount, model.booking ? [...model.ticks].sort() : []],
  );
}

async function check(world) {
  const { api, admin, model, planKey, bystander } = world;
  assert.deepEqual(
    await admin.get(bystander.path),
    bystander.asBooked,
    "Nobody else's deal is touched",
  );
  const [deal] = (await api.post("/inquiries/follow", { planKeys: [planKey] })).deals;
  if (model.isErased) return assert.equal(deal, null);

  const messages = deal.timeline.filter(({ kind }) => kind === "message").map(({ text }) => text);
  assert.deepEqual(
    [deal.stage, deal.email, deal.dietaryNeeds, messages],
    [model.stage, model.email, [...model.needs], model.messages],
  );
  await Promise.all([checkPrice(world, deal), checkBooking(world), checkDesk(world)]);
}

/** Gives how many steps it took. It erases its deal at the end, so each history starts alike. */
async function playHistory(business, seed) {
  const emails = ["couple", "typo", "planner"].map((name) => `${name}-${seed}@example.test`);
  const model = new DealModel(emails[0]);
  const world = { ...business, model, emails, random: seededRandom(seed), planKey: randomUUID() };
  const moves = dealMoves(world);
  const played = [];
  try {
    while (played.length < STEPS && !model.isErased) {
      played.push(
        model.latest ? world.random.pick([...Object.keys(moves), ...LIKELIER]) : "revise",
      );
      await moves[played.at(-1)]();
      await check(world);
    }
  } catch (cause) {
    throw new Error(`History ${seed} failed after: ${played.join(", ")}`, { cause });
  }
  if (model.booking) await moves.cancel();
  await moves.erase(model.email);
  return played.length;
}

/** Plays seeded histories of one deal against a real server, and checks it after every step. */
export async function playDealHistories(server, histories, firstSeed = 0) {
  const admin = await server.signIn();
  const bystander = await sendInquiry(server, needing("Sesame"));
  await admin.post(`${bystander.path}/proposal`);
  bystander.asBooked = await admin.post(`${bystander.path}/confirm`);
  const todaysPrices = { packageCents: 2800, staffCents: 4000 };

  let steps = 0;
  for (let seed = firstSeed; seed < firstSeed + histories; seed++) {
    steps += await playHistory({ api: server.api, admin, bystander, todaysPrices }, seed);
    // Nothing reads these, and a long run would fill the memory with them.
    [server.mail.length, server.log] = [0, ""];
  }
  return { histories, steps };
}
