import { Toggle } from "../form/Toggle.js";

/** For the caterer, while a plan's `review` says that it is under a minimum of guests or of spend. */
export function MinimumWaiver({ plan, review, onChange }) {
  const { isBelowFewestGuests, isBelowLeastSpend } = review;
  const hint = [
    isBelowFewestGuests && "Takes a party that is too small for its package.",
    isBelowLeastSpend && "Drops the minimum spend.",
  ];
  return (
    <Toggle
      label="Waive the minimum"
      hint={hint.filter(Boolean).join(" ")}
      value={Boolean(plan.waivesMinimum)}
      onChange={(waivesMinimum) => onChange({ waivesMinimum })}
    />
  );
}
