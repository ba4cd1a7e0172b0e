import { formatMoney, formatPrice } from "@fornovia/domain/format.js";
import { HOME_STATE, tidyZip, zipSchema } from "@fornovia/domain/people/address.js";
import { guestsSchema } from "@fornovia/domain/plans/facts.js";
import { newPlan, planDetails } from "@fornovia/domain/plans/plan.js";
import { packageProblem } from "@fornovia/domain/plans/planChecks.js";
import { estimatePlan } from "@fornovia/domain/prices/pricing.js";
import { quoteCaveats } from "@fornovia/domain/prices/quoteRows.js";
import { validate } from "@fornovia/domain/validation.js";
import { useState } from "react";
import { Icon } from "../../Components/Icon.js";
import { Card, Column, Grid, Row, Section } from "../../Components/Layout.js";
import { Awaiting } from "../../Components/Remote.js";
import { Skeleton } from "../../Components/Skeleton.js";
import { Text } from "../../Components/Text.js";
import { Touch } from "../../Components/Touch.js";
import { TextField } from "../../Components/form/TextField.js";
import { MenuOnItsWay } from "../../Components/plan/MenuOnItsWay.js";
import { usePlace, usePriceList } from "../../hooks/useCatalog.js";
import { useStartPlan } from "../../hooks/useStartPlan.js";
import { readCount } from "../../utils/typedNumbers.js";

function PackageTotal({ menuPackage, problem, totalCents, onPress }) {
  return (
    <Touch disabled={Boolean(problem)} onPress={onPress}>
      <Row>
        <Column gap="none" grow>
          <Text kind="strong" tone={problem ? "muted" : "text"}>
            {menuPackage.name}
          </Text>
          <Text kind="small" tone="muted">
            {problem ?? `${formatPrice(menuPackage.pricePerGuestCents)} a guest`}
          </Text>
        </Column>
        {!problem && (
          <Text kind="figure" tone="tomato">
            {formatMoney(totalCents)}
          </Text>
        )}
        {!problem && <Icon name="chevron-right" tone="muted" />}
      </Row>
    </Touch>
  );
}

function PackageTotals({ adults, zip, priceList }) {
  const { packages } = priceList;
  const startPlan = useStartPlan();
  const { data: place, loading } = usePlace({ zip });
  if (!place && loading) return <Skeleton cards={1} />;

  const address = { street: "", city: place?.city ?? "", state: place?.state ?? HOME_STATE, zip };
  // The very plan that a tap opens, so that the Builder shows the same total.
  const details = planDetails(newPlan({}, { adults, address }));
  const estimates = packages.map(({ id }) =>
    estimatePlan({ ...details, packageId: id }, { priceList, place }),
  );
  const counted = estimates[0].partial ? "Food, staff and tax." : "Food, staff, travel and tax.";

  return (
    <Column gap="sm">
      {packages.map((menuPackage, at) => (
        <PackageTotal
          key={menuPackage.id}
          menuPackage={menuPackage}
          problem={packageProblem(details, menuPackage)}
          totalCents={estimates[at].totalCents}
          onPress={() => startPlan({ adults, address, packageId: menuPackage.id })}
        />
      ))}
      <Text kind="small" tone="muted">
        {[
          counted,
          "Not counted yet: plates and utensils, or half price for children.",
          ...quoteCaveats(estimates[0]),
        ].join(" ")}
      </Text>
    </Column>
  );
}

export function QuickPrice() {
  const priceList = usePriceList();
  const [guestsText, setGuestsText] = useState("");
  const [zipText, setZipText] = useState("");
  const count = readCount(guestsText);
  const guests = validate(guestsSchema, count.value ?? 0);
  const zip = validate(zipSchema, zipText);
  const isStillTypingZip = /^\d{0,4}$/.test(tidyZip(zipText));
  if (priceList.data?.packages.length === 0) return <MenuOnItsWay />;

  return (
    <Section title="What would it cost?">
      <Card>
        <Grid least={110}>
          <TextField
            label="Guests"
            placeholder="How many?"
            inputMode="numeric"
            value={guestsText}
            onChange={setGuestsText}
            error={count.problem ?? guests.fields?.request}
          />
          <TextField
            label="Event ZIP code"
            placeholder="Where?"
            inputMode="numeric"
            value={zipText}
            onChange={setZipText}
            error={!isStillTypingZip && zip.fields?.request}
          />
        </Grid>
        {guests.value > 0 &&
          zip.value &&
          (priceList.data ? (
            <PackageTotals adults={guests.value} zip={zip.value} priceList={priceList.data} />
          ) : (
            <Awaiting source={priceList} title="Connect to see prices" />
          ))}
      </Card>
    </Section>
  );
}
