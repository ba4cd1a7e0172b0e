import { watchSummary } from "../services/watchSummary.js";
import { selectOption, selectPlanOverviews } from "./selectors.js";

/** Keeps the device's reminders, the watch and crash reports in step with what is saved. */
export function startMirrors({ crashReports, device, reminders, watchLink }, saved, permission) {
  function mirror(select, apply) {
    let applied;
    function update() {
      // An empty store that merely failed to load must not wipe the schedule or the watch.
      if (saved.getState().problem === "load") return;
      const wanted = select(saved.getState());
      if (JSON.stringify(wanted) === applied) return;
      applied = JSON.stringify(wanted);
      apply(wanted);
    }
    // The device may be in another time zone by now, or paired with another watch.
    function reapply() {
      applied = undefined;
      update();
    }
    update();
    return [saved.subscribe(update), permission.subscribe(update), device.onForeground(reapply)];
  }

  return [
    mirror((state) => selectOption(state, "crashReports"), crashReports.setEnabled),
    mirror(
      (state) =>
        selectOption(state, "reminders") && permission.getState().isGranted
          ? Object.values(state.dates)
          : [],
      (dates) => reminders.reconcile(dates).catch(crashReports.report),
    ),
    watchLink ? mirror((state) => watchSummary(selectPlanOverviews(state)), watchLink.send) : [],
  ].flat();
}
