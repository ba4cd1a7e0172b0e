import { formatCount } from "@fornovia/domain/format.js";
import { HOME_STATE } from "@fornovia/domain/people/address.js";
import { newPlan, packageChoices, planDetails } from "@fornovia/domain/plans/plan.js";
import { packageProblem, partyProblem, suitableFirst } from "@fornovia/domain/plans/planChecks.js";
import { describePackagePrice } from "@fornovia/domain/prices/priceWords.js";
import { quoteCaveats } from "@fornovia/domain/prices/quoteRows.js";
import { durationMinutes } from "@fornovia/domain/time/eventTime.js";
import { Icon } from "../../Components/Icon.js";
import { Column, Row } from "../../Components/Layout.js";
import { Skeleton } from "../../Components/Skeleton.js";
import { Text } from "../../Components/Text.js";
import { Touch } from "../../Components/Touch.js";
import { AskUsDirectly } from "../../Components/plan/AskUsDirectly.js";
import { TotalFigure } from "../../Components/plan/TotalFigure.js";
import { usePlace } from "../../hooks/useCatalog.js";
import { useLowestPrice } from "../../hooks/useLowestPrice.js";
import { useStartPlan } from "../../hooks/useStartPlan.js";

function PackageTotal({ menuPackage, choices, details, estimate }) {
  const startPlan = useStartPlan();
  const problem = packageProblem(details, menuPackage);
  const hours = formatCount(durationMinutes(details) / 60, "hour");
  return (
    <Touch disabled={Boolean(problem)} onPress={() => startPlan(choices)}>
      <Row>
        <Column gap="none" grow>
          <Row wrap spread gap="none">
            <Text kind="strong" tone={problem ? "muted" : "text"}>
              {menuPackage.name}
            </Text>
            {!problem && <TotalFigure estimate={estimate} />}
          </Row>
          <Text kind="small" tone="muted">
            {problem ?? `${describePackagePrice(menuPackage)} · ${hours}`}
          </Text>
        </Column>
        {!problem && <Icon name="chevron-right" tone="muted" />}
      </Row>
    </Touch>
  );
}

const smallPrint = (estimates) =>
  [
    estimates[0].partial ? "Food, staff and tax." : "Food, staff, travel and tax.",
    estimates.some(({ isFrom }) => isFrom) && "Some dates, times or setups cost more.",
    "Not counted yet: plates and utensils, or half price for children.",
    ...quoteCaveats(estimates[0]),
  ]
    .filter(Boolean)
    .join(" ");

export function PackageTotals({ adults, zip, priceList }) {
  const lowestPrice = useLowestPrice(priceList);
  const { data: place, loading } = usePlace({ zip });
  if (!place && loading) return <Skeleton cards={1} />;

  const address = { street: "", city: place?.city ?? "", state: place?.state ?? HOME_STATE, zip };
  const party = planDetails(newPlan({}, { adults, address }));
  const offers = suitableFirst(party, priceList.packages).map((menuPackage) => {
    // The very plan that a tap opens, so that the Builder goes on from the same total.
    const choices = { adults, address, ...packageChoices(menuPackage) };
    const details = planDetails(newPlan({}, choices));
    const estimate = lowestPrice(details, { place, isStartOpen: true });
    return { menuPackage, choices, details, estimate };
  });

  return (
    <Column gap="sm">
      {offers.map((offer) => (
        <PackageTotal key={offer.menuPackage.id} {...offer} />
      ))}
      {partyProblem(party, priceList.packages) ? (
        <AskUsDirectly reason="partySize" plan={party} />
      ) : (
        <Text kind="small" tone="muted">
          {smallPrint(offers.map(({ estimate }) => estimate))}
        </Text>
      )}
    </Column>
  );
}
