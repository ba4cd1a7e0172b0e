import { isSent } from "@fornovia/domain/deals/planStatus.js";
import { oneAtATime } from "../utils/oneAtATime.js";

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** What the server's word on an inquiry adds to its submission. */
export const arrival = ({ id, revisionOf, createdAt, status, estimate, seenTotalCents }) => ({
  outboxState: "sent",
  failure: null,
  remoteInquiryId: id,
  kind: revisionOf ? "revision" : "initial",
  sentAt: createdAt,
  status,
  estimate,
  seenTotalCents,
});

const failureOf = ({ status, code, message }) => ({
  message,
  isTemporary: status >= 500 || status === 429 || code === "unexpected",
});

/**
 * Sends saved submissions, each plan's in order. The server answers a repeated id with its
 * first reply, so sending again is always safe. `submissions` is how it reads and reports back.
 */
export function createOutbox({ guestApi, device }, submissions) {
  const drains = new Map();
  let retryTimer = null;
  let retryMs = FIRST_RETRY_MS;
  let isStopped = false;

  function retryLater() {
    if (retryTimer || isStopped) return;
    retryTimer = setTimeout(flush, retryMs);
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  async function post({ id, planId, planKey, snapshot, estimate }) {
    const request = {
      submissionId: id,
      planKey,
      contact: snapshot.contact,
      plan: { ...snapshot.plan, estimate },
    };
    const revisionOf = submissions.ofPlan(planId).findLast(isSent)?.remoteInquiryId ?? null;
    try {
      return await guestApi.sendInquiry({ ...request, revisionOf });
    } catch (error) {
      if (error.code !== "no_parent") throw error;
      return guestApi.sendInquiry({ ...request, revisionOf: null });
    }
  }

  // While a request is out, the plan may be deleted, or another tab may deliver it.
  const isWaiting = (id) => submissions.find(id)?.outboxState === "pending";
  const report = (id, changes) => isWaiting(id) && submissions.change(id, changes);

  /** False when no reply came. */
  async function attempt(submission) {
    const { id } = submission;
    try {
      if (await device.isOnline()) await report(id, { mayHaveArrived: true });
      if (isWaiting(id)) await report(id, arrival(await post(submission)));
    } catch (error) {
      if (!error.status) return false;
      await report(id, { outboxState: "failed", failure: failureOf(error) });
    }
    retryMs = FIRST_RETRY_MS;
    return true;
  }

  async function drain(planId) {
    for (;;) {
      const [first, next] = submissions.ofPlan(planId).filter((submission) => !isSent(submission));
      if (first?.outboxState === "failed" && next) await submissions.remove(first.id);
      else if (first?.outboxState !== "pending") return;
      else if (!(await attempt(first))) return retryLater();
    }
  }

  function flush() {
    clearTimeout(retryTimer);
    retryTimer = null;
    const planIds = new Set(
      submissions
        .all()
        .filter(({ id }) => isWaiting(id))
        .map(({ planId }) => planId),
    );
    return Promise.all(
      [...planIds].map((planId) => {
        if (!drains.has(planId)) {
          drains.set(
            planId,
            oneAtATime(() => drain(planId)),
          );
        }
        return drains.get(planId)();
      }),
    );
  }

  async function retry(...ids) {
    const failed = ids.filter((id) => submissions.find(id)?.outboxState === "failed");
    await Promise.all(
      failed.map((id) => submissions.change(id, { outboxState: "pending", failure: null })),
    );
    await flush();
  }

  return {
    flush,
    retry,
    /** For a start or a reconnect, when the server's own trouble may have passed too. */
    resume() {
      isStopped = false;
      return retry(
        ...submissions
          .all()
          .filter(({ failure }) => failure?.isTemporary)
          .map(({ id }) => id),
      );
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
