import { formatInstant } from "@fornovia/domain/format.js";
import { Button } from "../../Components/Button.js";
import { Section } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";
import { useServices, useStores } from "../../context/AppContext.js";
import { useRemote } from "../../hooks/useRemote.js";

export function SignedInDevices() {
  const { session } = useStores();
  const sessions = useRemote(useServices().accountApi.sessionsQuery());
  return (
    <Section title="Where you are signed in">
      {sessions.data?.map(({ startedAt, isCurrent }) => (
        <Text key={startedAt} tone="muted">
          {isCurrent ? "Here" : "Elsewhere"}, since {formatInstant(startedAt)}
        </Text>
      ))}
      <Button kind="outline" label="Sign out everywhere" onPress={session.signOutEverywhere} />
    </Section>
  );
}
