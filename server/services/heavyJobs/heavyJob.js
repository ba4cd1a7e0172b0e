// Work that would hold up other requests runs in a second process, one job at a time. A thread
// would not do: the image library's memory only goes back to the system when its process ends.
import pLimit from "p-limit";
import { Tinypool } from "tinypool";
import { ApiError } from "../../apiError.js";

const IDLE_MS = 30_000;
const TIME_LIMIT_MS = 60_000;
const MOST_BYTES_KEPT = 95e6;

const inTurn = pLimit(1);
const pool = new Tinypool({
  filename: import.meta.resolve("./worker.js"),
  runtime: "child_process",
  serialization: "advanced",
  execArgv: ["--optimize-for-size", "--expose-gc"],
  // Left to itself, glibc keeps much of the memory that a job frees.
  env: { MALLOC_MMAP_THRESHOLD_: "65536", MALLOC_ARENA_MAX: "1" },
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: IDLE_MS,
});

// The module that the worker is fit to run again. Any other starts afresh, so that memory can't add up.
let warmModule = null;
pool.on("error", () => (warmModule = null));

async function run(job) {
  if (job.module !== warmModule) await pool.recycleWorkers();
  warmModule = null;
  const signal = AbortSignal.timeout(TIME_LIMIT_MS);
  const { result, refusal, bytesHeld } = await pool.run(job, { signal }).catch((error) => {
    if (!signal.aborted) throw error;
    throw new ApiError(413, "too_large", "That took longer than the limit of one minute.");
  });
  if (bytesHeld < MOST_BYTES_KEPT) warmModule = job.module;
  else await pool.recycleWorkers();
  if (refusal) throw new ApiError(refusal.status, refusal.code, refusal.message, refusal);
  return result instanceof Uint8Array ? Buffer.from(result) : result;
}

const read = (value) => (typeof value === "function" ? value() : value);

/**
 * The function that a module exports under this name, as a heavy job. It takes and gives plain
 * data. A large value can be given as a function, so that it isn't held while the job waits.
 */
export const heavyJob =
  (module, name) =>
  (...values) =>
    inTurn(() => run({ module, name, values: values.map(read) }));
