import { DOUBLE_TAP } from "../constants/motion.js";

const { reach, withinMs } = DOUBLE_TAP;
let lastCover;

/**
 * Covers the spot of a tap for a moment, so that the second tap of a double tap reaches nothing,
 * not even a field. A control that `repeats` brings nothing up, so it stays uncovered.
 */
export function takeTap(event, { repeats } = {}) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  lastCover?.remove();
  // A key or a screen reader presses from no spot.
  if (repeats || !(pageX || pageY)) return true;

  const cover = document.body.appendChild(document.createElement("div"));
  cover.style.cssText = `
    position: fixed; z-index: 10000; left: ${pageX - reach}px; top: ${pageY - reach}px;
    padding: ${reach}px; border-radius: 50%; cursor: pointer; touch-action: manipulation;
    -webkit-tap-highlight-color: transparent`;
  cover.onmousedown = (press) => press.preventDefault();
  // Unlike a timer, an animation starts only once what the tap brought up is being drawn.
  cover.animate([], withinMs).onfinish = () => cover.remove();
  lastCover = cover;
  return true;
}
