import { describeClash } from "@fornovia/domain/time/windows.js";
import { Notice } from "../../../Components/Notice.js";

export function ClashNotice({ clashes }) {
  if (clashes.length === 0) return null;
  const text = clashes.map(describeClash).join("\n");
  return <Notice tone="crust" title="Clashes with your calendar" text={text} />;
}
