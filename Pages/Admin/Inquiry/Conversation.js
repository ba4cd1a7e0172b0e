import { useState } from "react";
import { Section } from "../../../Components/Layout.js";
import { Timeline } from "../../../Components/plan/Timeline.js";
import { useServices } from "../../../context/AppContext.js";
import { useAction } from "../../../hooks/useAction.js";
import { useRemote } from "../../../hooks/useRemote.js";
import { useWhenSeen } from "../../../hooks/useWhenSeen.js";
import { Composer } from "./Composer.js";

const FIRST_SHOWN = 6;

// It stays unread, and the next look tries again.
const leaveUnread = () => {};

/** The timeline with a place to write. A message counts as read once it has been in sight. */
export function Conversation({ inquiry }) {
  const { adminApi } = useServices();
  const hasColleagues = useRemote(adminApi.colleaguesQuery()).data?.length > 1;
  const names = { guest: "Guest", caterer: hasColleagues ? "Your team" : "You" };
  const { timeline, unreadCount } = inquiry.deal;
  const theirs = timeline.filter(({ actor, kind }) => actor === "guest" && kind === "message");
  // What was unread stays marked for as long as the deal is open.
  const [readBefore] = useState(theirs.length - unreadCount);
  const fresh = theirs.slice(readBefore);
  const latest = theirs.at(-1);

  const marking = useAction(() => adminApi.markRead(inquiry.id, latest.id), leaveUnread);
  const latestView = useWhenSeen(unreadCount > 0, marking.run);
  const entries = timeline.map((entry) => ({
    ...entry,
    isNew: fresh.includes(entry),
    ref: entry === latest ? latestView : undefined,
  }));

  return (
    <Section title="Timeline">
      <Composer inquiry={inquiry} />
      <Timeline entries={entries} names={names} firstShown={FIRST_SHOWN} />
    </Section>
  );
}
