import { formatLongDay } from "@fornovia/domain/format.js";
import { CHANGE_IS_WAITING } from "@fornovia/domain/kitchen/prepSheet.js";
import { Button } from "../../../Components/Button.js";
import { DetailRows } from "../../../Components/DetailRows.js";
import { Column, Row } from "../../../Components/Layout.js";
import { Notice } from "../../../Components/Notice.js";
import { AwaitingScreen } from "../../../Components/Remote.js";
import { Screen } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { useServices } from "../../../context/AppContext.js";
import { useRemote } from "../../../hooks/useRemote.js";
import { callPhone } from "../../../utils/contactLinks.js";
import { PrepNotes } from "./PrepNotes.js";
import { Figures, PrintButton, SoldItems } from "./SheetParts.js";

export function PrepSheetScreen({ route }) {
  const { adminApi } = useServices();
  const source = useRemote(adminApi.prepSheetQuery(route.params.id));
  const sheet = source.data;
  if (!sheet || source.error?.code === "not_found") {
    return <AwaitingScreen title="Prep sheet" source={source} />;
  }

  const footer = (
    <Row wrap>
      {sheet.phone !== "" && (
        <Button
          kind="outline"
          icon="phone-outline"
          label="Call"
          onPress={() => callPhone(sheet.phone)}
        />
      )}
      <PrintButton
        fileName={`Prep sheet ${sheet.date}`}
        fetchPdf={() => adminApi.prepSheetPdf(route.params.id)}
      />
    </Row>
  );

  return (
    <Screen title="Prep sheet" footer={footer}>
      <Column gap="none">
        <Text kind="title" level={2}>
          {sheet.title}
        </Text>
        <Text tone="muted">
          {formatLongDay(sheet.date)} · {sheet.reference}
        </Text>
      </Column>
      {sheet.hasWaitingChange && <Notice tone="crust" text={CHANGE_IS_WAITING} />}
      <PrepNotes sheet={sheet} />
      <Column gap="sm">
        <Figures figures={[sheet.departure, ...sheet.figures]} />
        <DetailRows rows={sheet.details} />
      </Column>
      <SoldItems sold={sheet.sold} />
    </Screen>
  );
}
