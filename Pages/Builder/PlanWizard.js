import { MotiView } from "moti";
import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Frame } from "../../Components/Screen.js";
import { slideIn } from "../../constants/motion.js";
import { StepDots } from "./StepDots.js";
import { WizardFooter } from "./WizardFooter.js";
import { STEPS, problemsByStep } from "./steps.js";

/** The seven steps, over a plan that the caller keeps. `LastStep` may take the seventh's place. */
export function PlanWizard({ header, plan, review, onChange, onFinish, LastStep }) {
  const [direction, setDirection] = useState(0);
  const problems = problemsByStep(review.problems);
  const isLast = plan.step === STEPS.length - 1;
  // The dots and the footer answer a tap at once, and the new step follows.
  const shownStep = useDeferredValue(plan.step);
  const Step = (shownStep === STEPS.length - 1 && LastStep) || STEPS[shownStep].Step;

  function goTo(step) {
    setDirection(Math.sign(step - plan.step));
    onChange({ step });
  }

  return (
    <Frame
      header={header}
      footer={
        <WizardFooter
          plan={plan}
          review={review}
          problems={problems}
          onGoTo={goTo}
          onContinue={isLast ? onFinish : () => goTo(plan.step + 1)}
          onFinish={onFinish}
        />
      }
    >
      <StepDots step={plan.step} problems={problems} onGoTo={goTo} />
      <View style={styles.stage}>
        <MotiView key={shownStep} {...slideIn(direction)} style={styles.stage}>
          <Step plan={plan} review={review} onChange={onChange} />
        </MotiView>
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: "hidden" } });
