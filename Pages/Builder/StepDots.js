import { memo } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { Centered } from "../../Components/Centered.js";
import { Icon } from "../../Components/Icon.js";
import { Text } from "../../Components/Text.js";
import { Touch } from "../../Components/Touch.js";
import { useStyles } from "../../context/ThemeContext.js";
import { STEPS } from "./steps.js";

// The step's name doesn't scroll, so on a small phone or in large text it gives way to the step.
const ROOMY_FROM = 700;

const Dot = memo(function Dot({ at, isPassed, isCurrent, hasProblem, onGoTo }) {
  const styles = useStyles(stylesFor);
  const isDone = isPassed && !hasProblem;
  const needsAttention = isPassed && hasProblem;
  const restingTone = needsAttention ? "crust" : "muted";
  return (
    <Touch
      aria-label={`Step ${at + 1}: ${STEPS[at].name}`}
      onPress={() => onGoTo(at)}
      style={styles.step}
    >
      <View
        style={[styles.line, (isPassed || isCurrent) && styles.passed, at === 0 && styles.unseen]}
      />
      <View
        style={[
          styles.dot,
          isDone && styles.done,
          needsAttention && styles.skipped,
          isCurrent && styles.current,
        ]}
      >
        {isDone ? (
          <Icon name="check" tone="card" size={16} />
        ) : (
          <Text
            kind="caption"
            tone={isCurrent ? "onTomato" : restingTone}
            maxFontSizeMultiplier={1.2}
          >
            {at + 1}
          </Text>
        )}
      </View>
      <View
        style={[styles.line, isPassed && styles.passed, at === STEPS.length - 1 && styles.unseen]}
      />
    </Touch>
  );
});

export function StepDots({ step, problems, onGoTo }) {
  const styles = useStyles(stylesFor);
  const { height, fontScale } = useWindowDimensions();
  return (
    <Centered style={styles.bar}>
      <View style={styles.dots}>
        {STEPS.map(({ name }, at) => (
          <Dot
            key={name}
            at={at}
            isPassed={at < step}
            isCurrent={at === step}
            hasProblem={Boolean(problems[at])}
            onGoTo={onGoTo}
          />
        ))}
      </View>
      <Text
        kind={height / fontScale < ROOMY_FROM ? "heading" : "title"}
        level={2}
        aria-live="polite"
      >
        {STEPS[step].name}
      </Text>
    </Centered>
  );
}

const stylesFor = ({ color, radius, space }) =>
  StyleSheet.create({
    bar: { paddingVertical: space.xs },
    dots: { flexDirection: "row", marginHorizontal: -10, maxWidth: 380 },
    step: { flex: 1, flexDirection: "row", alignItems: "center" },
    line: { flex: 1, height: 2, backgroundColor: color.rule },
    passed: { backgroundColor: color.basil },
    unseen: { opacity: 0 },
    dot: {
      width: 28,
      height: 28,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.round,
      borderWidth: 1.5,
      borderColor: color.rule,
      backgroundColor: color.card,
    },
    done: { backgroundColor: color.basil, borderColor: color.basil },
    skipped: { borderColor: color.crust },
    current: { backgroundColor: color.tomatoFill, borderColor: color.tomato },
  });
