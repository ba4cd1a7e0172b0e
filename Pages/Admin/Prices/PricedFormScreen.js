import { Notice } from "../../../Components/Notice.js";
import { FormScreen } from "../../../Components/form/FormScreen.js";
import { useIsCramped } from "../../../hooks/useIsCramped.js";
import { useRecords } from "../Manage/useRecords.js";
import { BesideTrial, TryPriceButton } from "./TryPrice.js";
import { useUnsavedRecord } from "./useUnsavedRecord.js";

/**
 * The form of a package, add-on or rule. The editor's `pricing` says how to `readBack` what is typed,
 * which `list` of a price list it joins, and how the plan that tries it is to `choose` it.
 */
export function PricedFormScreen({ editor, id = "new", ...screen }) {
  const { pricing, mentions } = editor;
  const { value, fields = {} } = useUnsavedRecord(screen.form, editor);
  const mentioned = useRecords(mentions).data;
  const isCramped = useIsCramped();
  const edit = {
    ...pricing,
    id,
    record: value && { ...value, id },
    problem: Object.values(fields)[0],
  };

  return (
    <BesideTrial edit={edit}>
      <FormScreen
        {...screen}
        action={<TryPriceButton edit={edit} />}
        summary={
          value &&
          !isCramped && <Notice icon={editor.icon} text={pricing.readBack(value, mentioned)} />
        }
      />
    </BesideTrial>
  );
}
