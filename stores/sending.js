import { createOutbox } from "../services/outbox.js";
import { Refusal } from "../utils/refusal.js";
import { selectSubmissions } from "./selectors.js";

const NOT_SAVED =
  "This device couldn't save your inquiry, so it wasn't sent. Free some space and try again.";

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

  /** Saves a submission of `{contact, plan}`. Sending goes on behind the screens. */
  async function submit(plan, snapshot, estimate) {
    const earlier = ofPlan(plan.id);
    const latest = earlier.at(-1);
    if (
      latest?.outboxState === "pending" &&
      JSON.stringify(latest.snapshot) === JSON.stringify(snapshot)
    )
      return;

    const submission = {
      id: services.device.newId(),
      planId: plan.id,
      planKey: plan.planKey,
      position: Math.max(0, ...earlier.map(({ position }) => position)) + 1,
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
  }

  return { ...outbox, submit };
}
