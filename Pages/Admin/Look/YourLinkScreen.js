import { toByteArray } from "base64-js";
import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { Button } from "../../../Components/Button.js";
import { Card, Row, Section } from "../../../Components/Layout.js";
import { AwaitingScreen } from "../../../Components/Remote.js";
import { Screen } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { useServices } from "../../../context/AppContext.js";
import { useStyles } from "../../../context/ThemeContext.js";
import { useToast } from "../../../context/ToastContext.js";
import { useFiles } from "../../../hooks/useFiles.js";
import { useRemote } from "../../../hooks/useRemote.js";

const TITLE = "Link and QR code";

export function YourLinkScreen() {
  const styles = useStyles(stylesFor);
  const { adminApi, device } = useServices();
  const { shareLabel, sharePng, shareSvg } = useFiles();
  const toast = useToast();
  const link = useRemote(adminApi.linkQuery());
  if (!link.data) return <AwaitingScreen title={TITLE} source={link} />;
  const { url, svg, pngBase64 } = link.data;

  async function copy() {
    await device.copyText(url);
    toast("Link copied.");
  }

  return (
    <Screen title={TITLE}>
      <Section
        title="Your link"
        hint="For your website and social profiles. In a message it shows your name, words and picture."
      >
        <Card>
          <Text kind="strong" selectable>
            {url}
          </Text>
          <Button icon="content-copy" label="Copy link" onPress={copy} />
        </Card>
      </Section>
      <Section
        title="For the truck"
        hint="Print it an inch wide for each foot that people stand back, and keep its white border. A sign maker will want the SVG."
      >
        <Card>
          <Image
            source={`data:image/png;base64,${pngBase64}`}
            accessibilityLabel={`QR code for ${url}`}
            style={styles.code}
          />
          <Row wrap>
            <Button
              grow
              kind="outline"
              label={`${shareLabel} PNG`}
              onPress={() => sharePng("QR code", toByteArray(pngBase64))}
            />
            <Button
              grow
              kind="outline"
              label={`${shareLabel} SVG`}
              onPress={() => shareSvg("QR code", svg)}
            />
          </Row>
        </Card>
      </Section>
    </Screen>
  );
}

const stylesFor = ({ radius }) =>
  StyleSheet.create({
    code: { width: 220, height: 220, alignSelf: "center", borderRadius: radius.sm },
  });
