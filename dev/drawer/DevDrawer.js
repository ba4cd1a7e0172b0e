import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chips } from "../../Components/Chips.js";
import { Sheet } from "../../Components/Sheet.js";
import { Text } from "../../Components/Text.js";
import { Touch } from "../../Components/Touch.js";
import { useStyles } from "../../context/ThemeContext.js";
import { RemindersPanel, WatchPanel } from "./DevicePanels.js";
import { GuestsPanel } from "./GuestsPanel.js";
import { MailPanel, ServerPanel } from "./ServerPanels.js";

const PANELS = {
  Server: ServerPanel,
  Guests: GuestsPanel,
  Mail: MailPanel,
  Reminders: RemindersPanel,
  Watch: WatchPanel,
};
const TITLES = Object.fromEntries(Object.keys(PANELS).map((name) => [name, name]));

export function DevDrawer() {
  const styles = useStyles(stylesFor);
  const [isOpen, setIsOpen] = useState(false);
  const [name, setName] = useState("Server");
  const Panel = PANELS[name];
  const close = () => setIsOpen(false);

  return (
    <>
      <Touch aria-label="Open the dev drawer" onPress={() => setIsOpen(true)} style={styles.handle}>
        <View style={styles.sideways}>
          <Text kind="caption" tone="background" centered>
            dev
          </Text>
        </View>
      </Touch>
      {isOpen && (
        <Sheet title="Dev drawer" onClose={close}>
          <Chips role="tab" label="Panels" options={TITLES} value={name} onChange={setName} />
          <Panel onDone={close} />
        </Sheet>
      )}
    </>
  );
}

const stylesFor = ({ color, radius }) =>
  StyleSheet.create({
    // Narrow enough to stay in the gutter, clear of the app's own controls.
    handle: {
      position: "absolute",
      right: 0,
      top: "42%",
      minWidth: 0,
      width: 15,
      alignItems: "center",
      justifyContent: "center",
      borderTopLeftRadius: radius.sm,
      borderBottomLeftRadius: radius.sm,
      backgroundColor: color.muted,
      overflow: "hidden",
    },
    sideways: { width: 44, transform: [{ rotate: "-90deg" }] },
  });
