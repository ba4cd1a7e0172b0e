import { readPercent } from "../../utils/typedNumbers.js";
import { Button } from "../Button.js";
import { Column, Row } from "../Layout.js";
import { TextField } from "./TextField.js";

/** When what was typed is questioned, one tap says which percentage was meant. */
export function PercentField(input) {
  const { value, error, onChange } = input;
  const meanings = error && readPercent(value).meanings;
  return (
    <Column gap="sm">
      <TextField inputMode="decimal" suffix={!value.includes("%") && "%"} {...input} />
      {meanings && (
        <Row>
          {meanings.map((meant) => (
            <Button key={meant} kind="outline" label={meant} onPress={() => onChange(meant)} />
          ))}
        </Row>
      )}
    </Column>
  );
}
