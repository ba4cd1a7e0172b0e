import { MENU_CATEGORIES } from "@fornovia/domain/labels.js";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { Button } from "../../../Components/Button.js";
import { Chips } from "../../../Components/Chips.js";
import { FilterBar } from "../../../Components/FilterBar.js";
import { Column } from "../../../Components/Layout.js";
import { AwaitingScreen } from "../../../Components/Remote.js";
import { Frame, ScrollingBody } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { useSteady } from "../../../hooks/useSteady.js";
import { labelsInUse } from "../../../utils/labelsInUse.js";
import { OrderRow } from "./OrderRow.js";
import { EDITORS, nameOf } from "./editors.js";
import { useOrder } from "./useOrder.js";

/** Guests see dishes category by category, so that is how they are ordered. */
function useCategory(records = []) {
  const [wanted, onChange] = useState(null);
  const options = labelsInUse(MENU_CATEGORIES, records, "category");
  const value = wanted in options ? wanted : Object.keys(options)[0];
  return {
    tabs: value && { options, value, onChange },
    shown: records.filter(({ category }) => category === value),
  };
}

export function OrderScreen({ route, navigation }) {
  const { table } = route.params;
  const title = `Reorder ${EDITORS[table].title.toLowerCase()}`;
  const order = useOrder(table);
  const { tabs, shown } = useCategory(order.data);
  const [movedId, setMovedId] = useState(null);
  const placeOf = (record, at) => `${nameOf(record)} is number ${at + 1} of ${shown.length}.`;

  const moveTo = useSteady((from, to) => {
    const [{ id }, neighbor] = [shown[from], shown[to]];
    setMovedId(id);
    AccessibilityInfo.announceForAccessibility(placeOf(shown[from], neighbor ? to : from));
    if (neighbor && to !== from) {
      order.move({ id, side: to < from ? "before" : "after", neighborId: neighbor.id });
    }
  });

  if (!order.data) return <AwaitingScreen title={title} source={order} />;
  const movedAt = shown.findIndex(({ id }) => id === movedId);
  const footer = (
    <>
      <Text role="status" kind="small" tone="muted">
        {movedAt < 0
          ? "Guests see them in this order. Each move is saved as you make it."
          : placeOf(shown[movedAt], movedAt)}
      </Text>
      <Button label="Done" onPress={navigation.goBack} />
    </>
  );

  return (
    <Frame title={title} footer={footer}>
      {tabs && (
        <FilterBar width="column">
          <Chips scrolls role="tab" label="Categories" {...tabs} />
        </FilterBar>
      )}
      <ScrollingBody>
        <Column gap="sm">
          {shown.map((record, at) => (
            <OrderRow
              key={record.id}
              name={nameOf(record)}
              isRetired={!record.active}
              at={at}
              isLast={at === shown.length - 1}
              wasMoved={record.id === movedId}
              onMove={moveTo}
            />
          ))}
        </Column>
      </ScrollingBody>
    </Frame>
  );
}
