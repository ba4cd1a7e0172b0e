import { setImmediate as nextTurn } from "node:timers/promises";
import { badInput } from "../../errors.js";
import { heavyJob } from "../heavyJobs/heavyJob.js";

const WRITES_AT_A_TIME = 200;

const planImport = heavyJob(import.meta.resolve("./importPlan.js"), "planImport");

export function createCalendarImport({ repo }) {
  async function planFor(file) {
    const now = new Date();
    const events = await planImport(file, () => repo.windows.endingAfter(now.toISOString()), +now);
    if (events.length > 0) return events;
    throw badInput({
      file: "That calendar has nothing ahead: it is empty, or its events are past or cancelled.",
    });
  }

  async function preview(file) {
    const events = await planFor(file);
    return events.map(({ add, release, ...event }) => ({
      ...event,
      adds: add.length,
      releases: release.length,
    }));
  }

  /**
   * Imports the events with these ids, or else all, and gives the number of windows added.
   * An import that is cut short is finished by the same file again.
   */
  async function run(file, ids) {
    const events = (await planFor(file)).filter(({ id }) => ids?.has(id) ?? true);
    const unreadable = events.find(({ problem }) => problem);
    if (unreadable) {
      throw badInput({
        file: `The event "${unreadable.title}" ${unreadable.problem}. Correct it, or leave it out.`,
      });
    }

    let added = 0;
    await writeInTurns(
      events.flatMap(({ add }) => add),
      (window) => {
        // Another import of the same file may have got there first.
        if (repo.windows.find(window.id)) return;
        repo.windows.save(window);
        added++;
      },
    );
    await writeInTurns(
      events.flatMap(({ release }) => release),
      (id) => repo.windows.remove(id),
    );
    return added;
  }

  async function writeInTurns(items, write) {
    for (let at = 0; at < items.length; at += WRITES_AT_A_TIME) {
      await nextTurn();
      repo.transaction(() => items.slice(at, at + WRITES_AT_A_TIME).forEach(write));
    }
  }

  return { preview, run };
}
