import equal from "fast-deep-equal";
import { showValues } from "./fieldValues.js";

const pick = (values, names) =>
  Object.fromEntries(names.map((name) => [name, values[name] ?? null]));

/**
 * What one form started from and what it has sent since. A try whose reply was lost may or may not
 * have been saved, so the next one allows for both.
 */
export function trackAttempts(fields, initial, requestId) {
  const seen = { ...initial };
  const sent = [];

  // Compared as the form shows them, so that what a field can't show never counts as a change.
  function editTo(values) {
    const [now, ...earlier] = [values, seen, ...sent].map((some) => showValues(fields, some));
    const names = Object.keys(now).filter((name) =>
      earlier.some((then) => !equal(then[name], now[name])),
    );
    return { ...pick(values, names), startedFrom: pick(seen, names) };
  }

  const isOwnWork = ([name, value]) =>
    !equal(seen[name], value) && sent.some((values) => equal(values[name], value));

  async function attempt(save, values) {
    const details = { edit: editTo(values), requestId, isRepeat: sent.length > 0 };
    sent.push(values);
    try {
      return await save(values, details);
    } catch (error) {
      const own = Object.entries(error.conflicts ?? {}).filter(isOwnWork);
      if (own.length === 0) throw error;
      Object.assign(seen, Object.fromEntries(own));
      return attempt(save, values);
    }
  }

  return { attempt, see: (values) => Object.assign(seen, values) };
}
