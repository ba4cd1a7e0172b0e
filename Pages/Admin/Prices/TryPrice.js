// Try a price sits beside a wide screen, and behind a button on a narrow one.
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../../Components/Button.js";
import { Column, Row } from "../../../Components/Layout.js";
import { Footer, ScrollingBody } from "../../../Components/Screen.js";
import { Sheet } from "../../../Components/Sheet.js";
import { Text } from "../../../Components/Text.js";
import { useStyles } from "../../../context/ThemeContext.js";
import { useIsWide } from "../../../hooks/useIsWide.js";
import { Trial } from "./Trial.js";

const TITLE = "Try a price";

function Panel({ title, footer, children }) {
  return (
    <>
      <ScrollingBody>
        <Column>
          <Text kind="heading" level={2}>
            {title}
          </Text>
          {children}
        </Column>
      </ScrollingBody>
      {footer && (
        <Footer>
          <Row>{footer}</Row>
        </Footer>
      )}
    </>
  );
}

export function BesideTrial({ edit, children }) {
  const styles = useStyles(stylesFor);
  const { top, right } = useSafeAreaInsets();
  // Coming back starts it afresh, with the event that was tried meanwhile.
  const isFocused = useIsFocused();
  return (
    <View style={styles.split}>
      {children}
      {useIsWide() && (
        <View
          role="complementary"
          aria-label={TITLE}
          style={[styles.panel, { paddingTop: top, paddingRight: right }]}
        >
          {isFocused && <Trial Shell={Panel} title={TITLE} edit={edit} />}
        </View>
      )}
    </View>
  );
}

export function TryPriceButton({ edit }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    !useIsWide() && (
      <>
        <Button kind="quiet" label={TITLE} onPress={() => setIsOpen(true)} />
        {isOpen && (
          <Trial Shell={Sheet} title={TITLE} edit={edit} onClose={() => setIsOpen(false)} />
        )}
      </>
    )
  );
}

const stylesFor = ({ color, width }) =>
  StyleSheet.create({
    split: { flex: 1, flexDirection: "row" },
    panel: {
      width: width.dialog,
      borderLeftWidth: 1,
      borderColor: color.rule,
      backgroundColor: color.background,
    },
  });
