import { Button } from "../../Components/Button.js";
import { Column, Grid, Section } from "../../Components/Layout.js";
import { ListRow } from "../../Components/ListRow.js";
import { Screen } from "../../Components/Screen.js";
import { NoPlans } from "../../Components/plan/NoPlans.js";
import { PlanRow } from "../../Components/plan/PlanRow.js";
import { useSavedWhileShown } from "../../hooks/useSaved.js";
import { selectPlanOverviews } from "../../stores/selectors.js";
import { DueDates } from "./DueDates.js";
import { HomeHero, StatusBarBackdrop } from "./HomeHero.js";
import { MenuTaste } from "./MenuTaste.js";
import { OurStory } from "./OurStory.js";
import { QuickPrice } from "./QuickPrice.js";
import { UnreadNews } from "./UnreadNews.js";

const RECENT_PLANS = 3;

function RecentPlans({ onSeeAll }) {
  const overviews = useSavedWhileShown(selectPlanOverviews);
  return (
    <Section title="Your plans">
      {overviews.slice(0, RECENT_PLANS).map((overview) => (
        <PlanRow key={overview.id} overview={overview} />
      ))}
      {overviews.length > RECENT_PLANS && (
        <Button kind="quiet" label="See all plans" onPress={onSeeAll} />
      )}
      {overviews.length === 0 && <NoPlans />}
    </Section>
  );
}

export function HomeScreen({ navigation }) {
  const open = (name) => () => navigation.navigate(name);
  return (
    <Screen width="page" header={<StatusBarBackdrop />} top={<HomeHero />}>
      <UnreadNews />
      <DueDates />
      <Grid least={400} gap="lg">
        <Column gap="lg">
          <QuickPrice />
          <MenuTaste />
        </Column>
        <Column gap="lg" dataSet={{ saved: true }}>
          <RecentPlans onSeeAll={open("Plans")} />
          <OurStory onReadMore={open("About")} />
        </Column>
      </Grid>
      <Section title="Look around">
        <Grid least={300}>
          <ListRow
            icon="pizza"
            title="Menu"
            detail="From antipasto to affogato"
            onPress={open("Menu")}
          />
          <ListRow
            icon="map-marker-outline"
            tone="basil"
            title="Partners"
            detail="Venues and people we work with"
            onPress={open("Partners")}
          />
          <ListRow
            icon="cake-variant-outline"
            tone="crust"
            title="My Celebrations"
            detail="Favorites and dates to remember"
            onPress={open("Celebrations")}
          />
        </Grid>
      </Section>
    </Screen>
  );
}
