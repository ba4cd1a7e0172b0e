// What the prep sheet and the kitchen sheet share on screen.
import { describeShares } from "@fornovia/domain/kitchen/kitchenSheet.js";
import { describeAmount, soldGroups } from "@fornovia/domain/kitchen/soldItems.js";
import { StyleSheet } from "react-native";
import { Badge } from "../../../Components/Badge.js";
import { Button } from "../../../Components/Button.js";
import { Card, Column, Grid, Row, Section } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { useStyles } from "../../../context/ThemeContext.js";
import { useFiles } from "../../../hooks/useFiles.js";

export function Figures({ figures }) {
  const styles = useStyles(stylesFor);
  return (
    <Grid least={90}>
      {figures.map(({ label, value }) => (
        <Card
          key={label}
          gap="none"
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={styles.figure}
        >
          <Text kind="label" tone="muted" centered>
            {label}
          </Text>
          <Text kind="figure" centered>
            {value}
          </Text>
        </Card>
      ))}
    </Grid>
  );
}

function Item({ item, isFirst }) {
  const styles = useStyles(stylesFor);
  const detail = [item.diets.join(" · "), describeShares(item)].filter(Boolean).join("\n");
  return (
    <Row role="listitem" gap="md" style={[styles.item, !isFirst && styles.ruled]}>
      <Column gap="none" grow>
        <Row wrap style={styles.name}>
          <Text kind="strong">{item.name}</Text>
          {item.allergens.map((tag) => (
            <Badge key={tag} tone="tomato" label={tag} />
          ))}
        </Row>
        {detail !== "" && (
          <Text kind="small" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      <Text kind={item.unit ? "body" : "figure"}>{describeAmount(item)}</Text>
    </Row>
  );
}

export function SoldItems({ sold }) {
  const styles = useStyles(stylesFor);
  return soldGroups(sold).map(({ title, items }) => (
    <Section key={title} title={title}>
      <Card role="list" aria-label={title} gap="none" style={styles.items}>
        {items.map((item, at) => (
          <Item key={at} item={item} isFirst={at === 0} />
        ))}
      </Card>
    </Section>
  ));
}

export function PrintButton({ fileName, fetchPdf, disabled }) {
  const { sharePdf } = useFiles();
  return (
    <Button
      grow
      icon="printer-outline"
      label="PDF to print"
      disabled={disabled}
      onPress={async () => sharePdf(fileName, await fetchPdf())}
    />
  );
}

const stylesFor = ({ color, space }) =>
  StyleSheet.create({
    figure: {
      flexGrow: 1,
      justifyContent: "center",
      paddingHorizontal: space.xs,
      paddingVertical: 12,
    },
    items: { paddingVertical: space.xs },
    item: { paddingVertical: 10 },
    ruled: { borderTopWidth: 1, borderColor: color.rule },
    name: { rowGap: 0 },
  });
