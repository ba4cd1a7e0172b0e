import { createContext, use } from "react";
import { useColorScheme } from "react-native";
import { THEMES } from "../constants/theme.js";
import { useOption } from "../hooks/useSaved.js";

const ThemeContext = createContext(THEMES.light);

/** Follows the system until the person picks a theme. `scheme` fixes one for a part of a screen. */
export function ThemeProvider({ scheme, children }) {
  const chosen = useOption("appearance");
  const system = useColorScheme();
  return (
    <ThemeContext value={THEMES[scheme ?? chosen] ?? THEMES[system] ?? THEMES.light}>
      {children}
    </ThemeContext>
  );
}

export const useTheme = () => use(ThemeContext);

const sheetsByTheme = new Map(Object.values(THEMES).map((theme) => [theme, new WeakMap()]));

/** Runs a file's style factory once for each theme. */
export function useStyles(stylesFor) {
  const theme = useTheme();
  const sheets = sheetsByTheme.get(theme);
  if (!sheets.has(stylesFor)) sheets.set(stylesFor, stylesFor(theme));
  return sheets.get(stylesFor);
}
