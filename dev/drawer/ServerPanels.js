import { Linking } from "react-native";
import { Button } from "../../Components/Button.js";
import { Chips } from "../../Components/Chips.js";
import { Card, Row, Section } from "../../Components/Layout.js";
import { Awaiting } from "../../Components/Remote.js";
import { Text } from "../../Components/Text.js";
import { createHttpClient } from "../../config/httpClient.js";
import { useServices, useStores } from "../../context/AppContext.js";
import { useRemote } from "../../hooks/useRemote.js";
import { LOGINS } from "../logins.js";

const MODES = { normal: "Normal", delay: "Delay", fail: "Fail", unauthorized: "Answer 401" };

function useDevServer() {
  const http = createHttpClient(useServices().resolveUrl("/dev"), { token: () => null });
  const source = useRemote({
    queryKey: ["dev"],
    queryFn: () => http.get("/state"),
    refetchInterval: 1000,
    gcTime: 0,
  });
  return { ...source, setMode: (mode) => http.put(`/mode/${mode}`).then(source.refresh) };
}

export function ServerPanel({ onDone }) {
  const server = useDevServer();
  const { accountApi, crashReports } = useServices();
  const { session } = useStores();
  if (!server.data) return <Awaiting source={server} />;

  async function signIn(email) {
    await session.signOut();
    await accountApi.requestCode(email);
    const { mail } = (await server.refresh()).data;
    const code = mail
      .find(({ to, subject }) => to === email && subject.endsWith("code"))
      .subject.split(" ")[0];
    await session.begin(await accountApi.verify({ email, code }));
    onDone();
  }

  return (
    <>
      <Section title="The server answers">
        <Chips
          label="The server answers"
          options={MODES}
          value={server.data.mode}
          onChange={server.setMode}
        />
      </Section>
      <Section title="Test logins" hint={Object.values(LOGINS).join(", ")}>
        <Row wrap>
          {Object.entries(LOGINS).map(([role, email]) => (
            <Button
              key={role}
              grow
              kind="outline"
              label={`Sign in as ${role}`}
              onPress={() => signIn(email)}
            />
          ))}
        </Row>
      </Section>
      <Section
        title={`Crash reports caught: ${server.data.crashes.length}`}
        hint={server.data.crashes[0]?.slice(0, 600)}
      >
        <Button
          kind="outline"
          label="Report a test crash"
          onPress={() => crashReports.report(new Error("A test crash"))}
        />
      </Section>
    </>
  );
}

export function MailPanel() {
  const server = useDevServer();
  const { resolveUrl } = useServices();
  if (!server.data) return <Awaiting source={server} />;
  if (server.data.mail.length === 0) {
    return <Text tone="muted">No mail has been sent since the server started.</Text>;
  }
  return server.data.mail.map(({ id, to, subject, text }) => (
    <Card key={id} gap="xs">
      <Text kind="strong" selectable>
        {subject}
      </Text>
      <Text kind="small" tone="muted">
        To {to}
      </Text>
      <Text kind="small" selectable>
        {text}
      </Text>
      <Button
        kind="outline"
        label="Open the mail"
        onPress={() => Linking.openURL(resolveUrl(`/dev/mail/${encodeURIComponent(id)}`))}
      />
    </Card>
  ));
}
