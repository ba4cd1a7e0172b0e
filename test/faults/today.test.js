import assert from "node:assert/strict";
import { test } from "node:test";
import { seededRandom } from "../../dev/seededRandom.js";
import { dayIn, noonIn, withDesk } from "../support/deskInProcess.js";

const DAYS = 120;
const LONGEST_WAIT_DAYS = 4;

const mark = (status) => (deal, day) => deal.apply(day, "setStatus", { status });

// Each move, and whose turn it makes it. One with neither leaves that as it was.
const MOVES = [
  ["guest", (deal, day, whole) => deal.propose(day, whole(0, 20))],
  ["guest", (deal, day) => deal.write(day, "caterer")],
  ["guest", mark("proposal_sent")],
  ["caterer", mark("reviewing")],
  ["caterer", (deal, day) => deal.write(day, "guest")],
  ["caterer", (deal, day, whole) => deal.revise(day, { date: dayIn(day + whole(1, 90)) })],
  ["caterer", (deal, day) => deal.accept(day)],
  [null, mark("declined")],
  [null, (deal, day) => deal.confirm(day)],
  [null, (deal, day) => deal.markRead(day)],
  [null, (deal, day) => deal.apply(day, "withdraw")],
  [null, (deal, day) => deal.apply(day, "cancel")],
  [null, (deal, day, whole) => deal.apply(day, "close", { reason: whole(0, 1) ? "lost" : "junk" })],
  [null, (deal, day) => deal.apply(day, "undoClose")],
  [null, (deal, day) => deal.apply(day, "hold", { until: noonIn(day + 5), force: true })],
];

function play(desk, deal, day, [turn, move], whole) {
  const entries = () => desk.repo.timeline.ofDeal(deal.dealId).length;
  const before = entries();
  try {
    move(deal, day, whole);
  } catch (error) {
    if (error.status !== 409) throw error;
  }
  if (turn && entries() > before) Object.assign(deal, { turn, since: day });
}

/** The deals in Today's rows, and those behind each of its counts. */
function onToday({ repo, todayIn }, day) {
  const { items, more } = todayIn(day);
  const behind = (task) =>
    repo.inbox.page({ task, words: [], sort: "newest", today: dayIn(day), limit: 999 }).items;
  const idsOf = (lines) => lines.map(({ dealId }) => dealId);
  const { old = 0, ...others } = more;
  assert.equal(behind("old").length, old);
  return {
    live: idsOf([...items, ...Object.keys(others).flatMap(behind)]),
    old: idsOf(behind("old")),
  };
}

test("on any day, each open deal and each waiting change waits on the guest or is on Today", () =>
  withDesk((desk) => {
    const random = seededRandom("today");
    const whole = (least, most) => Math.floor(random(least, most + 1));
    const deals = [];
    const found = new Set();

    function standingOf({ dealId, read, turn, since }, day, { live, old }) {
      const { closedReason, booking, inquiries } = read();
      const { status, plan } = inquiries.at(-1);
      if (closedReason || ["confirmed", "declined"].includes(status)) return "settled";
      const what = booking ? "change" : "lead";
      if (live.includes(dealId)) return `${what} on Today`;
      if (turn === "guest" && day - since < LONGEST_WAIT_DAYS) return `${what} waits on the guest`;
      const mayBeOld = plan.date < dayIn(day) || (!booking && day - since > 30);
      assert.ok(mayBeOld && old.includes(dealId), `A ${status} ${what} is nowhere on day ${day}`);
      return `old ${what}`;
    }

    for (let day = 0; day < DAYS; day++) {
      const started = desk.startDeal({ date: dayIn(day + whole(1, 120)) }, day);
      deals.push({ ...started, turn: "caterer", since: day });
      for (let count = 0; count < 6; count++) {
        play(desk, random.pick(deals.slice(-whole(1, 40))), day, random.pick(MOVES), whole);
      }
      const today = onToday(desk, day);
      for (const deal of deals) found.add(standingOf(deal, day, today));
    }
    assert.equal(found.size, 7, `The histories met only: ${[...found].join(", ")}`);
  }));
