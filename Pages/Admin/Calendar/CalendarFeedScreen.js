import { Button } from "../../../Components/Button.js";
import { DetailRows } from "../../../Components/DetailRows.js";
import { useDialog } from "../../../Components/Dialog.js";
import { Card, Row, Section } from "../../../Components/Layout.js";
import { Awaiting } from "../../../Components/Remote.js";
import { Screen } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";
import { useRemote } from "../../../hooks/useRemote.js";

const WHERE_TO_PASTE = [
  { label: "Google", value: "Other calendars, then From URL" },
  { label: "Apple", value: "File, then New Calendar Subscription" },
  { label: "Outlook", value: "Add calendar, then Subscribe from web" },
];
const REPLACE = {
  title: "Replace the address?",
  text: "Every calendar that uses the old one stops updating.",
  yes: "Replace",
};

function FeedAddress({ url }) {
  const { adminApi, device } = useServices();
  const toast = useToast();
  const { dialog, ask } = useDialog();
  const makeAddress = () => adminApi.replaceCalendarFeed();
  if (!url) return <Button label="Make a feed address" onPress={makeAddress} />;

  async function copy() {
    await device.copyText(url);
    toast("Address copied.");
  }

  return (
    <Card>
      <Text kind="label" selectable>
        {url}
      </Text>
      <Row wrap>
        <Button grow icon="content-copy" label="Copy address" onPress={copy} />
        <Button
          kind="outline"
          label="Replace"
          onPress={async () => (await ask(REPLACE)) && makeAddress()}
        />
      </Row>
      {dialog}
    </Card>
  );
}

export function CalendarFeedScreen() {
  const { adminApi } = useServices();
  const feed = useRemote(adminApi.calendarFeedQuery());
  return (
    <Screen title="Calendar feed">
      <Text>
        Subscribe once, and bookings and reserved times show in your own calendar. Anyone with the
        address can read them, so keep it private.
      </Text>
      {feed.data ? <FeedAddress url={feed.data.url} /> : <Awaiting source={feed} />}
      <Section
        title="Where to paste it"
        hint="Each calendar decides how often it looks for changes, which can be hours."
      >
        <DetailRows rows={WHERE_TO_PASTE} />
      </Section>
    </Screen>
  );
}
