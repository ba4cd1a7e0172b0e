import { useState } from "react";
import { Button } from "../../Components/Button.js";
import { ChoiceCard } from "../../Components/ChoiceCard.js";
import { useDialog } from "../../Components/Dialog.js";
import { Column, Row } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { Sheet } from "../../Components/Sheet.js";
import { Text } from "../../Components/Text.js";
import { ShareButton, useSharePrice } from "../../Components/plan/SharePrice.js";
import { useServices, useStores } from "../../context/AppContext.js";
import { useToast } from "../../context/ToastContext.js";
import { useAction } from "../../hooks/useAction.js";
import { useSheet } from "../../hooks/useSheet.js";

const ACCESS = [
  {
    canAct: false,
    icon: "eye-outline",
    title: "Can view",
    detail: "The event, its venue, status and price. No messages, notes or contact details.",
  },
  {
    canAct: true,
    icon: "account-edit-outline",
    title: "Can act",
    detail: "Everything that you can do: write to us, make changes, accept and withdraw.",
  },
];

const END_LINKS = {
  title: "End all links?",
  text: "Every link made so far stops working, also those in our mail. This device keeps the plan, and so does the one that first sent it.",
  yes: "End links",
};

function ShareSheet({ planId, shown, onClose }) {
  const { device } = useServices();
  const { links } = useStores();
  const toast = useToast();
  const sharePrice = useSharePrice(shown);
  const { dialog, ask } = useDialog();
  const [canAct, setCanAct] = useState(false);
  const [urls, setUrls] = useState({});
  const [failure, setFailure] = useState(null);
  const url = urls[canAct];

  const { run } = useAction((work) => {
    setFailure(null);
    return work();
  }, setFailure);

  const finishWith = (work, news) =>
    run(async () => {
      await work();
      onClose();
      if (news) toast(news);
    });

  // A browser copies and shares only straight after a tap, so making the link is a tap of its own.
  const make = () =>
    run(async () => setUrls({ ...urls, [canAct]: await links.make(planId, canAct) }));

  async function endLinks() {
    if (await ask(END_LINKS)) {
      await finishWith(() => links.endOthers(planId), "The links have ended.");
    }
  }

  const footer = url ? (
    <>
      <Button
        grow
        kind={device.canShareText ? "outline" : "primary"}
        icon="content-copy"
        label="Copy link"
        onPress={() => finishWith(() => device.copyText(url), "Link copied.")}
      />
      {device.canShareText && (
        <Button grow label="Send link" onPress={() => finishWith(() => device.shareText(url))} />
      )}
    </>
  ) : (
    <Button grow icon="link-variant" label="Make a link" onPress={make} />
  );
  const notice = failure ? (
    <Notice tone="tomato" text={failure.message} />
  ) : (
    url && (
      <Notice
        tone="basil"
        title="Anyone who has this link can open the plan"
        detail={
          <Text kind="small" selectable>
            {url}
          </Text>
        }
      />
    )
  );

  return (
    <Sheet title="Share this plan" onClose={onClose} notice={notice} footer={footer}>
      <Column gap="sm" role="radiogroup" aria-label="What the link allows">
        {ACCESS.map(({ canAct: acts, ...words }) => (
          <ChoiceCard
            key={words.title}
            {...words}
            isOn={acts === canAct}
            onPress={() => setCanAct(acts)}
          />
        ))}
      </Column>
      <Row wrap spread>
        {shown.quote && (
          <Button kind="quiet" label="Share as text" onPress={() => finishWith(sharePrice)} />
        )}
        <Button kind="quiet" label="End all links" onPress={endLinks} />
      </Row>
      {dialog}
    </Sheet>
  );
}

/** Shares a sent plan as a link, or the version that is `shown` as text. */
export function SharePlan(props) {
  const { open, sheet } = useSheet(props);
  return (
    <>
      <ShareButton onPress={() => open(ShareSheet)} />
      {sheet}
    </>
  );
}
