import { setImmediate as nextTurn } from "node:timers/promises";
import { ApiError } from "../../apiError.js";

async function outcomeOf({ module, name, values }) {
  try {
    return { result: await (await import(module))[name](...values) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { ...error, message: error.message } };
  }
}

export default async function runJob(job) {
  const outcome = await outcomeOf(job);
  const bytesHeld = process.memoryUsage.rss();
  // One job's garbage would otherwise lie under the next one's peak. Buffers go a turn later.
  globalThis.gc();
  await nextTurn();
  return { ...outcome, bytesHeld };
}
