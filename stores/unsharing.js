import { shareableItems } from "@fornovia/domain/celebrations/celebrations.js";

const itemsIn = ({ preferences, dates }) =>
  shareableItems({ preferences: Object.values(preferences), dates: Object.values(dates) });

/** Takes each preference or date that is erased out of all that hasn't been sent. Returns its stop. */
export const startUnsharing = (saved) =>
  saved.subscribe((state, before) => {
    if (state.preferences === before.preferences && state.dates === before.dates) return;
    const erased = itemsIn(before).filter(({ id }) => !state.preferences[id] && !state.dates[id]);
    const isErased = ({ kind, text }) =>
      erased.some((one) => one.kind === kind && one.text === text);
    const without = (plan) =>
      plan && {
        ...plan,
        sharedPreferences: plan.sharedPreferences.filter((one) => !isErased(one)),
      };

    for (const { id, body, ...command } of Object.values(state.commands)) {
      if (!body.plan?.sharedPreferences.some(isErased)) continue;
      // Leaving it out mustn't read as asking the caterer to remove a need that they already have.
      const dietaryNeeds = body.seen.dietaryNeeds.filter(
        (text) => !isErased({ kind: "dietary", text }),
      );
      const lighter = { ...body, plan: without(body.plan), seen: { ...body.seen, dietaryNeeds } };
      saved.put("commands", id, { ...command, id, body: lighter });
    }
    for (const plan of Object.values(state.plans)) {
      if (!plan.sharedPreferences.some(isErased)) continue;
      saved.put("plans", plan.id, { ...without(plan), base: without(plan.base) });
    }
  });
