import { readFileSync } from "node:fs";
import { filesIn } from "./filesIn.js";

export const ICON_SET = "@expo/vector-icons/build/vendor/react-native-vector-icons";

const FOLDERS = ["Components", "Pages", "constants"];

/** The glyph of every icon whose name stands in quotes somewhere in the app. */
export function iconsInUse() {
  const glyphs = JSON.parse(
    readFileSync(new URL(import.meta.resolve(`${ICON_SET}/glyphmaps/MaterialCommunityIcons.json`))),
  );
  const source = FOLDERS.flatMap(filesIn)
    .map((file) => readFileSync(file, "utf8"))
    .join("");
  const quoted = new Set(source.match(/(?<=")[a-z][a-z\d-]*(?=")/g));
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => quoted.has(name)));
}
