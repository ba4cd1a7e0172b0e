import { countdown } from "@fornovia/domain/celebrations/celebrations.js";
import { formatNumber } from "@fornovia/domain/format.js";
import { STAGES } from "@fornovia/domain/labels.js";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Button } from "../../../Components/Button.js";
import { Card, Column, Row, Section, cardLook } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { Touch } from "../../../Components/Touch.js";
import { STATUS_TONES } from "../../../constants/looks.js";
import { useStyles } from "../../../context/ThemeContext.js";
import { dayAndGuests } from "../dealWords.js";

export function OpenLeads({ counts, onShowInInbox }) {
  const styles = useStyles(stylesFor);
  return (
    <Section title="In the works">
      <Row wrap>
        {["new", "reviewing", "proposed", "accepted"].map((stage) => (
          <Touch key={stage} onPress={() => onShowInInbox({ stage })} style={styles.tile}>
            <Text kind="figure" tone={STATUS_TONES[stage]}>
              {formatNumber(counts[stage])}
            </Text>
            <Text kind="caption" tone="muted">
              {STAGES[stage]}
            </Text>
          </Touch>
        ))}
      </Row>
    </Section>
  );
}

export function ComingUp({ bookings, today }) {
  const navigation = useNavigation();
  return (
    <Section
      title="Coming up"
      action={
        <Button
          kind="quiet"
          label="Kitchen sheet"
          onPress={() => navigation.navigate("KitchenSheet")}
        />
      }
    >
      <Card gap="xs">
        {bookings.length === 0 && <Text tone="muted">No bookings ahead.</Text>}
        {bookings.map((line) => (
          <Touch key={line.id} onPress={() => navigation.navigate("Inquiry", { id: line.id })}>
            <Row>
              <Column gap="none" grow>
                <Text kind="label" numberOfLines={1}>
                  {line.name}
                </Text>
                <Text kind="small" tone="muted" numberOfLines={1}>
                  {dayAndGuests(line)}
                </Text>
              </Column>
              <Text kind="label" tone="basil">
                {countdown(line.date, today)}
              </Text>
            </Row>
          </Touch>
        ))}
      </Card>
    </Section>
  );
}

const stylesFor = (theme) =>
  StyleSheet.create({
    tile: {
      ...cardLook(theme),
      flexGrow: 1,
      minWidth: 64,
      alignItems: "center",
      padding: theme.space.sm,
      borderRadius: theme.radius.md,
    },
  });
