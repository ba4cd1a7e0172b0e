import { MotiView } from "moti";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Frame } from "../../Components/Screen.js";
import { slideIn } from "../../constants/motion.js";
import { useBackStep } from "../../hooks/useBackStep.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { useOwnPlanReview } from "../../hooks/usePlanReview.js";
import { useSteady } from "../../hooks/useSteady.js";
import { useTypedCounts } from "../../hooks/useTypedCounts.js";
import { BuilderHeader } from "./BuilderHeader.js";
import { BesidePlanSoFar } from "./PlanSoFar.js";
import { StepDots } from "./StepDots.js";
import { WizardFooter } from "./WizardFooter.js";
import { STEPS, problemsByStep } from "./steps.js";

/** The seven steps, over a plan that the caller keeps. */
export function PlanWizard({ plan, onChange, onFinish }) {
  const review = useOwnPlanReview(plan);
  const [{ step, direction }, setMove] = useState({ step: plan.step, direction: 0 });
  if (step !== plan.step) setMove({ step: plan.step, direction: Math.sign(plan.step - step) });
  const isCramped = useIsCramped();
  const counts = useTypedCounts();
  const problems = problemsByStep({ ...review.problems, ...counts.problems });
  const { Step } = STEPS[plan.step];

  const goTo = useSteady((wanted) => onChange({ step: wanted }));
  useBackStep(plan.step > 0, () => goTo(plan.step - 1));

  return (
    <BesidePlanSoFar review={review}>
      <Frame
        header={
          <BuilderHeader
            isKept={Boolean(plan.id) && !plan.isVisit}
            isRevision={Boolean(plan.base)}
            step={plan.step}
            onGoTo={goTo}
          />
        }
        footer={
          <WizardFooter
            plan={plan}
            review={review}
            typos={counts.problems}
            onGoTo={goTo}
            onFinish={onFinish}
          />
        }
      >
        {!isCramped && <StepDots step={plan.step} problems={problems} onGoTo={goTo} />}
        <View style={styles.stage}>
          <MotiView key={plan.step} {...slideIn(direction)} style={styles.stage}>
            <Step plan={plan} review={review} counts={counts} onChange={onChange} />
          </MotiView>
        </View>
      </Frame>
    </BesidePlanSoFar>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: "hidden" } });
