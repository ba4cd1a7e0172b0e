import { v5 as uuidFromName } from "uuid";
import { createOutbox } from "../services/outbox.js";
import { Refusal } from "../utils/refusal.js";
import { selectSubmissions } from "./selectors.js";

const NOT_SAVED =
  "This device couldn't save your inquiry, so it wasn't sent. Free some space and try again.";

const isStanding = (latest, snapshot) =>
  JSON.stringify(latest?.snapshot) === JSON.stringify(snapshot) &&
  latest.outboxState !== "failed" &&
  latest.status !== "declined";

export function createSendingStore(services, saved) {
  const find = (id) => saved.getState().submissions[id];
  const ofPlan = (planId) => selectSubmissions(saved.getState(), planId);
  const remove = (id) => saved.drop("submissions", id);

  const outbox = createOutbox(services, {
    find,
    ofPlan,
    remove,
    all: () => Object.values(saved.getState().submissions),
    change: (id, changes) => saved.put("submissions", id, { ...find(id), ...changes }),
  });

  /**
   * Saves a submission of `{contact, plan}`, which is then sent behind the screens. Resolves to
   * false when the caterer has that very one, or is about to.
   */
  async function submit(plan, snapshot, estimate) {
    const earlier = ofPlan(plan.id);
    if (isStanding(earlier.at(-1), snapshot)) return false;

    const position = Math.max(0, ...earlier.map((other) => other.position)) + 1;
    const submission = {
      // Made from its content, so that two tabs which send at the same moment send one inquiry.
      id: uuidFromName(JSON.stringify([plan.planKey, position, snapshot]), uuidFromName.URL),
      planId: plan.id,
      planKey: plan.planKey,
      position,
      kind: earlier.some(({ outboxState }) => outboxState !== "failed") ? "revision" : "initial",
      source: "guest",
      outboxState: "pending",
      remoteInquiryId: null,
      createdAt: new Date().toISOString(),
      sentAt: null,
      sharedPrefIds: plan.sharedPrefIds,
      snapshot,
      estimate,
    };
    try {
      await saved.putOnceWritten("submissions", submission.id, submission);
    } catch (cause) {
      throw new Refusal(NOT_SAVED, { cause });
    }
    outbox.flush();
    return true;
  }

  return { ...outbox, submit };
}
