import { useCallback, useState } from "react";
import { Button } from "../../../Components/Button.js";
import { Centered } from "../../../Components/Centered.js";
import { EmptyState } from "../../../Components/EmptyState.js";
import { Column, Row } from "../../../Components/Layout.js";
import { LongList } from "../../../Components/LongList.js";
import { Awaiting } from "../../../Components/Remote.js";
import { SearchField } from "../../../Components/form/TextField.js";
import { useBackStep } from "../../../hooks/useBackStep.js";
import { useSteady } from "../../../hooks/useSteady.js";
import { toggled } from "../../../utils/toggled.js";
import { SortButton } from "./InboxFilters.js";
import { InboxRow } from "./InboxRow.js";
import { ClosingOutcome, SelectionBar } from "./SelectionBar.js";

const NO_ITEMS = [];

function NoInquiries({ inbox, filter: { stage, task, q } }) {
  if (!inbox.data) return <Awaiting source={inbox} />;
  return stage || task || q ? (
    <EmptyState icon="magnify" title="No inquiries match" hint="Try another word or stage." />
  ) : (
    <EmptyState
      icon="inbox-outline"
      title="No inquiries yet"
      hint="They show here the moment a guest sends one, and you get a mail too."
    />
  );
}

/** The ids that are chosen, or null when rows aren't being selected. Another filter has none. */
function useSelection(filter) {
  const [selection, setSelection] = useState(null);
  const ids = selection && (selection.filter === filter ? selection.ids : NO_ITEMS);
  return [ids, (chosen) => setSelection(chosen && { filter, ids: chosen })];
}

export function InboxList({ inbox, filter, onChange, openDealId, onOpen }) {
  const [chosen, choose] = useSelection(filter);
  const [outcome, setOutcome] = useState(null);
  useBackStep(Boolean(chosen), () => choose(null));

  const press = useSteady((id) => (chosen ? choose(toggled(chosen, id)) : onOpen(id)));
  const renderRow = useCallback(
    (line) => (
      <InboxRow
        line={line}
        isOpen={line.dealId === openDealId}
        isChosen={chosen?.includes(line.id)}
        onPress={press}
      />
    ),
    [chosen, openDealId, press],
  );

  function finish(result) {
    choose(null);
    setOutcome(result);
  }

  return (
    <>
      <Centered>
        <Row gap="xs">
          <Column grow>
            <SearchField
              label="Search inquiries"
              value={filter.q}
              onChange={(q) => onChange({ q })}
            />
          </Column>
          <SortButton value={filter.sort} onChange={onChange} />
          <Button
            kind="quiet"
            label={chosen ? "Done" : "Select"}
            onPress={() => choose(chosen ? null : NO_ITEMS)}
          />
        </Row>
      </Centered>
      <LongList
        isDense
        items={inbox.data?.items ?? NO_ITEMS}
        renderItem={renderRow}
        topKey={JSON.stringify(filter)}
        empty={<NoInquiries inbox={inbox} filter={filter} />}
        footer={
          inbox.loadMore && <Button kind="outline" label="Show more" onPress={inbox.loadMore} />
        }
        onEndReached={inbox.loadMore}
      />
      {chosen && <SelectionBar filter={filter} chosen={chosen} onChoose={choose} onDone={finish} />}
      {!chosen && outcome && <ClosingOutcome outcome={outcome} onDone={finish} />}
    </>
  );
}
