import { addOnSource } from "@fornovia/domain/prices/lines.js";
import { describeAddOnPrice } from "@fornovia/domain/prices/priceWords.js";
import { ownLineFor } from "@fornovia/domain/prices/proposalLines.js";
import { StyleSheet } from "react-native";
import { chipLook } from "../../../Components/Chips.js";
import { Icon } from "../../../Components/Icon.js";
import { Text } from "../../../Components/Text.js";
import { Touch } from "../../../Components/Touch.js";
import { Labelled } from "../../../Components/form/Labelled.js";
import { AddOnList } from "../../../Components/plan/AddOnList.js";
import { useStyles } from "../../../context/ThemeContext.js";
import { useCatalog } from "../../../hooks/useCatalog.js";

/** The add-ons that a proposal doesn't have yet. A tap gives `onAdd` the line for one. */
export function AddOnShortcuts({ lines, onAdd }) {
  const styles = useStyles(stylesFor);
  const sources = new Set(lines.map(({ source }) => source));
  const addOns = (useCatalog("add-ons").data ?? []).filter((one) => !sources.has(addOnSource(one)));

  const renderAddOn = (addOn) => (
    <Touch
      key={addOn.id}
      aria-label={`Add ${addOn.name}, ${describeAddOnPrice(addOn)}`}
      onPress={() => onAdd(ownLineFor(addOn))}
      style={styles.chip}
    >
      <Icon name="plus" tone="tomato" size={18} />
      <Text kind="label">
        {addOn.name}{" "}
        <Text kind="small" tone="muted">
          {describeAddOnPrice(addOn)}
        </Text>
      </Text>
    </Touch>
  );

  return (
    addOns.length > 0 && (
      <Labelled label="Your add-ons">
        <AddOnList wraps addOns={addOns} renderAddOn={renderAddOn} />
      </Labelled>
    )
  );
}

const stylesFor = (theme) => StyleSheet.create({ chip: chipLook(theme) });
