import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Screen } from "../../Components/Screen.js";
import { Skeleton } from "../../Components/Skeleton.js";

let screens = null;

/** Starts fetching the screens, so call it early. Gives `{screens}` or `{error}` once it knows. */
export function useLazyScreens() {
  const [outcome, setOutcome] = useState({ screens });
  useEffect(() => {
    if (outcome.screens) return;
    import("./screens.js").then(
      ({ SCREENS }) => {
        screens = SCREENS;
        setOutcome({ screens });
      },
      (error) => setOutcome({ error }),
    );
  }, [outcome.screens]);
  return outcome;
}

/** A screen that starts out under another is built only when Back reaches it. */
function OnceShown({ children }) {
  const isShown = useIsFocused();
  const [wasShown, setWasShown] = useState(isShown);
  if (isShown && !wasShown) setWasShown(true);
  return wasShown && children;
}

// React.lazy would hold each screen's first showing back, even once its code is here.
export function LazyScreen(props) {
  const { screens: loaded, error } = useLazyScreens();
  if (error) throw error;
  const Loaded = loaded?.[props.route.name];
  return Loaded ? (
    <OnceShown>
      <Loaded {...props} />
    </OnceShown>
  ) : (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
