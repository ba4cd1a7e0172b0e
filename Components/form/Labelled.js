import { useRef } from "react";
import { useReport } from "../../context/ScreenContext.js";
import { Column } from "../Layout.js";
import { Text } from "../Text.js";

/** A control's label above it, and its error or hint below. */
export function Labelled({ label, hint, error, children }) {
  const view = useRef(null);
  useReport("faultyFields", error && view);
  return (
    <Column ref={view} gap="xs">
      {label && <Text kind="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" kind="label" tone="tomato">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text kind="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const inputLook = ({ color, radius }) => ({
  minHeight: 48,
  paddingHorizontal: 12,
  borderRadius: radius.md,
  borderWidth: 1,
  borderColor: color.outline,
  backgroundColor: color.card,
});
