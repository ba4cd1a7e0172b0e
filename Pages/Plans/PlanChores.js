import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Button } from "../../Components/Button.js";
import { Row } from "../../Components/Layout.js";
import { usePlanActions } from "./usePlanActions.js";

/** Duplicating a plan and removing it from the device, with any `children` between them. */
export function PlanChores({ plan, children }) {
  const navigation = useNavigation();
  const { duplicate, remove, dialog } = usePlanActions(plan.id);
  return (
    <Row wrap style={styles.centered}>
      {duplicate && (
        <Button kind="quiet" icon="content-copy" label="Duplicate" onPress={() => duplicate()} />
      )}
      {children}
      <Button
        kind="quiet"
        icon="trash-can-outline"
        label={plan.isLinked ? "Remove from this device" : "Delete plan"}
        onPress={() => remove(navigation.popToTop)}
      />
      {dialog}
    </Row>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: "center" } });
