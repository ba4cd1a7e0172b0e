import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Screen } from "../../Components/Screen.js";
import { Skeleton } from "../../Components/Skeleton.js";

let entry = null;

/** Fetches the lazy entry, and gives `{loaded}` or `{error}` once it knows. */
function useLazyEntry() {
  const [outcome, setOutcome] = useState({ loaded: entry });
  useEffect(() => {
    if (outcome.loaded) return;
    import("./screens.js").then(
      (loaded) => {
        entry = loaded;
        setOutcome({ loaded });
      },
      (error) => setOutcome({ error }),
    );
  }, [outcome.loaded]);
  return outcome;
}

/** Also brings the screens, before anyone asks for one. */
export function LazyFreshness() {
  const { loaded } = useLazyEntry();
  return loaded && <loaded.Freshness />;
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
  const { loaded, error } = useLazyEntry();
  if (error) throw error;
  const Loaded = loaded?.SCREENS[props.route.name];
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
