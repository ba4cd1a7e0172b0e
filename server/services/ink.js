// The app's colors, for mail and paper.

export const INK = {
  text: "#221A17",
  muted: "#665A53",
  tomato: "#B8232F",
  wine: "#8E1823",
  ember: "#1A0D0C",
  cream: "#FAF6F0",
  rule: "#E8DFD4",
  white: "#FFFFFF",
  blush: "#FFE6E0",
};

/** What takes each one's place in dark mode. */
export const DARK_INK = {
  text: "#FFFFFF",
  muted: "#C2B6AE",
  tomato: "#FF8E85",
  cream: "#1A1514",
  rule: "#403633",
  white: "#2A2321",
};
