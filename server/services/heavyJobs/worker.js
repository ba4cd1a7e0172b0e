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
  return { ...(await outcomeOf(job)), bytesHeld: process.memoryUsage.rss() };
}
