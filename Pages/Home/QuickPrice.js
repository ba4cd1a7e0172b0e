import { tidyZip, zipSchema } from "@fornovia/domain/people/address.js";
import { guestsSchema } from "@fornovia/domain/plans/facts.js";
import { validate } from "@fornovia/domain/validation.js";
import { useState } from "react";
import { Card, Grid, Section } from "../../Components/Layout.js";
import { Awaiting } from "../../Components/Remote.js";
import { TextField } from "../../Components/form/TextField.js";
import { MenuOnItsWay } from "../../Components/plan/MenuOnItsWay.js";
import { usePriceList } from "../../hooks/useCatalog.js";
import { readCount } from "../../utils/typedNumbers.js";
import { PackageTotals } from "./PackageTotals.js";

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
