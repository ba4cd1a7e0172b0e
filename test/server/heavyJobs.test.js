import assert from "node:assert/strict";
import { test } from "node:test";
import { ApiError } from "../../server/errors.js";
import { heavyJob } from "../../server/services/heavyJobs/heavyJob.js";
import { eventually } from "../support/eventually.js";

const job = (name) => heavyJob(import.meta.resolve("../support/sampleJobs.js"), name);
const processId = job("processId");

function hasEnded(pid) {
  try {
    return !process.kill(pid, 0);
  } catch {
    return true;
  }
}

test("jobs share one other process, until it holds too much memory", async () => {
  const [first, second] = await Promise.all([processId(), processId()]);
  assert.deepEqual([first === process.pid, second], [false, first]);
  await job("hoard")(100e6);
  assert.ok(hasEnded(first));
  assert.notEqual(await processId(), first);
});

test("a refusal and a failure come back as they were thrown", async () => {
  const refusal = await job("refuse")().catch((error) => error);
  assert.ok(refusal instanceof ApiError);
  assert.deepEqual([refusal.status, refusal.fields], [400, { file: "Not that one." }]);
  await assert.rejects(job("runOutOfRoom")(), { code: "ENOSPC" });
});

test("when the process dies, busy or idle, the next job still runs", async () => {
  const [fatal, next] = await Promise.allSettled([job("die")(), processId()]);
  assert.deepEqual([fatal.status, next.status], ["rejected", "fulfilled"]);
  process.kill(next.value, "SIGKILL");
  await eventually(() => hasEnded(next.value));
  assert.notEqual(await processId(), next.value);
});
