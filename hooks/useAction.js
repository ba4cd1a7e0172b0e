import { useRef, useState } from "react";
import { useServices } from "../context/AppContext.js";
import { useToast } from "../context/ToastContext.js";
import { Refusal } from "../utils/refusal.js";

/**
 * Runs what a person asked for, once at a time. A failure goes to `onFailure`, or else to a
 * toast, always as a Refusal whose message is fit to show.
 */
export function useAction(action, onFailure) {
  const { crashReports } = useServices();
  const toast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);
  const lastComplaint = useRef(null);

  async function run(...values) {
    if (isRunning.current) return;
    isRunning.current = true;
    lastComplaint.current?.hide();
    try {
      const result = action(...values);
      if (result?.then) {
        setIsBusy(true);
        await result;
      }
    } catch (error) {
      if (!(error instanceof Refusal)) crashReports.report(error);
      const refusal =
        error instanceof Refusal ? error : new Refusal("That didn't work. Please try again.");
      if (onFailure) onFailure(refusal);
      else lastComplaint.current = toast(refusal.message, "tomato");
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return { run, isBusy };
}
