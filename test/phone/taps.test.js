import { fireEvent, screen } from "@testing-library/react-native";
import { happens, launch, sees, tap, testOn } from "./driver.js";
import { pressBack } from "./fakes/system.js";

const touch = (label, timestamp) =>
  happens(() =>
    fireEvent.press(screen.getByLabelText(label), {
      nativeEvent: { pageX: 200, pageY: 700, timestamp },
    }),
  );

beforeEach(async () => {
  await launch();
  await tap("Plan an event", /^Step 3/);
  await sees("Half price");
});

test("a double tap goes one step, and every tap on a stepper counts", async () => {
  await touch("More children", 1000);
  await touch("More children", 1150);
  expect(screen.getByLabelText("Children")).toHaveDisplayValue("2");
  await touch("Back", 2000);
  await touch("Back", 2150);
  await sees("Street address");
  await touch("Back", 2500);
  await sees("Event and date");
});

testOn("android", "Back goes one step in the Builder, and leaves it from the first", async () => {
  for (const words of ["Street address", "Event and date", "No plans yet"]) {
    await happens(pressBack);
    await sees(words);
  }
});
