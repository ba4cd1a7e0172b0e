import { formatDay, formatGuests, formatLongDay, formatMoney } from "@fornovia/domain/format.js";
import { MENU_CATEGORIES } from "@fornovia/domain/labels.js";
import { formatChange } from "@fornovia/domain/plans/planChanges.js";
import { totalLabel } from "@fornovia/domain/prices/quoteRows.js";
import { StyleSheet, useWindowDimensions } from "react-native";
import { DishPhoto } from "../../../Components/DishPhoto.js";
import { EmberGradient, OvenTruck } from "../../../Components/Hero.js";
import { Card, Column, Row, Section } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { ProposalBadge } from "../../../Components/plan/ProposalBadge.js";
import { PriceRow } from "../../../Components/plan/QuoteCard.js";
import { useStyles } from "../../../context/ThemeContext.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { useCatalog } from "../../../hooks/useCatalog.js";

const COURSES = Object.keys(MENU_CATEGORIES);

export function Cover({ proposal: { quote, validUntil }, plan, state }) {
  const styles = useStyles(stylesFor);
  return (
    <EmberGradient style={styles.cover}>
      <Column gap="xs">
        <Text kind="title" tone="onTomato" level={2}>
          {plan.title}
        </Text>
        <Text tone="onTomatoMuted">
          {formatLongDay(plan.date)}
          {"\n"}
          {formatGuests(plan)}
        </Text>
      </Column>
      <Row wrap gap="none" style={styles.foot}>
        <Column gap="none" style={styles.price}>
          <Text kind="label" tone="onTomatoMuted">
            {totalLabel({ ...quote, basis: "proposal" })}
          </Text>
          <Text kind="total" tone="onTomato">
            {formatMoney(quote.totalCents)}
          </Text>
          {state === "open" ? (
            <Text kind="small" tone="onTomatoMuted">
              Valid until {formatDay(validUntil)}
            </Text>
          ) : (
            <ProposalBadge state={state} />
          )}
        </Column>
        <OvenTruck width={76} />
      </Row>
    </EmberGradient>
  );
}

export function Note({ text }) {
  const { businessName } = useBusiness();
  return (
    <Card gap="sm">
      <Text selectable>{text}</Text>
      <Text kind="heading" tone="tomato">
        {businessName}
      </Text>
    </Card>
  );
}

export function Changes({ changes: { event, price, hasNewTerms }, version }) {
  return (
    <Section title={`Changed since proposal ${version - 1}`}>
      <Card gap="sm">
        {event.map((change) => (
          <Text key={change.label} kind="strong">
            {formatChange(change)}
          </Text>
        ))}
        {hasNewTerms && <Text kind="strong">The terms have changed.</Text>}
        {price.map(({ label, from, to }) => (
          <PriceRow
            key={label}
            label={label}
            detail={from === "None" ? "New" : `Was ${from.toLowerCase()}`}
            amount={to === "None" ? "Removed" : to}
          />
        ))}
        {price.length === 0 && <Text tone="muted">The price is the same.</Text>}
      </Card>
    </Section>
  );
}

/** The dishes and add-ons as they were proposed, with today's pictures of those still offered. */
export function PicturedMenu({ plan: { packageName, dishes, chosenAddOns } }) {
  const styles = useStyles(stylesFor);
  const width = useWindowDimensions().fontScale > 1.2 ? "50%" : "33.3%";
  const offered = [...(useCatalog("menu").data ?? []), ...(useCatalog("add-ons").data ?? [])];
  const items = [
    ...COURSES.flatMap((course) => dishes.filter(({ category }) => category === course)),
    ...chosenAddOns,
  ];
  return (
    <Section
      title="Your menu"
      hint={`The ${packageName} package${dishes.length === 0 ? ". No dishes are chosen yet." : ""}`}
    >
      <Row gap="none" wrap top style={styles.dishes}>
        {items.map(({ id, name }) => (
          <Column key={id} gap="xs" style={[styles.dish, { width }]}>
            <DishPhoto dish={offered.find((item) => item.id === id) ?? {}} style={styles.photo} />
            <Text kind="label" centered>
              {name}
            </Text>
          </Column>
        ))}
      </Row>
    </Section>
  );
}

const stylesFor = ({ radius, space }) =>
  StyleSheet.create({
    cover: { gap: space.md, padding: 20, borderRadius: radius.xl },
    foot: { alignItems: "flex-end", justifyContent: "flex-end" },
    price: { alignItems: "flex-start", flexGrow: 1, flexShrink: 1 },
    dishes: { marginHorizontal: -space.xs, rowGap: space.md },
    dish: { paddingHorizontal: space.xs },
    photo: { aspectRatio: 1, borderRadius: radius.lg },
  });
