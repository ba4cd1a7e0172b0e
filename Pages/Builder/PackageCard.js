import { formatCount, formatPrice } from "@fornovia/domain/format.js";
import { MENU_CATEGORIES } from "@fornovia/domain/labels.js";
import { topUpOf } from "@fornovia/domain/prices/lines.js";
import { describeInclusions, describePackagePrice } from "@fornovia/domain/prices/priceWords.js";
import { StyleSheet } from "react-native";
import { ChoiceCard } from "../../Components/ChoiceCard.js";
import { DishPhoto } from "../../Components/DishPhoto.js";
import { Text } from "../../Components/Text.js";
import { TotalFigure } from "../../Components/plan/TotalFigure.js";
import { useStyles } from "../../context/ThemeContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";

function contentsOf({ maxDishes, includedCategories }) {
  const categories = includedCategories.map((category) => MENU_CATEGORIES[category].toLowerCase());
  return `Up to ${formatCount(maxDishes, "dish", "dishes")}: ${categories.join(", ")}.`;
}

/** `estimate` is the plan's with this package, when it can have one. */
export function PackageCard({ menuPackage, estimate, ...choice }) {
  const styles = useStyles(stylesFor);
  const { name, description, photoUrl } = menuPackage;
  const topUp = estimate && topUpOf(estimate);
  const isWide = useIsWide();
  const photo = photoUrl && !choice.problem && (
    <DishPhoto isLarge dish={menuPackage} style={isWide ? styles.beside : styles.banner} />
  );
  return (
    <ChoiceCard
      title={name}
      leading={isWide && photo}
      figure={estimate && <TotalFigure estimate={estimate} />}
      {...choice}
    >
      <Text kind="label" tone={choice.problem ? "muted" : "text"}>
        {describePackagePrice(menuPackage)}
      </Text>
      {!choice.problem && (
        <>
          {/* Once it is chosen, the dishes need the room. */}
          {!isWide && !choice.isOn && photo}
          {description ? (
            <Text kind="small" tone="muted">
              {description}
            </Text>
          ) : null}
          <Text kind="small">
            {contentsOf(menuPackage)} {describeInclusions(menuPackage)}
          </Text>
        </>
      )}
      {topUp && (
        <Text kind="small" tone="crust">
          {topUp.label}: the total has a {formatPrice(topUp.totalCents)} top-up, which more food
          would replace.
        </Text>
      )}
    </ChoiceCard>
  );
}

const stylesFor = ({ radius, space }) =>
  StyleSheet.create({
    beside: { width: 160, height: 110, borderRadius: radius.sm },
    banner: { aspectRatio: 5 / 2, marginVertical: space.sm, borderRadius: radius.sm },
  });
