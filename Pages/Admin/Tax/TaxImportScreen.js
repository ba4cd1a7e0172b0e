import { formatCount, formatRate } from "@fornovia/domain/format.js";
import { MAX_TAX_FILE_BYTES } from "@fornovia/domain/limits.js";
import { Button } from "../../../Components/Button.js";
import { DetailRows } from "../../../Components/DetailRows.js";
import { Section } from "../../../Components/Layout.js";
import { Notice } from "../../../Components/Notice.js";
import { Screen } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";
import { useFilePreview } from "../../../hooks/useFilePreview.js";

export function TaxImportScreen({ navigation }) {
  const { adminApi } = useServices();
  const toast = useToast();
  const { file, preview, problem, chooseFile } = useFilePreview({
    accepted: [".csv", ".tsv", ".txt"],
    limitBytes: MAX_TAX_FILE_BYTES,
    previewOf: adminApi.previewTaxFile,
  });

  async function replaceTable() {
    const { imported } = await adminApi.importTaxFile(file);
    toast(`Imported ${formatCount(imported, "ZIP code")}.`);
    navigation.goBack();
  }

  return (
    <Screen
      title="Import a tax table"
      footer={preview && <Button label="Replace the tax table" onPress={replaceTable} />}
    >
      <Text>
        Choose a CSV file: one of Avalara's free rate tables, a WooCommerce export, or your own
        sheet with the columns ZIP Code, Tax Rate and Jurisdiction. Nothing changes until you have
        seen the preview.
      </Text>
      <Button
        kind={preview ? "outline" : "primary"}
        icon="paperclip"
        label={preview ? "Choose another file" : "Choose a file"}
        onPress={chooseFile}
      />
      {problem && <Notice tone="tomato" title="Nothing was changed" text={problem} />}
      {preview && (
        <Section
          title={file.name}
          hint={`${formatCount(preview.count, "ZIP code")}, from ${formatRate(preview.lowest)} to ${formatRate(preview.highest)}. It begins:`}
        >
          <DetailRows
            rows={preview.firstRows.map(({ zip, rate, jurisdiction }) => ({
              label: zip,
              value: `${formatRate(rate)}, ${jurisdiction}`,
            }))}
          />
        </Section>
      )}
    </Screen>
  );
}
