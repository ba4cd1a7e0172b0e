import { formatList } from "@fornovia/domain/format.js";
import { useNavigation } from "@react-navigation/native";
import { Button } from "../../Components/Button.js";
import { useDialog } from "../../Components/Dialog.js";
import { Notice } from "../../Components/Notice.js";
import { useStores } from "../../context/AppContext.js";

const DISCARD_EDITS = {
  title: "Discard your edits?",
  text: "The plan goes back to how it stands with us.",
  yes: "Discard",
};

function UnsentEdits({ planId }) {
  const { plans } = useStores();
  const navigation = useNavigation();
  const { dialog, ask } = useDialog();
  return (
    <Notice
      tone="crust"
      text="You have changed this plan since you sent it. We haven't seen those changes."
    >
      <Button
        kind="outline"
        label="Continue editing"
        onPress={() => navigation.navigate("Builder", { planId })}
      />
      <Button
        kind="outline"
        label="Discard edits"
        onPress={async () => (await ask(DISCARD_EDITS)) && plans.discardEdits(planId)}
      />
      {dialog}
    </Notice>
  );
}

/** The server no longer has the deal, or its latest part. Only the guest may send it again. */
function Setback({ planId, isGone }) {
  const { following } = useStores();
  const navigation = useNavigation();
  const sendAgain = (
    <Button label="Send again" onPress={() => navigation.navigate("Estimate", { planId })} />
  );
  return isGone ? (
    <Notice
      tone="tomato"
      title="We no longer have this inquiry"
      text="It was erased, or lost when we restored our records, so nothing is booked or held for it. Your plan is still on this device."
    >
      {sendAgain}
    </Notice>
  ) : (
    <Notice
      tone="tomato"
      title="We no longer have the latest on this plan"
      text="Our records went back to an older copy. This is how it stands with us now."
    >
      {sendAgain}
      <Button kind="outline" label="Dismiss" onPress={() => following.dismissSetback(planId)} />
    </Notice>
  );
}

export function VisitNotice({ planId }) {
  const { plans } = useStores();
  return (
    <Notice
      icon="incognito"
      title="Open in this tab only"
      text="Nothing of this plan is saved in this browser. If the device is yours, keep it here."
    >
      <Button kind="outline" label="Keep on this device" onPress={() => plans.keep(planId)} />
    </Notice>
  );
}

/** Wherever the caterer's side differs from what the guest may think it is. */
export function PlanNotices({ dossier: { plan, deal, status, overview, isReadOnly } }) {
  return (
    <>
      {(status === "gone" || deal?.setback) && !isReadOnly && (
        <Setback planId={plan.id} isGone={!deal} />
      )}
      {overview.hasUnsentEdits && !isReadOnly && <UnsentEdits planId={plan.id} />}
      {deal?.requestedEmail && (
        <Notice
          text={`You asked us to write to ${deal.requestedEmail}. Until we approve that, our mail goes to ${deal.email}.`}
        />
      )}
      {deal?.needsTakenOut.length > 0 && (
        <Notice
          text={`You asked us to remove ${formatList(deal.needsTakenOut.map((need) => `“${need}”`))}. To be safe, that stays with our kitchen until we have checked with you.`}
        />
      )}
    </>
  );
}
