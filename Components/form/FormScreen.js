import { useFaultScroller } from "../../hooks/useFaultScroller.js";
import { Button } from "../Button.js";
import { Screen } from "../Screen.js";
import { FormProblem } from "./FormFields.js";
import { LeaveGuard } from "./LeaveGuard.js";

/** A screen around a form, with any `summary` and its save button below. Leaving it edited asks first. */
export function FormScreen({ form, saveLabel = "Save", summary, children, ...screen }) {
  const scroller = useFaultScroller(form.tries);
  const footer = (
    <>
      {summary}
      <FormProblem form={form} />
      <Button label={saveLabel} onPress={form.submit} />
    </>
  );
  return (
    <Screen {...screen} scroller={scroller} footer={footer}>
      {children}
      <LeaveGuard isEdited={form.isEdited} isFinished={form.isFinished} />
    </Screen>
  );
}
