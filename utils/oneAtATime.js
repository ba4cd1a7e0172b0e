/** Wraps a task so that it never overlaps itself. Calls made meanwhile share one more run. */
export function oneAtATime(task) {
  let latest = Promise.resolve();
  let isQueued = false;

  function run() {
    isQueued = false;
    return task();
  }

  return () => {
    if (!isQueued) latest = latest.then(run, run);
    isQueued = true;
    return latest;
  };
}
