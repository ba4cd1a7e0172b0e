import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { Button, IconButton } from "../../Components/Button.js";
import { Row } from "../../Components/Layout.js";
import { ListRow } from "../../Components/ListRow.js";
import { Sheet } from "../../Components/Sheet.js";
import { PlanRow } from "../../Components/plan/PlanRow.js";
import { usePlanActions } from "./usePlanActions.js";

function PlanMenu({ overview, onClose }) {
  const { duplicate, remove, removalVerb, dialog } = usePlanActions(overview.id);
  return (
    <Sheet title={overview.title} onClose={onClose}>
      {duplicate && (
        <ListRow
          icon="content-copy"
          tone="sky"
          title="Duplicate"
          detail="The same plan, for another date"
          onPress={() => duplicate(onClose)}
        />
      )}
      <ListRow
        icon="trash-can-outline"
        title={removalVerb}
        detail="Remove it from this device"
        onPress={() => remove(onClose)}
      />
      {dialog}
    </Sheet>
  );
}

function SwipeActions({ planId, onDone }) {
  const { duplicate, remove, removalVerb, dialog } = usePlanActions(planId);
  return (
    <>
      {duplicate && (
        <Button grow kind="outline" label="Duplicate" onPress={() => duplicate(onDone)} />
      )}
      <Button grow label={removalVerb} onPress={() => remove(onDone)} />
      {dialog}
    </>
  );
}

/** A plan's row. Duplicate and Delete are behind a swipe, and in a menu for those who don't swipe. */
export function SwipeablePlan({ overview }) {
  const [swipedId, setSwipedId] = useState(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // A mouse that swipes also presses the row when it lets go.
  const swipingId = useRef(null);

  function setSwiped(planId) {
    swipingId.current = planId;
    setSwipedId(planId);
  }

  return (
    <>
      <Swipeable
        // The list reuses rows, and an open one mustn't stay open for another plan.
        key={swipedId && swipedId !== overview.id ? overview.id : "resting"}
        overshootRight={false}
        containerStyle={styles.container}
        onSwipeableOpenStartDrag={() => setSwiped(overview.id)}
        onSwipeableClose={() => setSwiped(null)}
        renderRightActions={(_progress, _offset, swipeable) => (
          <Row style={styles.actions}>
            {swipedId === overview.id && (
              <SwipeActions planId={overview.id} onDone={swipeable.close} />
            )}
          </Row>
        )}
      >
        <PlanRow
          overview={overview}
          onPress={(open) => swipingId.current === overview.id || open()}
          action={
            <IconButton
              label={`More for ${overview.title}`}
              icon="dots-vertical"
              tone="muted"
              onPress={() => setIsMenuOpen(swipingId.current !== overview.id)}
            />
          }
        />
      </Swipeable>
      {isMenuOpen && <PlanMenu overview={overview} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "visible" },
  actions: { width: 208, paddingLeft: 8 },
});
