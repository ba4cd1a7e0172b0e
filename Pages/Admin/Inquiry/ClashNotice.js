import { describeClash, describeHold } from "@fornovia/domain/time/windows.js";
import { Notice } from "../../../Components/Notice.js";

export function ClashNotice({ clashes }) {
  if (clashes.length === 0) return null;
  const text = clashes
    .map((window) => [describeClash(window), describeHold(window)].filter(Boolean).join(". "))
    .join("\n");
  return <Notice tone="crust" title="Clashes with your calendar" text={text} />;
}
