import { Modal } from "react-native";

/** Covers the page. A browser's Modals stack safely, and the top one holds the focus and Escape. */
export function Overlay({ label, onClose, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
