import { oneAtATime } from "../utils/oneAtATime.js";

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

const failureOf = ({ status, code, message, fields }) => ({
  code,
  message,
  fields,
  isTemporary: status >= 500 || status === 429 || code === "unexpected",
});

/**
 * Sends saved commands, each plan's in order. The server knows a repeated id, so sending again is
 * always safe. `commands` is how it reads them, delivers one, and reports back.
 */
export function createOutbox({ device }, commands) {
  const drains = new Map();
  let retryTimer = null;
  let retryMs = FIRST_RETRY_MS;
  let isStopped = false;

  function retryLater() {
    if (retryTimer || isStopped) return;
    retryTimer = setTimeout(flush, retryMs);
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  // While a request is out, the plan may be deleted, or another tab may deliver it.
  const isWaiting = (id) => commands.find(id)?.state === "pending";
  const report = (id, changes) => isWaiting(id) && commands.change(id, changes);

  /** False when no reply came. */
  async function attempt({ id }) {
    try {
      if (await device.isOnline()) await report(id, { mayHaveArrived: true });
      if (isWaiting(id)) await commands.deliver(commands.find(id));
    } catch (error) {
      if (!error.status) return false;
      await report(id, { state: "failed", failure: failureOf(error) });
    }
    retryMs = FIRST_RETRY_MS;
    return true;
  }

  async function drain(planId) {
    for (;;) {
      const queue = commands.ofPlan(planId);
      const sends = queue.filter(({ type }) => type === "send");
      const replaced = sends.slice(0, -1).find(({ state }) => state === "failed");
      // One that was refused for good stays to be read, and holds up nothing.
      const next = queue.find(({ state, failure }) => state === "pending" || failure.isTemporary);
      if (replaced) await commands.remove(replaced.id);
      else if (next?.state !== "pending") return;
      else if (!(await attempt(next))) return retryLater();
    }
  }

  function flush() {
    clearTimeout(retryTimer);
    retryTimer = null;
    const planIds = new Set(commands.all().map(({ planId }) => planId));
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

  async function retryEach(isWanted) {
    const failed = commands.all().filter((one) => one.state === "failed" && isWanted(one));
    await Promise.all(
      failed.map(({ id }) => commands.change(id, { state: "pending", failure: null })),
    );
    await flush();
  }

  return {
    flush,
    retry: (id) => retryEach((command) => command.id === id),
    /** For a start, a reconnect or a new command, when the server's own trouble may have passed. */
    resume() {
      isStopped = false;
      return retryEach(({ failure }) => failure.isTemporary);
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
