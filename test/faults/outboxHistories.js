import assert from "node:assert/strict";
import { setImmediate as nextTurn } from "node:timers/promises";
import { createHttpClient, noReply } from "../../config/httpClient.js";
import { seededRandom } from "../../dev/seededRandom.js";
import { createGuestApi } from "../../services/guestApi.js";
import { Refusal } from "../../utils/refusal.js";
import { createPlan, dossierOf, send } from "../support/deviceActions.js";
import { fakeDevice, memoryStorage } from "../support/fakeDevice.js";

const STEPS = 24;

const never = () => new Promise(() => {});
const lose = () => Promise.reject(noReply());
const fail = () => Promise.reject(new Refusal("Bad gateway", { status: 502 }));

const NETWORKS = {
  fine: (call) => call(),
  offline: lose,
  lostReply: (call) => call().then(lose),
  failsBefore: fail,
  failsAfter: (call) => call().then(fail),
};

/** A phone whose network can misbehave and whose app can be killed, with requests in the air. */
function unreliablePhone(server, seed) {
  const http = createHttpClient(`${server.url}/api`, { token: () => null });
  http.defaults.headers["X-Forwarded-For"] = `127.1.${seed >> 8}.${seed & 255}`;
  const storage = memoryStorage({});
  const requests = [];
  let kill;

  const phone = {
    network: "fine",
    failedNotes: new Set(),
    stop() {
      kill?.();
      return Promise.allSettled(requests);
    },
    async restart() {
      await phone.stop();
      let isAlive = true;
      const whileAlive =
        (act) =>
        (...values) =>
          isAlive ? act(...values) : never();
      const post = whileAlive((url, body, options) => {
        if (phone.network.startsWith("fails")) phone.failedNotes.add(body.plan?.notes);
        requests.push(NETWORKS[phone.network](() => http.post(url, body, options)));
        return requests.at(-1);
      });
      phone.app = fakeDevice(server, {
        guestApi: createGuestApi({ post }),
        storage: {
          ...storage,
          write: whileAlive(storage.write),
          remove: whileAlive(storage.remove),
        },
        isOnline: () => phone.network !== "offline",
      });
      await phone.app.load();
      const stop = phone.app.run();
      kill = () => {
        isAlive = false;
        stop();
      };
    },
  };
  return phone;
}

async function checkPlan(
  server,
  phone,
  { id, planKey, sends, replies, words, takenBack, isDeleted },
) {
  const { histories, deals } = await server.api.post("/inquiries/follow", { planKeys: [planKey] });
  const [[history], timeline] = [histories, deals[0]?.timeline ?? []];
  const heard = timeline.flatMap(({ kind, text, inquiryId }) => {
    if (kind === "inquiry") return history.find((inquiry) => inquiry.id === inquiryId).plan.notes;
    return kind === "message" ? text : [];
  });
  const arrived = history.map(({ plan }) => plan.notes);
  assert.deepEqual(
    heard,
    words.filter((text) => heard.includes(text)),
    "Each arrives at most once, in order",
  );
  const { commands, deals: views } = phone.app.saved.getState();
  const left = Object.values(commands).filter(({ planId }) => planId === id);
  if (isDeleted) return assert.deepEqual([left, views[id]], [[], undefined]);

  const timesApplied = (commandId) =>
    timeline.filter(({ requestId }) => requestId === commandId).length +
    left.filter((command) => command.id === commandId && command.failure?.isTemporary === false)
      .length;
  assert.deepEqual(
    replies.map(timesApplied),
    replies.map(() => 1),
    "Each message, yes and withdrawal is applied once, or stays with its refusal",
  );

  const isReplaced = (note) => note === takenBack || note !== sends.at(-1);
  const owed = sends.filter((note) => !isReplaced(note) || !phone.failedNotes.has(note));
  assert.deepEqual(
    owed.filter((note) => !arrived.includes(note)),
    [],
    "Only a failed one may be replaced or taken back",
  );
  assert.deepEqual(views[id]?.timeline ?? [], timeline, "The device and the server agree");
}

async function playHistory(server, admin, seed) {
  const random = seededRandom(seed);
  const phone = unreliablePhone(server, seed);
  const plans = [];
  await phone.restart();

  function somePlan() {
    const kept = plans.filter(({ isDeleted }) => !isDeleted);
    if (kept.length > 0 && random() < 0.85) return random.pick(kept);
    const id = createPlan(phone.app);
    plans.push({
      id,
      planKey: phone.app.plans.find(id).planKey,
      sends: [],
      replies: [],
      words: [],
    });
    return plans.at(-1);
  }

  function sendOne({ id, sends, words }, notes) {
    [sends, words].forEach((list) => list.push(notes));
    return send(phone.app, id, { notes });
  }

  function edit(plan, notes) {
    if (phone.failedNotes.has(plan.sends.at(-1))) plan.takenBack = plan.sends.at(-1);
    return phone.app.plans.update(plan.id, { notes });
  }

  const replying = (type, bodyFor) => async (plan, text) => {
    const { deal } = dossierOf(phone.app, plan.id);
    const body = deal && (await bodyFor(plan, text, deal));
    if (!body) return;
    // A new yes or withdrawal takes the place of one that failed.
    const replacedIds = dossierOf(phone.app, plan.id)
      .commands.filter((one) => type !== "message" && one.type === type && one.failure)
      .map(({ id }) => id);
    plan.replies = plan.replies.filter((id) => !replacedIds.includes(id));
    await phone.app.sending[type](plan.id, body);
    plan.replies.push(dossierOf(phone.app, plan.id).commands.at(-1).id);
  };

  async function newProposal(_plan, _text, { inquiries }) {
    const { body } = await admin.call("POST", `/admin/inquiries/${inquiries.at(-1).id}/proposal`);
    return body.id && { proposalId: body.id };
  }

  const changeNetwork = () => (phone.network = random.pick(Object.keys(NETWORKS)));
  const actions = [
    sendOne,
    sendOne,
    sendOne,
    replying("message", ({ words }, text) => words.push(text) && { text }),
    replying("accept", newProposal),
    replying("withdraw", () => ({})),
    changeNetwork,
    changeNetwork,
    edit,
    (plan) => random() < 0.4 && phone.app.plans.remove(Object.assign(plan, { isDeleted: true }).id),
    () => phone.app.events.emit(random.pick(["reconnect", "foreground"])),
    () => phone.app.sending.flush(),
    () => nextTurn().then(phone.restart),
  ];
  for (let step = 0; step < STEPS; step++) await random.pick(actions)(somePlan(), `Step ${step}`);

  phone.network = "fine";
  await nextTurn();
  await phone.restart();
  await phone.app.sending.resume();
  await phone.app.following.refresh();
  await phone.stop();
  for (const plan of plans) await checkPlan(server, phone, plan);
  return plans.flatMap(({ sends }) => sends).length;
}

/** Plays seeded histories of commands, edits, deletes, restarts and network faults against a real server. */
export async function playHistories(server, histories) {
  const admin = await server.signIn();
  let sends = 0;
  for (let seed = 0; seed < histories; seed++) {
    sends += await playHistory(server, admin, seed).catch((cause) =>
      Promise.reject(new Error(`History ${seed} failed`, { cause })),
    );
  }
  return { histories, sends, inquiries: server.query("SELECT 1 FROM inquiries").length };
}
