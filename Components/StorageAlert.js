import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStores } from "../context/AppContext.js";
import { useStyles } from "../context/ThemeContext.js";
import { useSaved } from "../hooks/useSaved.js";
import { Button } from "./Button.js";
import { Notice } from "./Notice.js";

const PROBLEMS = {
  load: {
    title: "Saved plans couldn't be opened",
    text: "They are untouched, but new changes aren't being saved.",
  },
  write: {
    title: "Your latest changes aren't saved",
    text: "This device's storage is full or damaged. Free some space, or see Privacy under More.",
  },
};

/** Stays under every screen for as long as the device's storage is failing. */
export function StorageAlert() {
  const styles = useStyles(stylesFor);
  const { saved } = useStores();
  const problem = useSaved((state) => state.problem);
  const { bottom } = useSafeAreaInsets();
  if (!problem) return null;

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <Notice tone="tomato" {...PROBLEMS[problem]}>
        <Button kind="outline" label="Try again" onPress={saved.tryAgain} />
      </Notice>
    </View>
  );
}

const stylesFor = (theme) => StyleSheet.create({ bar: { backgroundColor: theme.color.card } });
