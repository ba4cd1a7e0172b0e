import { NOTHING_IS_RESERVED } from "@fornovia/domain/plans/summaries.js";
import { Fold } from "../../Components/Fold.js";
import { Row, Section } from "../../Components/Layout.js";
import { ListRow } from "../../Components/ListRow.js";
import { Screen } from "../../Components/Screen.js";
import { Text } from "../../Components/Text.js";
import { ContactButtons } from "../../Components/plan/ContactButtons.js";
import { APP_VERSION } from "../../config/environment.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useCatalog } from "../../hooks/useCatalog.js";

const USUAL_STORY =
  "We cook fresh Italian food at weddings, rehearsal dinners, corporate gatherings, film celebrations and private parties, in Atlanta and across Georgia.";

function Questions() {
  const questions = useCatalog("questions").data ?? [];
  if (questions.length === 0) return null;
  return (
    <Section title="Questions and answers">
      {questions.map(({ id, question, answer }) => (
        <Fold key={id} title={question}>
          <Text selectable>{answer}</Text>
        </Fold>
      ))}
      <Row wrap>
        <ContactButtons />
      </Row>
    </Section>
  );
}

export function AboutScreen() {
  return (
    <Screen title="About">
      <Text selectable>{useBusiness().aboutText || USUAL_STORY}</Text>
      <Questions />
      <Section title="How it works">
        <ListRow
          icon="notebook-outline"
          title="You plan"
          detail="Choose a date, guests and dishes, and see an itemized estimate. It works offline too."
        />
        <ListRow icon="send-outline" tone="sky" title="You ask" detail={NOTHING_IS_RESERVED} />
        <ListRow
          icon="file-document-outline"
          tone="crust"
          title="We propose"
          detail="Catering is a paid service, quoted separately in a written proposal."
        />
        <ListRow
          icon="check-circle-outline"
          tone="basil"
          title="We confirm"
          detail="Once we confirm the booking, the date is yours."
        />
      </Section>
      <Section title="Credits">
        <Text kind="small" tone="muted">
          ZIP code locations come from GeoNames (geonames.org), under CC BY 4.0. The typefaces are
          Fraunces and Source Sans 3, under the SIL Open Font License. The icons are Material Design
          Icons, under the Apache License 2.0.
        </Text>
        <Text kind="small" tone="muted">
          Fornovia {APP_VERSION}
        </Text>
      </Section>
    </Screen>
  );
}
