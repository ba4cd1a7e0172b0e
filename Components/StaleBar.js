import { formatInstant } from "@fornovia/domain/format.js";
import { StyleSheet, View } from "react-native";
import { useReported } from "../context/ScreenContext.js";
import { useStyles } from "../context/ThemeContext.js";
import { useIsCramped } from "../hooks/useIsCramped.js";
import { Button } from "./Button.js";
import { Centered } from "./Centered.js";
import { Icon } from "./Icon.js";
import { Column, Row } from "./Layout.js";
import { Text } from "./Text.js";

/** Says so when anything that the screen shows is an older copy. */
export function StaleBar({ width }) {
  const styles = useStyles(stylesFor);
  const reads = useReported("staleReads");
  const isCramped = useIsCramped();
  if (reads.length === 0) return null;
  const oldest = Math.min(...reads.map(({ since }) => since));
  const refusal = reads.find(({ error }) => error.status)?.error;

  return (
    <View role="status" style={styles.bar}>
      <Centered width={width}>
        <Row>
          <Icon name="cloud-off-outline" tone="crust" size={20} />
          <Column gap="none" grow>
            <Text kind="label" tone="crust">
              This may be out of date
            </Text>
            <Text kind="small" numberOfLines={isCramped ? 1 : undefined}>
              Last updated {formatInstant(oldest)} Eastern.{" "}
              {refusal?.message ?? "We can't reach the server."}
            </Text>
          </Column>
          <Button
            kind="quiet"
            label="Try again"
            onPress={() => Promise.all(reads.map(({ refresh }) => refresh()))}
          />
        </Row>
      </Centered>
    </View>
  );
}

const stylesFor = ({ edge, space, tint }) =>
  StyleSheet.create({
    bar: {
      paddingVertical: space.xs,
      borderBottomWidth: 1,
      borderColor: edge("crust"),
      backgroundColor: tint("crust"),
    },
  });
