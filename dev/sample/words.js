const ABOUT = `We started with one oven on the back of a flatbed and a dough recipe from Salerno. We still make that dough three days ahead, stretch it in front of your guests, and bake it in ninety seconds.

Everything else is cooked the morning of your event, with what Georgia's farms have that week. We set up, serve and leave the place as we found it.`;

// prettier-ignore
const QUESTIONS = [
  ["rain", "What if it rains?", "We cook under our own canopy in anything short of a storm. If the forecast turns, we can bring the electric stations and move indoors."],
  ["room", "How much room do you need?", "The truck needs a level spot of 25 by 12 feet. Gas ovens fit in 10 by 10, and the electric stations need two ordinary outlets on separate circuits."],
  ["diets", "Can you feed vegan and gluten-free guests?", "Yes. Tell us in your plan, and we bring vegan cheese and rice-flour bases. We work with wheat flour all day, so we can't promise a celiac guest that there is no trace of it."],
  ["ahead", "How far ahead should we book?", "Saturdays in spring and fall go six to nine months ahead. For a weekday, a few weeks is often enough."],
].map(([id, question, answer]) => ({ id, question, answer, active: true }));

/** The sample business's own words. Its art is the default. */
export function seedWords({ repo }) {
  repo.settings.update({ aboutText: ABOUT });
  QUESTIONS.forEach(repo.questions.save);
}
