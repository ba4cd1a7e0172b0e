import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { IconButton } from "../../Components/Button.js";
import { BackHeader } from "../../Components/Header.js";
import { Text } from "../../Components/Text.js";
import { useSavedWhileShown } from "../../hooks/useSaved.js";

/** `isKept` is false for a plan that this device doesn't save: a blank one, or a visit. */
export const BuilderHeader = memo(function BuilderHeader({ isKept, isRevision, step, onGoTo }) {
  const navigation = useNavigation();
  const isSaving = useSavedWhileShown((state) => !state.problem);
  const action = (
    <>
      {isKept && isSaving && (
        <Text kind="caption" tone="muted" maxFontSizeMultiplier={1.2}>
          Saved
        </Text>
      )}
      <IconButton label="Close the plan" icon="close" onPress={navigation.goBack} />
    </>
  );
  return (
    <BackHeader
      title={isRevision ? "Revise your plan" : "Plan your event"}
      action={action}
      onBack={step > 0 ? () => onGoTo(step - 1) : navigation.goBack}
    />
  );
});
