import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { Platform } from "react-native";
import { useReport } from "../../context/ScreenContext.js";
import { DISCARD_CHANGES, useDialog } from "../Dialog.js";

/** Asks before an edited screen is left, unless `isFinished()` says that its work is done. */
export function LeaveGuard({ isEdited, isFinished }) {
  const navigation = useNavigation();
  const { dialog, ask } = useDialog();
  useReport("unsavedForms", isEdited);

  usePreventRemove(isEdited, async ({ data }) => {
    if (isFinished() || (await ask(DISCARD_CHANGES))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isEdited || Platform.OS !== "web") return;
    const askFirst = (event) => event.preventDefault();
    window.addEventListener("beforeunload", askFirst);
    return () => window.removeEventListener("beforeunload", askFirst);
  }, [isEdited]);

  return dialog;
}
