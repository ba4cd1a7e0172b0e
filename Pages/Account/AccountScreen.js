import { Button } from "../../Components/Button.js";
import { useDialog } from "../../Components/Dialog.js";
import { DocumentRow } from "../../Components/DocumentRow.js";
import { EmptyState } from "../../Components/EmptyState.js";
import { Column, Section } from "../../Components/Layout.js";
import { ListRow } from "../../Components/ListRow.js";
import { Awaiting } from "../../Components/Remote.js";
import { Screen } from "../../Components/Screen.js";
import { Text } from "../../Components/Text.js";
import { useServices, useStores } from "../../context/AppContext.js";
import { useToast } from "../../context/ToastContext.js";
import { useRemote } from "../../hooks/useRemote.js";
import { useSignInProgress } from "../../hooks/useSignInProgress.js";
import { EventCard } from "./EventCard.js";
import { SignInScreen } from "./SignInScreen.js";
import { SignedInDevices } from "./SignedInDevices.js";

const DELETE_ACCOUNT = {
  title: "Delete your account?",
  text: "You are signed out everywhere. Your inquiries, bookings and documents stay with the caterer, who is told and can erase them if you ask. Plans on this device stay too.",
  yes: "Delete account",
};

export function AccountScreen({ user, navigation }) {
  const { accountApi } = useServices();
  const { session } = useStores();
  const events = useRemote(accountApi.eventsQuery());
  const documents = useRemote(accountApi.documentsQuery());
  const { link } = useSignInProgress();
  const { dialog, ask } = useDialog();
  const toast = useToast();

  async function deleteAccount() {
    if (!(await ask(DELETE_ACCOUNT))) return;
    await session.deleteAccount();
    toast("Your account is deleted.");
  }

  // A link may be for another address than the one that is signed in.
  if (link) return <SignInScreen navigation={navigation} />;

  return (
    <Screen
      title="Account"
      action={<Button kind="quiet" label="Sign out" onPress={session.signOut} />}
    >
      <Column gap="sm">
        <ListRow icon="account-outline" title={user.email} detail="Signed in" />
        {user.role === "caterer" && (
          <ListRow
            icon="chef-hat"
            tone="basil"
            title="Open Admin"
            detail="Inquiries, calendar and menu"
            onPress={() => navigation.popTo("Tabs", { screen: "Admin" })}
          />
        )}
      </Column>

      <Section title="Confirmed events">
        {events.data?.map((event) => (
          <EventCard key={event.id} event={event} isStale={Boolean(events.error)} />
        )) ?? <Awaiting source={events} />}
        {events.data?.length === 0 && (
          <EmptyState
            icon="calendar-heart"
            title="No confirmed events yet"
            hint="Once we confirm a booking for this email address, it shows here."
          />
        )}
      </Section>

      <Section title="Documents">
        {documents.data?.map((document) => (
          <DocumentRow key={document.id} document={document} />
        )) ?? <Awaiting source={documents} />}
        {documents.data?.length === 0 && (
          <Text tone="muted">Proposals, invoices and contracts will show here.</Text>
        )}
      </Section>

      <SignedInDevices />
      <Button
        kind="quiet"
        icon="trash-can-outline"
        label="Delete account"
        onPress={deleteAccount}
      />
      {dialog}
    </Screen>
  );
}
