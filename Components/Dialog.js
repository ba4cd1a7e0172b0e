import { useState } from "react";
import { feelWarning } from "../utils/haptics.js";
import { Button } from "./Button.js";
import { Sheet } from "./Sheet.js";
import { Text } from "./Text.js";

export const DISCARD_CHANGES = {
  title: "Discard your changes?",
  text: "What you entered here hasn't been saved.",
  yes: "Discard",
  no: "Keep editing",
};

/** `ask({title, text, yes})` resolves to the answer, as long as `dialog` is rendered. */
export function useDialog() {
  const [question, setQuestion] = useState(null);
  const ask = (words) => new Promise((resolve) => setQuestion({ no: "Cancel", ...words, resolve }));

  function answer(isYes) {
    if (isYes) feelWarning();
    setQuestion(null);
    question.resolve(isYes);
  }

  const dialog = question && (
    <Sheet
      isSmall
      title={question.title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button grow kind="outline" label={question.no} onPress={() => answer(false)} />
          <Button grow label={question.yes} onPress={() => answer(true)} />
        </>
      }
    >
      <Text>{question.text}</Text>
    </Sheet>
  );
  return { dialog, ask };
}
