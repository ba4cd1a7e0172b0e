const takers = new Set();

/** Takes the browser's Back button over, until the function that this returns is called. */
export function takeBackButton(onPress) {
  takers.add(onPress);
  return () => void takers.delete(onPress);
}

/** Gives a press to whatever took the button last, and says whether anything has. */
export function pressBack() {
  const onPress = [...takers].at(-1);
  onPress?.();
  return Boolean(onPress);
}
