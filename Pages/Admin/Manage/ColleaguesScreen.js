import { emailOnlySchema } from "@fornovia/domain/people/signIn.js";
import { useState } from "react";
import { Badge } from "../../../Components/Badge.js";
import { Button, IconButton } from "../../../Components/Button.js";
import { useDialog } from "../../../Components/Dialog.js";
import { Column } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { Notice } from "../../../Components/Notice.js";
import { AwaitingScreen } from "../../../Components/Remote.js";
import { Screen } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";
import { useAction } from "../../../hooks/useAction.js";
import { useRemote } from "../../../hooks/useRemote.js";
import { useSession } from "../../../hooks/useSession.js";

const FIELDS = [
  {
    name: "email",
    label: "Their email",
    kind: "email",
    hint: "Check it well: whoever reads mail there gets all of Admin. We mail them how to sign in.",
    autoFocus: true,
  },
];

const removalQuestion = (email, isSelf) => ({
  title: isSelf ? "Remove yourself?" : `Remove ${email}?`,
  text: `${isSelf ? "You" : "They"} lose Admin at once, on every device, and get no more of its mail.`,
  yes: "Remove",
});

export function ColleaguesScreen({ navigation }) {
  const { adminApi } = useServices();
  const { user } = useSession();
  const toast = useToast();
  const { dialog, ask } = useDialog();
  const colleagues = useRemote(adminApi.colleaguesQuery());
  const feedUrl = useRemote(adminApi.calendarFeedQuery()).data?.url;
  const [isAdding, setIsAdding] = useState(false);
  const [feedTheyKnew, setFeedTheyKnew] = useState(null);
  const removing = useAction(remove);
  if (!colleagues.data) return <AwaitingScreen title="Colleagues" source={colleagues} />;
  const isAlone = colleagues.data.length === 1;

  async function add({ email }) {
    await adminApi.addColleague(email);
    toast(`${email} can use Admin.`);
  }

  async function remove(email) {
    if (!(await ask(removalQuestion(email, email === user.email)))) return;
    await adminApi.removeColleague(email);
    setFeedTheyKnew(feedUrl);
    toast("Removed.");
  }

  return (
    <Screen
      title="Colleagues"
      footer={<Button icon="plus" label="Add a colleague" onPress={() => setIsAdding(true)} />}
    >
      <Text tone="muted">
        Everyone here can do all that you can in Admin, and is mailed each inquiry and message.
        {isAlone && " The last one can't be removed."}
      </Text>
      {feedUrl && feedUrl === feedTheyKnew && (
        <Notice
          tone="crust"
          title="Their own calendar may still show your bookings"
          text="It does until you replace the calendar's address."
        >
          <Button
            kind="outline"
            label="Go to the address"
            onPress={() => navigation.navigate("CalendarFeed")}
          />
        </Notice>
      )}
      <Column gap="sm">
        {colleagues.data.map(({ email, isSignedIn }) => (
          <ListRow
            key={email}
            title={email}
            detail={isSignedIn ? "Signed in" : "Not signed in"}
            action={
              !isAlone && (
                <IconButton
                  icon="account-remove-outline"
                  tone="tomato"
                  label={`Remove ${email}`}
                  onPress={() => removing.run(email)}
                />
              )
            }
          >
            {email === user.email && <Badge tone="sky" label="You" />}
          </ListRow>
        ))}
      </Column>
      {isAdding && (
        <FormSheet
          title="Add a colleague"
          saveLabel="Add"
          fields={FIELDS}
          schema={emailOnlySchema}
          save={add}
          onClose={() => setIsAdding(false)}
        />
      )}
      {dialog}
    </Screen>
  );
}
