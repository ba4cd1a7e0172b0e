import { EmptyState } from "../EmptyState.js";

export function MenuOnItsWay() {
  return (
    <EmptyState
      icon="pizza"
      title="The menu is on its way"
      hint="We are still firing up the oven. Start a plan now, and it will be here when you come back."
    />
  );
}
