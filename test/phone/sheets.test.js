import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Modal, Platform } from "react-native";
import { Sheet } from "../../Components/Sheet.js";
import { FormSheet } from "../../Components/form/FormSheet.js";
import { createAdapters } from "../../adapters/index.js";
import { AppProvider } from "../../context/AppContext.js";
import { createServices } from "../../services/index.js";

const FIELDS = [
  { name: "title", label: "Title" },
  { name: "date", label: "Date", kind: "day" },
  { name: "size", label: "Size", kind: "select", options: [["large", "Large"]] },
];

function Form() {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen && <FormSheet title="A form" fields={FIELDS} onClose={() => setIsOpen(false)} />;
}

const services = createServices(createAdapters({ apiUrl: "http://127.0.0.1/api" }));
const wrapper = ({ children }) => <AppProvider services={services}>{children}</AppProvider>;

// It throws unless there is exactly one.
const theModal = () => screen.UNSAFE_getByType(Modal);
const pressBack = () => act(async () => void theModal().props.onRequestClose());
const press = (label) => act(async () => void fireEvent.press(screen.getByLabelText(label)));

test("a sheet's pickers and questions open in its one Modal, and Back closes only the top", async () => {
  render(<Form />, { wrapper });
  fireEvent.changeText(await screen.findByLabelText("Title"), "Nonna's birthday");

  const openers = [
    [/^Date:/, "Next month"],
    ["Close", "Keep editing"],
    ...(Platform.OS === "ios" ? [[/^Size:/, "Done"]] : []),
  ];
  for (const [opener, control] of openers) {
    await press(opener);
    expect(screen.getByLabelText(control)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Title")).toBeNull();
    await pressBack();
    expect(screen.queryByLabelText(control)).toBeNull();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Nonna's birthday");
  }

  await pressBack();
  await press("Discard");
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
});

test("two sheets side by side share a Modal, and either may close first", () => {
  const sheets = (...titles) => (
    <>
      {titles.map((title) => (
        <Sheet key={title} title={title} />
      ))}
    </>
  );
  render(sheets("First"), { wrapper });

  for (const titles of [["First", "Second"], ["First"], ["First", "Second"], ["Second"]]) {
    screen.rerender(sheets(...titles));
    expect(theModal()).toBeDefined();
    expect(screen.getByRole("heading")).toHaveTextContent(titles.at(-1));
  }
});
