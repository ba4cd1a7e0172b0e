import { MENU_CATEGORIES } from "@fornovia/domain/labels.js";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { DishPhoto } from "../../Components/DishPhoto.js";
import { Row, Section } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";
import { Touch } from "../../Components/Touch.js";
import { useStyles } from "../../context/ThemeContext.js";
import { useCatalog } from "../../hooks/useCatalog.js";

const FEATURED = ["pizza", "charcuterie", "dessert"];

export function MenuTaste() {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const menu = useCatalog("menu").data ?? [];
  const dishes = FEATURED.flatMap(
    (category) => menu.find((dish) => dish.category === category && dish.photoUrl) ?? [],
  );
  if (dishes.length === 0) return null;

  return (
    <Section title="From our kitchen">
      <Row top>
        {dishes.map((dish) => (
          <Touch
            key={dish.id}
            onPress={() => navigation.navigate("Menu", { category: dish.category })}
            style={styles.tile}
          >
            <DishPhoto dish={dish} style={styles.photo} />
            <Text kind="label" centered>
              {MENU_CATEGORIES[dish.category]}
            </Text>
          </Touch>
        ))}
      </Row>
    </Section>
  );
}

const stylesFor = ({ radius, space }) =>
  StyleSheet.create({
    tile: { flex: 1, maxWidth: 240, gap: space.xs },
    photo: { aspectRatio: 1, borderRadius: radius.lg },
  });
