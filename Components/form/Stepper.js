import { StyleSheet } from "react-native";
import { useStyles } from "../../context/ThemeContext.js";
import { readCount } from "../../utils/typedNumbers.js";
import { IconButton } from "../Button.js";
import { Row } from "../Layout.js";
import { TitleAndHint } from "../TitleAndHint.js";
import { Labelled } from "./Labelled.js";
import { Input } from "./TextField.js";

/** A whole number, to type or to nudge. Its `value` is the text, and `name` is what it counts. */
export function Stepper({ label, name = label, hint, error, value, onChange, step = 1 }) {
  const styles = useStyles(stylesFor);
  const things = name.toLowerCase();
  const { value: count, problem } = readCount(value);
  const nudge = (by) => () => onChange(String(Math.max(0, count + by)));
  return (
    <Labelled error={error}>
      <Row wrap spread>
        <TitleAndHint title={label} hint={hint} style={styles.words} />
        <Row gap="xs">
          <IconButton
            outlined
            repeats
            label={`Fewer ${things}`}
            icon="minus"
            disabled={!count}
            onPress={nudge(-step)}
          />
          <Input
            aria-label={name}
            inputMode="numeric"
            placeholder="0"
            value={value}
            isWrong={Boolean(error)}
            onChange={onChange}
            style={styles.number}
          />
          <IconButton
            outlined
            repeats
            label={`More ${things}`}
            icon="plus"
            disabled={Boolean(problem)}
            onPress={nudge(step)}
          />
        </Row>
      </Row>
    </Labelled>
  );
}

const stylesFor = ({ type }) =>
  StyleSheet.create({
    words: { flexGrow: 1, flexBasis: 120 },
    number: {
      width: 76,
      paddingHorizontal: 0,
      textAlign: "center",
      fontFamily: type.figure.fontFamily,
      fontSize: type.figure.fontSize,
    },
  });
