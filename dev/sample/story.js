export const ABOUT_TEXT = `We are a small crew with a big oven. It rides on the back of a truck, burns Georgia oak, and turns out a pizza every ninety seconds for as long as your guests keep coming back.

The dough rests for two days. The tomatoes come from Campania, and most of the rest from farms within an hour of Atlanta. We cook at weddings, rehearsal dinners, offices, film sets and back yards, anywhere in the state.`;

export const QUESTIONS = [
  [
    "How much room do you need?",
    "The truck takes three parking spaces on level ground. Gas ovens need a patch of ten by twenty feet, and electric stations need two 20-amp outlets.",
  ],
  [
    "What if it rains?",
    "We bring a canopy and keep cooking. If a storm is on its way, we can move indoors with the electric stations.",
  ],
  [
    "Can you cook for allergies?",
    "Often, yes. Tell us as you plan, and it goes to the crew. We work with flour and nuts, so we can't promise that a dish has no trace of them.",
  ],
].map(([question, answer], at) => ({ id: `question-${at + 1}`, question, answer, active: true }));

/** The dish whose picture stands for each package. */
export const PACKAGE_DISHES = {
  classico: "margherita",
  festa: "prosciutto-rucola",
  tavolata: "caprese",
  "gran-festa": "georgia-peach",
  piazza: "diavola",
};
