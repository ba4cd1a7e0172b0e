import { useState } from "react";
import { Button } from "../../../Components/Button.js";
import { Notice } from "../../../Components/Notice.js";
import { Text } from "../../../Components/Text.js";

const MOST_SHOWN = 3;
const WRITERS = { guest: "The guest wrote", caterer: "A message was added" };

const describeEntry = ({ kind, actor, text }) =>
  kind === "message"
    ? `${WRITERS[actor]}: ${text.replace(/\s+/g, " ")}`
    : text.replaceAll("\n", " · ");

/** What the guest, a colleague or a try whose reply was lost has done to the deal since this first showed. */
export function Meanwhile({ timeline }) {
  const [known, setKnown] = useState(timeline);
  const news = timeline.filter((entry) => !known.some(({ id }) => id === entry.id));
  if (news.length === 0) return null;

  const lines = news.slice(-MOST_SHOWN).map((entry) => (
    <Text key={entry.id} kind="small" numberOfLines={3}>
      {describeEntry(entry)}
    </Text>
  ));
  return (
    <Notice tone="crust" title="Since you opened this" detail={lines}>
      <Button kind="outline" label="Got it" onPress={() => setKnown(timeline)} />
    </Notice>
  );
}
