import { Button } from "../../Components/Button.js";
import { Row, Section } from "../../Components/Layout.js";
import { useStores } from "../../context/AppContext.js";
import { useToast } from "../../context/ToastContext.js";
import { SAMPLE_GUESTS, sampleKeyOf } from "../sample/guests.js";

export function GuestsPanel({ onDone }) {
  const { links, plans } = useStores();
  const toast = useToast();

  async function add(ids) {
    for (const id of ids) await plans.keep(await links.open(sampleKeyOf(id)));
    onDone();
    toast("Added to Plans.");
  }

  return (
    <Section title="Be a sample guest" hint="Each adds that guest's plan to this device.">
      <Row wrap>
        {Object.entries(SAMPLE_GUESTS).map(([id, stage]) => (
          <Button key={id} grow kind="outline" label={stage} onPress={() => add([id])} />
        ))}
      </Row>
      <Button label="Add them all" onPress={() => add(Object.keys(SAMPLE_GUESTS))} />
    </Section>
  );
}
