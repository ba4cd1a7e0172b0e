import { describeWindow, windowTitle } from "@fornovia/domain/time/windows.js";
import { Notice } from "../../../Components/Notice.js";

export function ClashNotice({ clashes }) {
  if (clashes.length === 0) return null;
  const text = clashes
    .map((window) => `${windowTitle(window)}: ${describeWindow(window)}`)
    .join("\n");
  return <Notice tone="crust" title="Clashes with your calendar" text={text} />;
}
