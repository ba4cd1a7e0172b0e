import { useState } from "react";
import { readCount } from "../utils/typedNumbers.js";

/**
 * A plan holds only numbers, so the text of its counts is kept here, by each one's path in the plan.
 * Text that isn't a whole number leaves the plan alone, and is among the `problems`.
 */
export function useTypedCounts() {
  const [texts, setTexts] = useState({});
  const problems = Object.fromEntries(
    Object.entries(texts)
      .map(([path, text]) => [path, readCount(text).problem])
      .filter(([, problem]) => problem),
  );
  const keep = (path, text) => setTexts({ ...texts, [path]: text });

  /** The props of a Stepper for this count. */
  function field(path, count, onCount) {
    const text = texts[path] ?? "";
    const isCurrent = problems[path] || (readCount(text).value ?? 0) === count;
    return {
      value: isCurrent ? text : String(count),
      error: problems[path],
      onChange(typed) {
        const { value, problem } = readCount(typed);
        keep(path, typed);
        if (!problem) onCount(value ?? 0);
      },
    };
  }

  return { problems, field, forget: (path) => keep(path, "") };
}
