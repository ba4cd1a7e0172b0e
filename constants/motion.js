// Reanimated skips the props for a MotiView when the device asks for reduced motion.

const QUICK = { type: "timing", duration: 200 };
const SPRING = { type: "spring", stiffness: 260, damping: 16, mass: 0.7 };

export const slideIn = (direction) => ({
  from: { translateX: 30 * direction },
  animate: { translateX: 0 },
  transition: QUICK,
});

export const RISE = { from: { translateY: 30 }, animate: { translateY: 0 }, transition: QUICK };

export const POP = { from: { scale: 0.4 }, animate: { scale: 1 }, transition: SPRING };

/** How soon and how near a tap must follow another to be the second half of a double tap. */
export const DOUBLE_TAP = { withinMs: 350, reach: 20 };
