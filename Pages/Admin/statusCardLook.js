import { cardLook } from "../../Components/Layout.js";

/** A card with a colored edge. Its `borderColor` is the status's. */
export const statusCardLook = (theme) => ({
  ...cardLook(theme),
  paddingHorizontal: 12,
  borderRadius: theme.radius.md,
  borderLeftWidth: 4,
});
