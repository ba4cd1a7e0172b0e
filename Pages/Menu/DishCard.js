import { DIETS, describeTag } from "@fornovia/domain/catalog/diets.js";
import { describeAddOnPrice } from "@fornovia/domain/prices/priceWords.js";
import { StyleSheet } from "react-native";
import { Badge } from "../../Components/Badge.js";
import { DishPhoto } from "../../Components/DishPhoto.js";
import { Card, Column, Row } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";
import { useStyles } from "../../context/ThemeContext.js";

export function DishCard({ dish }) {
  const styles = useStyles(stylesFor);
  return (
    <Card gap="none" style={styles.card}>
      <DishPhoto isLarge dish={dish} style={dish.photoUrl ? styles.photo : styles.noPhoto} />
      <Column gap="xs" style={styles.words}>
        <Text kind="heading" level={2}>
          {dish.name}
        </Text>
        {dish.per && (
          <Text kind="label" tone="tomato">
            Add-on · {describeAddOnPrice(dish)}
          </Text>
        )}
        <Text kind="small" tone="muted">
          {dish.description}
        </Text>
        <Row wrap gap="xs">
          {dish.dietaryTags.map((tag) => (
            <Badge key={tag} label={describeTag(tag)} tone={tag in DIETS ? "basil" : "crust"} />
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const stylesFor = ({ space }) =>
  StyleSheet.create({
    card: { flexGrow: 1, padding: 0, overflow: "hidden" },
    photo: { aspectRatio: 3 / 2 },
    noPhoto: { height: 72 },
    words: { padding: space.md, paddingTop: 12 },
  });
