import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Button } from "../../Components/Button.js";
import { BrandHeader } from "../../Components/Header.js";
import { Row } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";
import { Touch } from "../../Components/Touch.js";
import { useStyles } from "../../context/ThemeContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";

const SECTIONS = { today: "Today", inbox: "Inbox", calendar: "Calendar", manage: "Manage" };

/** Admin's sections sit in its header: beside the title when there is room, and else under it. */
export function AdminHeader({ section, onSection }) {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const isWide = useIsWide();

  const tabs = (
    <Row gap="none" wrap role="tablist" aria-label="Admin sections" style={styles.tabs}>
      {Object.entries(SECTIONS).map(([name, label]) => (
        <Touch
          key={name}
          role="tab"
          aria-label={label}
          aria-selected={name === section}
          onPress={() => onSection(name)}
          style={[styles.tab, isWide && styles.roomy, name === section && styles.chosen]}
        >
          <Text kind="label" tone={name === section ? "onPaper" : "onTomato"}>
            {label}
          </Text>
        </Touch>
      ))}
    </Row>
  );
  const action = (
    <>
      {isWide && tabs}
      <Button
        kind="paper"
        icon="phone-outline"
        label="Phone inquiry"
        onPress={() => navigation.navigate("PhoneInquiry")}
      />
    </>
  );
  return (
    <BrandHeader title="Admin" width="page" action={action}>
      {!isWide && tabs}
    </BrandHeader>
  );
}

const stylesFor = ({ color, radius, space }) =>
  StyleSheet.create({
    tabs: { borderRadius: radius.xl, backgroundColor: color.glass },
    tab: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: space.xs,
      borderRadius: radius.xl,
    },
    roomy: { paddingHorizontal: space.lg },
    chosen: { backgroundColor: color.paper },
  });
