import { Platform } from "react-native";

// A browser needs telling where to find the letters that a bundled face lacks.
const face = (name, generic) => Platform.select({ web: `${name}, ${generic}`, default: name });
const display = face("FornoviaDisplay", "serif");
const body = face("FornoviaBody", "sans-serif");
const strong = face("FornoviaStrong", "sans-serif");

const scales = {
  space: { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32 },
  radius: { sm: 8, md: 12, lg: 16, xl: 24, round: 999 },
  shadow: {
    small: "0 1px 3px rgba(34, 26, 23, 0.1)",
    medium: "0 2px 10px rgba(34, 26, 23, 0.14)",
    large: "0 8px 28px rgba(0, 0, 0, 0.28)",
  },
  width: { dialog: 440, sheet: 560, column: 760, page: 1120 },
  touch: 44,
  type: {
    hero: { fontFamily: display, fontSize: 34, lineHeight: 40 },
    title: { fontFamily: display, fontSize: 26, lineHeight: 32 },
    heading: { fontFamily: display, fontSize: 19, lineHeight: 25 },
    // Figures use the plain face: in the display one, a small 3 can pass for a 5.
    total: { fontFamily: strong, fontSize: 32, lineHeight: 38 },
    figure: { fontFamily: strong, fontSize: 21, lineHeight: 26 },
    body: { fontFamily: body, fontSize: 17, lineHeight: 23 },
    strong: { fontFamily: strong, fontSize: 17, lineHeight: 23 },
    small: { fontFamily: body, fontSize: 15, lineHeight: 20 },
    label: { fontFamily: strong, fontSize: 15, lineHeight: 20 },
    caption: { fontFamily: strong, fontSize: 13, lineHeight: 17 },
  },
};

const onTomato = {
  onTomato: "#FFFFFF",
  onTomatoMuted: "#FFE6E0",
  glass: "rgba(255, 255, 255, 0.18)",
  scrim: "rgba(20, 12, 10, 0.6)",
  shade: "rgba(26, 13, 12, 0.72)",
  noShade: "rgba(26, 13, 12, 0)",
  paper: "#FAF6F0",
  onPaper: "#8E1823",
  ember: "#1A0D0C",
};

const palettes = {
  light: {
    tomatoFill: "#B8232F",
    tomato: "#B8232F",
    basil: "#2C6E3F",
    crust: "#8A5200",
    sky: "#255C8F",
    background: "#FAF6F0",
    card: "#FFFFFF",
    text: "#221A17",
    muted: "#665A53",
    rule: "#E8DFD4",
    outline: "#94877E",
  },
  dark: {
    tomatoFill: "#8E1823",
    tomato: "#FF8E85",
    basil: "#7FCB93",
    crust: "#F0B557",
    sky: "#94C2EE",
    background: "#1A1514",
    card: "#2A2321",
    text: "#FFFFFF",
    muted: "#C2B6AE",
    rule: "#403633",
    outline: "#83766F",
  },
};

function blend(ground, ink, share) {
  const channel = (hex, at) => parseInt(hex.slice(at, at + 2), 16);
  return `rgb(${[1, 3, 5].map((at) => Math.round(channel(ground, at) * (1 - share) + channel(ink, at) * share))})`;
}

function createTheme(scheme) {
  const color = { ...onTomato, ...palettes[scheme] };
  const isDark = scheme === "dark";
  // Dark grounds need twice the 7% for the tint to show.
  const tint = (name) => blend(color.card, color[name], isDark ? 0.14 : 0.07);
  const edge = (name) => blend(color.card, color[name], 0.3);
  return { ...scales, isDark, color, tint, edge };
}

export const THEMES = { light: createTheme("light"), dark: createTheme("dark") };

export const APPEARANCES = { system: "System", light: "Light", dark: "Dark" };

export const RAIL_WIDTH = 96;
