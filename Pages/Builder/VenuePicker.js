import { formatCount } from "@fornovia/domain/format.js";
import { useMemo, useState } from "react";
import { Button } from "../../Components/Button.js";
import { Column } from "../../Components/Layout.js";
import { ListRow } from "../../Components/ListRow.js";
import { Sheet } from "../../Components/Sheet.js";
import { Text } from "../../Components/Text.js";
import { SearchField } from "../../Components/form/TextField.js";
import { PARTNER_LOOKS } from "../../constants/looks.js";
import { useCatalog } from "../../hooks/useCatalog.js";
import { useSearch } from "../../hooks/useSearch.js";
import { describePartner } from "../Partners/describePartner.js";

const MOST_SHOWN = 15;

const textsOf = ({ name, city }) => [name, city];

function VenueList({ venues, onPick }) {
  const { query, setQuery, matches } = useSearch(venues, textsOf);
  return (
    <Column gap="sm">
      <SearchField label="Search by name or city" value={query} onChange={setQuery} />
      {matches.slice(0, MOST_SHOWN).map((venue) => (
        <ListRow
          key={venue.id}
          {...PARTNER_LOOKS.venue}
          title={venue.name}
          detail={describePartner(venue)}
          onPress={() => onPick(venue)}
        />
      ))}
      {matches.length > MOST_SHOWN && (
        <Text tone="muted" centered>
          Search to see {formatCount(matches.length - MOST_SHOWN, "more venue")}.
        </Text>
      )}
      {matches.length === 0 && (
        <Text tone="muted" centered>
          No venues match.
        </Text>
      )}
    </Column>
  );
}

export function VenuePicker({ onPick }) {
  const partners = useCatalog("partners").data;
  const venues = useMemo(() => partners?.filter(({ kind }) => kind === "venue") ?? [], [partners]);
  const [isOpen, setIsOpen] = useState(false);
  if (venues.length === 0) return null;

  function pick(venue) {
    setIsOpen(false);
    onPick(venue);
  }

  return (
    <>
      <Button
        kind="outline"
        icon="map-marker-outline"
        label="Pick from partners"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Partner venues" onClose={() => setIsOpen(false)}>
          <VenueList venues={venues} onPick={pick} />
        </Sheet>
      )}
    </>
  );
}
