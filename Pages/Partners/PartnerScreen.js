import { formatAddress, formatCount } from "@fornovia/domain/format.js";
import { PARTNER_KINDS, SETUPS } from "@fornovia/domain/labels.js";
import { venueChoices } from "@fornovia/domain/plans/plan.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../Components/Button.js";
import { DetailRows } from "../../Components/DetailRows.js";
import { EmptyState } from "../../Components/EmptyState.js";
import { IconTile } from "../../Components/Icon.js";
import { Column, Row } from "../../Components/Layout.js";
import { ListRow } from "../../Components/ListRow.js";
import { Photo } from "../../Components/Photo.js";
import { AwaitingScreen } from "../../Components/Remote.js";
import { Screen } from "../../Components/Screen.js";
import { Sheet } from "../../Components/Sheet.js";
import { Text } from "../../Components/Text.js";
import { PlanRow } from "../../Components/plan/PlanRow.js";
import { PARTNER_LOOKS } from "../../constants/looks.js";
import { useStores } from "../../context/AppContext.js";
import { useStyles } from "../../context/ThemeContext.js";
import { useCatalog } from "../../hooks/useCatalog.js";
import { useSavedWhileShown } from "../../hooks/useSaved.js";
import { useStartPlan } from "../../hooks/useStartPlan.js";
import { selectPlanOverviews } from "../../stores/selectors.js";

const DRAFTS_OFFERED = 5;

const factsOf = ({ address, capacity, indoor, setupsAllowed }) =>
  [
    { label: "Address", value: address && formatAddress(address) },
    { label: "Capacity", value: capacity && formatCount(capacity, "guest") },
    { label: "Setting", value: indoor !== null && (indoor ? "Indoors" : "Outdoors") },
    { label: "Setups", value: setupsAllowed.map((setup) => SETUPS[setup]).join(", ") },
  ].filter(({ value }) => value);

function UseVenue({ partner, navigation }) {
  const { plans } = useStores();
  const startPlan = useStartPlan();
  const [isAsking, setIsAsking] = useState(false);
  const drafts = useSavedWhileShown(selectPlanOverviews).filter(({ status }) => status === "draft");

  function putIn(planId) {
    setIsAsking(false);
    if (!planId) return startPlan(venueChoices(partner));
    plans.update(planId, { ...venueChoices(partner), step: 1 });
    navigation.navigate("Builder", { planId });
  }

  return (
    <>
      <Button
        label="Use this venue"
        onPress={() => (drafts.length > 0 ? setIsAsking(true) : putIn())}
      />
      {isAsking && (
        <Sheet title="For which plan?" onClose={() => setIsAsking(false)}>
          <ListRow icon="plus" title="A new plan" onPress={putIn} />
          {drafts.slice(0, DRAFTS_OFFERED).map((draft) => (
            <PlanRow key={draft.id} overview={draft} onPress={() => putIn(draft.id)} />
          ))}
        </Sheet>
      )}
    </>
  );
}

export function PartnerScreen({ route, navigation }) {
  const styles = useStyles(stylesFor);
  const partners = useCatalog("partners");
  if (!partners.data) return <AwaitingScreen title="Partner" source={partners} />;
  const partner = partners.data.find(({ id }) => id === route.params.partnerId);
  if (!partner) {
    return (
      <Screen title="Partner">
        <EmptyState
          icon="map-marker-outline"
          title="This partner is no longer listed"
          hint="Go back to see who we work with now."
        />
      </Screen>
    );
  }

  const facts = factsOf(partner);
  const look = PARTNER_LOOKS[partner.kind];
  return (
    <Screen
      title="Partner"
      footer={partner.kind === "venue" && <UseVenue partner={partner} navigation={navigation} />}
    >
      {partner.photoUrl && <Photo isLarge url={partner.photoUrl} {...look} style={styles.photo} />}
      <Row gap="md">
        {!partner.photoUrl && <IconTile {...look} size={72} />}
        <Column gap="none" grow>
          <Text kind="title" level={2}>
            {partner.name}
          </Text>
          <Text tone="muted">
            {PARTNER_KINDS[partner.kind]} · {partner.city}
          </Text>
        </Column>
      </Row>
      <Text>{partner.description}</Text>
      {facts.length > 0 && <DetailRows rows={facts} />}
    </Screen>
  );
}

const stylesFor = ({ radius }) =>
  StyleSheet.create({ photo: { aspectRatio: 16 / 9, borderRadius: radius.lg } });
