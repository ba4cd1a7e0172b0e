import { useLayoutEffect } from "react";
import { Modal } from "react-native";
import { useSteady } from "../hooks/useSteady.js";
import { takeBackButton } from "../utils/backButton.web.js";

/** Covers the page. A browser's Modals stack safely, and the top one holds the focus, Escape and Back. */
export function Overlay({ label, onClose, children }) {
  const close = useSteady(onClose);
  useLayoutEffect(() => takeBackButton(close), [close]);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
