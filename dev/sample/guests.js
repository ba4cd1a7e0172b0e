// The sample's deals that the dev drawer can open as their guest: one for each stage.
export const SAMPLE_GUESTS = {
  bell: "New",
  desai: "Revised",
  holloway: "With a question to answer",
  abernathy: "With a second proposal",
  castellano: "With an expired proposal",
  mbeki: "Accepted",
  nguyen: "Booked",
  fairbanks: "Booked, with a change waiting",
  okafor: "Past",
  whitlock: "Declined",
  sato: "Withdrawn",
  varga: "Cancelled",
};

export const sampleKeyOf = (id) => id.padEnd(32, "-sample");
