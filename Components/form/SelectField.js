import { Picker } from "@react-native-picker/picker";
import { Platform, StyleSheet, View } from "react-native";
import { useStyles, useTheme } from "../../context/ThemeContext.js";
import { Button } from "../Button.js";
import { Labelled, inputLook } from "./Labelled.js";
import { OpenerField } from "./OpenerField.js";

/** The platform's own picker, over `options`: a list of `[value, label]`. */
export function SelectField({ label, hint, error, options, value, onChange }) {
  const styles = useStyles(stylesFor);
  const { color } = useTheme();
  const picker = (props) => (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(_text, at) => onChange(options[at][0])}
      {...props}
    >
      {options.map(([option, text]) => (
        <Picker.Item key={option} value={option} label={text} />
      ))}
    </Picker>
  );

  // On iOS the picker is a tall wheel, so it waits in a sheet.
  if (Platform.OS === "ios") {
    const renderPicker = (close) => (
      <>
        {picker({ itemStyle: { color: color.text } })}
        <Button label="Done" onPress={close} />
      </>
    );
    return (
      <OpenerField
        label={label}
        hint={hint}
        error={error}
        text={new Map(options).get(value)}
        placeholder="Choose"
        icon="chevron-down"
        renderPicker={renderPicker}
      />
    );
  }
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View style={styles.box}>
        {picker({ style: styles.picker, dropdownIconColor: color.muted })}
      </View>
    </Labelled>
  );
}

const stylesFor = (theme) =>
  StyleSheet.create({
    box: { ...inputLook(theme), paddingHorizontal: theme.space.sm },
    picker: {
      ...theme.type.body,
      minHeight: 46,
      borderWidth: 0,
      color: theme.color.text,
      backgroundColor: theme.color.card,
    },
  });
