import { formatLongDay } from "@fornovia/domain/format.js";
import { Button } from "../../../Components/Button.js";
import { DetailRows } from "../../../Components/DetailRows.js";
import { Card, Column, Grid, Row, Section } from "../../../Components/Layout.js";
import { AwaitingScreen } from "../../../Components/Remote.js";
import { Screen } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { useServices } from "../../../context/AppContext.js";
import { useFiles } from "../../../hooks/useFiles.js";
import { useRemote } from "../../../hooks/useRemote.js";
import { callPhone } from "../../../utils/contactLinks.js";

export function PrepSheetScreen({ route }) {
  const { adminApi } = useServices();
  const { sharePdf } = useFiles();
  const sheet = useRemote(adminApi.prepSheetQuery(route.params.id));
  if (!sheet.data || sheet.error?.code === "not_found") {
    return <AwaitingScreen title="Prep sheet" source={sheet} />;
  }
  const { title, date, figures, dietaryNeeds, details, dishes, phone } = sheet.data;

  const footer = (
    <Row wrap>
      <Button kind="outline" icon="phone-outline" label="Call" onPress={() => callPhone(phone)} />
      <Button
        grow
        icon="printer-outline"
        label="PDF to print"
        onPress={async () =>
          sharePdf(`Prep sheet ${date}`, await adminApi.prepSheetPdf(route.params.id))
        }
      />
    </Row>
  );

  return (
    <Screen title="Prep sheet" footer={footer}>
      <Column gap="none">
        <Text kind="title" level={2}>
          {title}
        </Text>
        <Text tone="muted">{formatLongDay(date)}</Text>
      </Column>
      <Grid least={140}>
        {figures.map(({ label, value }) => (
          <Card key={label} gap="none" accessible role="group" aria-label={`${label} ${value}`}>
            <Text kind="label" tone="muted" centered>
              {label}
            </Text>
            <Text kind="total" tone="tomato" centered>
              {value}
            </Text>
          </Card>
        ))}
      </Grid>
      <Section title="Dietary needs" hint={dietaryNeeds.length === 0 && "None shared."}>
        {dietaryNeeds.length > 0 && (
          <Card>
            <Text kind="strong" tone="tomato">
              {dietaryNeeds.join("\n")}
            </Text>
          </Card>
        )}
      </Section>
      <Section title="The event">
        <DetailRows rows={details} />
      </Section>
      <Section title="Dishes" hint={dishes.length === 0 && "None chosen yet."}>
        {dishes.length > 0 && <DetailRows rows={dishes} />}
      </Section>
    </Screen>
  );
}
