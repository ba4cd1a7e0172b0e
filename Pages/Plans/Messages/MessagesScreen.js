import { formatNumber } from "@fornovia/domain/format.js";
import { MAX_GUEST_MESSAGES_AN_HOUR, MAX_NOTES_LENGTH } from "@fornovia/domain/limits.js";
import { useRef, useState } from "react";
import { Button } from "../../../Components/Button.js";
import { Column } from "../../../Components/Layout.js";
import { Frame, ScrollingBody } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { useMarkRead } from "../useMarkRead.js";
import { MessageBox } from "./MessageBox.js";
import { Thread } from "./Thread.js";

const FIRST_SHOWN = 40;
const NEAR_THE_END = 80;

/** Keeps the newest entry in sight, unless the reader has scrolled up from it. */
function useStayAtEnd() {
  const scroller = useRef(null);
  const place = useRef({ y: 0, isAtEnd: true });
  const follow = () => place.current.isAtEnd && scroller.current.scrollToEnd({ animated: false });

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const { y } = contentOffset;
    const isNear = y + layoutMeasurement.height > contentSize.height - NEAR_THE_END;
    place.current = { y, isAtEnd: isNear || (place.current.isAtEnd && y >= place.current.y) };
  }

  return {
    returnToEnd: () => (place.current.isAtEnd = true),
    ref: scroller,
    onScroll,
    onLayout: follow,
    onContentSizeChange: follow,
    scrollEventThrottle: 100,
  };
}

function Opening({ dossier: { deal, overview } }) {
  return (
    <Column gap="xs">
      <Text kind="heading" level={2} centered>
        {overview.title}
      </Text>
      <Text kind="small" tone="muted" centered>
        We reply here{deal.email && `, and to ${deal.email}`}. Up to {MAX_GUEST_MESSAGES_AN_HOUR}{" "}
        messages an hour, of {formatNumber(MAX_NOTES_LENGTH)} characters each. Times are Eastern.
      </Text>
    </Column>
  );
}

export function MessagesScreen({ dossier }) {
  const { plan, deal, unread } = dossier;
  const { timeline } = deal;
  const [firstNewId] = useState(() => timeline.find((entry) => unread.includes(entry))?.id);
  const [shown, setShown] = useState(FIRST_SHOWN);
  const { returnToEnd, ...scrolling } = useStayAtEnd();
  useMarkRead(plan.id, unread);

  return (
    <Frame title="Messages" footer={<MessageBox planId={plan.id} onSend={returnToEnd} />}>
      <ScrollingBody {...scrolling}>
        {timeline.length > shown ? (
          <Button kind="quiet" label="Show earlier" onPress={() => setShown(shown * 2)} />
        ) : (
          <Opening dossier={dossier} />
        )}
        <Thread entries={timeline.slice(-shown)} firstNewId={firstNewId} dossier={dossier} />
      </ScrollingBody>
    </Frame>
  );
}
