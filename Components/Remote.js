import { Button } from "./Button.js";
import { EmptyState } from "./EmptyState.js";
import { Screen } from "./Screen.js";
import { Skeleton } from "./Skeleton.js";

/** What stands in for data that hasn't come: a skeleton, or the failure with a way to try again. */
export function Awaiting({ source, title = "That didn't load" }) {
  if (!source.error) return <Skeleton />;
  if (source.error.code === "not_found") {
    return <EmptyState icon="magnify" title="Nothing here" hint={source.error.message} />;
  }
  return (
    <EmptyState icon="cloud-off-outline" title={title} hint={source.error.message}>
      <Button label="Try again" onPress={source.refresh} />
    </EmptyState>
  );
}

export function AwaitingScreen({ source, title }) {
  return (
    <Screen title={title}>
      <Awaiting source={source} />
    </Screen>
  );
}
