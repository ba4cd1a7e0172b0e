import { DOUBLE_TAP } from "../constants/motion.js";

let last = {};

/**
 * False for the second tap of a double tap, which would act on whatever the first one brought up.
 * A control that `repeats` brings nothing up, so a tap may follow its own at once.
 */
export function takeTap(event, { repeats } = {}) {
  const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
  const isSecond =
    timestamp - last.timestamp < DOUBLE_TAP.withinMs &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP.reach;
  if (!isSecond) last = repeats ? {} : { pageX, pageY, timestamp };
  return !isSecond;
}
