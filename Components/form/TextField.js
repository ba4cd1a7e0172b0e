import { StyleSheet, TextInput, View } from "react-native";
import { useStyles, useTheme } from "../../context/ThemeContext.js";
import { IconButton } from "../Button.js";
import { Icon } from "../Icon.js";
import { Text } from "../Text.js";
import { Labelled, inputLook } from "./Labelled.js";

export function Input({ style, isWrong, onChange, ...props }) {
  const styles = useStyles(stylesFor);
  return (
    <TextInput
      placeholderTextColor={useTheme().color.muted}
      onChangeText={onChange}
      aria-invalid={isWrong}
      style={[styles.input, isWrong && styles.wrong, style]}
      {...props}
    />
  );
}

export function TextField({ label, hint, error, prefix, suffix, style, ...input }) {
  const styles = useStyles(stylesFor);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View style={styles.holder}>
        <Input
          aria-label={label}
          isWrong={Boolean(error)}
          style={[input.multiline && styles.tall, prefix && styles.prefixed, style]}
          {...input}
        />
        {prefix && (
          <Text aria-hidden tone="muted" style={styles.start}>
            {prefix}
          </Text>
        )}
        {suffix && (
          <Text aria-hidden tone="muted" style={styles.end}>
            {suffix}
          </Text>
        )}
      </View>
    </Labelled>
  );
}

export function SearchField({ label, value, onChange }) {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.holder}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChange={onChange}
        maxLength={100}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.search, value !== "" && styles.clearable]}
      />
      <View style={styles.start}>
        <Icon name="magnify" tone="muted" />
      </View>
      {value !== "" && (
        <View style={styles.clear}>
          <IconButton label="Clear search" icon="close" tone="muted" onPress={() => onChange("")} />
        </View>
      )}
    </View>
  );
}

const stylesFor = (theme) =>
  StyleSheet.create({
    holder: { justifyContent: "center" },
    input: {
      ...inputLook(theme),
      fontFamily: theme.type.body.fontFamily,
      fontSize: theme.type.body.fontSize,
      color: theme.color.text,
    },
    tall: { minHeight: 104, paddingVertical: 12, textAlignVertical: "top" },
    wrong: { borderColor: theme.color.tomato },
    prefixed: { paddingLeft: 28 },
    search: { paddingLeft: 42 },
    clearable: { paddingRight: 42 },
    start: { position: "absolute", left: 12, pointerEvents: "none" },
    end: { position: "absolute", right: 12, pointerEvents: "none" },
    clear: { position: "absolute", right: 0 },
  });
