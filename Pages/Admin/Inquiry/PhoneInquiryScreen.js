import { currentInquiry, latestInquiry } from "@fornovia/domain/deals/deal.js";
import { preferencesWith, standingNeeds } from "@fornovia/domain/deals/dietaryNeeds.js";
import { changedPlan, choicesFrom, newPlan } from "@fornovia/domain/plans/plan.js";
import { tidyLine } from "@fornovia/domain/validation.js";
import { useNavigation } from "@react-navigation/native";
import { useReducer, useRef, useState } from "react";
import { BackHeader } from "../../../Components/Header.js";
import { AwaitingScreen } from "../../../Components/Remote.js";
import { ScrollingBody } from "../../../Components/Screen.js";
import { LeaveGuard } from "../../../Components/form/LeaveGuard.js";
import { TextField } from "../../../Components/form/TextField.js";
import { useServices } from "../../../context/AppContext.js";
import { usePlanReview } from "../../../hooks/usePlanReview.js";
import { useRemoteOnce } from "../../../hooks/useRemote.js";
import { useRequestId } from "../../../hooks/useRequestId.js";
import { PlanWizard } from "../../Builder/PlanWizard.js";
import { EstimateReview } from "../../Estimate/EstimateReview.js";

/** In place of the step that would list the caterer's own saved preferences. */
function DietaryStep({ plan, review: { problems }, onChange }) {
  const error = Object.entries(problems).find(([path]) =>
    path.startsWith("sharedPreferences"),
  )?.[1];
  return (
    <ScrollingBody>
      <TextField
        multiline
        label="Dietary needs"
        hint="One on each line. They stand out on the prep sheet."
        value={plan.dietaryText}
        error={error}
        onChange={(dietaryText) => onChange({ dietaryText })}
      />
    </ScrollingBody>
  );
}

const startingPlan = (parent) =>
  newPlan(
    {},
    parent
      ? {
          ...choicesFrom(currentInquiry(parent.deal).plan),
          inquiryId: parent.id,
          dietaryText: standingNeeds(parent.deal).join("\n"),
        }
      : { dietaryText: "" },
  );

const preferencesOf = (plan) =>
  preferencesWith(plan.dietaryText.split("\n").map(tidyLine).filter(Boolean), plan);

// The plan and its contact live only in this screen, apart from the caterer's own saved ones.
function PhoneInquiry({ parent }) {
  const { adminApi } = useServices();
  const navigation = useNavigation();
  const [untouched] = useState(() => startingPlan(parent));
  const [plan, change] = useReducer(changedPlan, untouched);
  const [contact, setContact] = useState(parent?.deal.contact);
  const [isReviewing, setIsReviewing] = useState(false);
  const requestIdFor = useRequestId();
  const hasSent = useRef(false);
  const review = usePlanReview(plan, {
    sharedPreferences: preferencesOf(plan),
    deal: parent?.deal,
  });

  function send(checkedContact) {
    const revisionOf = parent && latestInquiry(parent.deal).id;
    const seen = parent && { inquiryId: revisionOf, dietaryNeeds: standingNeeds(parent.deal) };
    const inquiry = { revisionOf, seen, contact: checkedContact, plan: review.snapshot };
    return adminApi.takeInquiry({ ...inquiry, submissionId: requestIdFor(inquiry) });
  }

  function showInquiry({ id }) {
    hasSent.current = true;
    navigation.popTo("Inquiry", { id });
  }

  function edit(step) {
    change({ step });
    setIsReviewing(false);
  }

  return (
    <>
      {isReviewing ? (
        <EstimateReview
          plan={plan}
          review={review}
          contact={contact}
          isRevision={Boolean(parent)}
          onChange={change}
          onContactTyped={setContact}
          onEdit={edit}
          onSend={send}
          onSent={showInquiry}
        />
      ) : (
        <PlanWizard
          header={
            <BackHeader title={parent ? `Change for ${parent.contact.name}` : "Phone inquiry"} />
          }
          plan={plan}
          review={review}
          onChange={change}
          onFinish={() => setIsReviewing(true)}
          LastStep={DietaryStep}
        />
      )}
      <LeaveGuard isEdited={plan !== untouched} isFinished={() => hasSent.current} />
    </>
  );
}

function PhoneChange({ id }) {
  const { adminApi } = useServices();
  const parent = useRemoteOnce(adminApi.inquiryQuery(id));
  return parent.data ? (
    <PhoneInquiry parent={parent.data} />
  ) : (
    <AwaitingScreen title="Change by phone" source={parent} />
  );
}

export function PhoneInquiryScreen({ route }) {
  return route.params?.revises ? <PhoneChange id={route.params.revises} /> : <PhoneInquiry />;
}
