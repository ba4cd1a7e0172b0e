import { PARTNER_KINDS } from "@fornovia/domain/labels.js";
import { useCallback, useMemo } from "react";
import { Button } from "../../Components/Button.js";
import { Chips } from "../../Components/Chips.js";
import { EmptyState } from "../../Components/EmptyState.js";
import { FilterBar } from "../../Components/FilterBar.js";
import { BrandHeader } from "../../Components/Header.js";
import { ListRow } from "../../Components/ListRow.js";
import { LongList } from "../../Components/LongList.js";
import { Photo } from "../../Components/Photo.js";
import { Awaiting } from "../../Components/Remote.js";
import { Frame } from "../../Components/Screen.js";
import { PARTNER_LOOKS } from "../../constants/looks.js";
import { useCatalog } from "../../hooks/useCatalog.js";
import { useKept } from "../../hooks/useKept.js";
import { labelsInUse } from "../../utils/labelsInUse.js";
import { describePartner } from "./describePartner.js";

const NO_FILTER = { kind: "", city: "" };

function filterOptions(partners = []) {
  const cities = [...new Set(partners.map(({ city }) => city))].sort();
  return {
    kinds: { "": "All", ...labelsInUse(PARTNER_KINDS, partners, "kind") },
    cities: { "": "Any city", ...Object.fromEntries(cities.map((city) => [city, city])) },
  };
}

function NoPartners({ partners, onClear }) {
  if (!partners.data) return <Awaiting source={partners} title="Connect to load our partners" />;
  if (partners.data.length === 0) {
    return (
      <EmptyState
        icon="map-marker-outline"
        title="No partners yet"
        hint="We can cook at any venue that allows it. Enter yours when you plan."
      />
    );
  }
  return (
    <EmptyState icon="magnify" title="No partners match" hint="Try another kind or city.">
      <Button kind="outline" label="Clear filters" onPress={onClear} />
    </EmptyState>
  );
}

export function PartnersScreen({ navigation }) {
  const partners = useCatalog("partners");
  const [{ kind, city }, setFilter] = useKept("filters", NO_FILTER);
  const { kinds, cities } = useMemo(() => filterOptions(partners.data), [partners.data]);
  const matches = useMemo(
    () =>
      (partners.data ?? []).filter(
        (partner) => (!kind || partner.kind === kind) && (!city || partner.city === city),
      ),
    [partners.data, kind, city],
  );
  const renderPartner = useCallback(
    (partner) => (
      <ListRow
        leading={<Photo url={partner.photoUrl} {...PARTNER_LOOKS[partner.kind]} />}
        title={partner.name}
        detail={describePartner(partner)}
        onPress={() => navigation.navigate("Partner", { partnerId: partner.id })}
      />
    ),
    [navigation],
  );

  return (
    <Frame
      width="page"
      header={
        <BrandHeader
          title="Partners"
          subtitle="Venues and collaborators across Georgia"
          width="page"
        />
      }
    >
      {partners.data?.length > 0 && (
        <FilterBar>
          <Chips
            scrolls
            label="Kind"
            options={kinds}
            value={kind}
            onChange={(chosen) => setFilter({ kind: chosen, city })}
          />
          <Chips
            scrolls
            label="City"
            options={cities}
            value={city}
            onChange={(chosen) => setFilter({ kind, city: chosen })}
          />
        </FilterBar>
      )}
      <LongList
        width="page"
        columnWidth={360}
        items={matches}
        renderItem={renderPartner}
        topKey={kind + city}
        empty={<NoPartners partners={partners} onClear={() => setFilter(NO_FILTER)} />}
      />
    </Frame>
  );
}
