import { randomUUID } from "node:crypto";
import { rmSync } from "node:fs";
import path from "node:path";
import { addDays } from "@fornovia/domain/time/calendarDay.js";
import { easternDay, toInstant } from "@fornovia/domain/time/easternTime.js";
import { fillDataDir, seedBusiness } from "../../dev/sample/seed.js";
import { todayOf } from "../../server/services/deals/overview.js";
import { someInquiry } from "./examples.js";
import { scratchFolder } from "./realServer.js";

export const dayIn = (days) => addDays(easternDay(Date.now()), days);
export const noonIn = (days) => toInstant(`${dayIn(days)}T12:00`);

/** A deal that a guest starts on day `startsIn`. Each action says on which day from now it happens. */
function startDeal({ repo, deals, inquiries }, planChanges, startsIn = 0) {
  const planKey = randomUUID();
  const send = (day, changes) =>
    inquiries.receive(someInquiry({ ...planChanges, ...changes }), { planKey, now: noonIn(day) });
  const { dealId } = send(startsIn).inquiry;
  const read = () => repo.deals.find(dealId);
  const latest = () => read().inquiries.at(-1);
  const apply = (day, type, more) =>
    deals.apply(dealId, { type, inquiryId: latest().id, message: "", ...more }, noonIn(day));

  function propose(day, validDays = 14) {
    const draft = { note: "", terms: "", validUntil: dayIn(day + validDays) };
    const proposal = {
      ...{ id: randomUUID(), inquiryId: latest().id, documentId: null, createdAt: noonIn(day) },
      ...{ ...draft, draft, version: read().proposals.length + 1, quote: latest().estimate },
    };
    apply(day, "propose", { proposal });
  }

  return {
    dealId,
    read,
    apply,
    revise: send,
    propose,
    accept: (day) => apply(day, "accept", { proposalId: read().proposals.at(-1)?.id }),
    confirm: (day) => apply(day, "confirm", { force: true }),
    write: (day, actor) => apply(day, "message", { actor, text: "Hello" }),
    markRead: (day) => apply(day, "markRead", { unseenCount: 0 }),
  };
}

/** Runs `work` on the server's own services and database, where a test can choose what day it is. */
export async function withDesk(work) {
  const folder = scratchFolder();
  try {
    await fillDataDir(path.join(folder, "data"), (services) => {
      seedBusiness(services);
      return services.repo.transaction(() =>
        work({
          ...services,
          startDeal: (...details) => startDeal(services, ...details),
          todayIn: (days) => todayOf(services.repo, dayIn(days)),
        }),
      );
    });
  } finally {
    rmSync(folder, { recursive: true });
  }
}
