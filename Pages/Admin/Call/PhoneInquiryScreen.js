import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { Card, Section } from "../../../Components/Layout.js";
import { AwaitingScreen } from "../../../Components/Remote.js";
import { ScrollingBody } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { LeaveGuard } from "../../../Components/form/LeaveGuard.js";
import { AddOnChooser } from "../../../Components/plan/AddOnChooser.js";
import { useServices } from "../../../context/AppContext.js";
import { useFaultScroller } from "../../../hooks/useFaultScroller.js";
import { useIsWide } from "../../../hooks/useIsWide.js";
import { useRemote, useRemoteOnce } from "../../../hooks/useRemote.js";
import { ServiceChoices } from "../../Builder/ServiceChoices.js";
import { PaymentField } from "../../Builder/ServiceStep.js";
import { SplitFrame } from "../SplitFrame.js";
import { CallFooter } from "./CallFooter.js";
import { CallSummary } from "./CallSummary.js";
import { CallerFields } from "./CallerFields.js";
import { Decisions } from "./Decisions.js";
import { EventFields, PlaceFields } from "./EventFields.js";
import { FoodFields, NoteFields } from "./FoodFields.js";
import { changeCall, describeMail, newCall, repeatCall, sendsMail } from "./callDraft.js";
import { useCall } from "./useCall.js";

/** Everything on one page, since a caller gives it in any order. When wide, the price stays beside it. */
function CallPage({ title, startingDraft, deal }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const isSaved = useRef(false);
  const call = useCall(startingDraft, {
    deal,
    onSaved({ id }) {
      isSaved.current = true;
      navigation.popTo("Inquiry", { id });
    },
  });
  const scroller = useFaultScroller(call.tries);
  if (!call.review.priceList.data) {
    return <AwaitingScreen title={title} source={call.review.priceList} />;
  }

  const decisions = <Decisions call={call} deal={deal} />;
  const summary = <CallSummary call={call} deal={deal} />;
  const footer = (
    <CallFooter call={call} deal={deal}>
      {isWide
        ? decisions
        : sendsMail(call.plan) && (
            <Text kind="small" tone="muted">
              {describeMail(call.plan)}
            </Text>
          )}
    </CallFooter>
  );
  return (
    <SplitFrame title={title} aside={summary} footer={footer}>
      <ScrollingBody ref={scroller}>
        <CallerFields call={call} />
        <EventFields call={call} />
        <PlaceFields call={call} />
        <FoodFields call={call} />
        <NoteFields call={call} />
        <AddOnChooser {...call} />
        <Section title="Service">
          <ServiceChoices {...call} />
          <PaymentField {...call} />
        </Section>
        {!isWide && summary}
        {!isWide && <Card>{decisions}</Card>}
      </ScrollingBody>
      <LeaveGuard isEdited={call.isEdited} isFinished={() => isSaved.current} />
    </SplitFrame>
  );
}

function ChangeByPhone({ id }) {
  const { adminApi } = useServices();
  const opened = useRemoteOnce(adminApi.inquiryQuery(id));
  const live = useRemote(adminApi.inquiryQuery(id));
  if (!opened.data) return <AwaitingScreen title="Change by phone" source={opened} />;
  const { deal } = opened.data;
  return (
    <CallPage
      title={`Change for ${deal.contact.name}`}
      startingDraft={() => changeCall(deal)}
      deal={live.data?.deal ?? deal}
    />
  );
}

function BookAgain({ id }) {
  const { adminApi } = useServices();
  const earlier = useRemoteOnce(adminApi.inquiryQuery(id));
  if (!earlier.data) return <AwaitingScreen title="Book again" source={earlier} />;
  return <CallPage title="Book again" startingDraft={() => repeatCall(earlier.data.deal)} />;
}

export function PhoneInquiryScreen({ route }) {
  const { revises, repeats } = route.params ?? {};
  if (revises) return <ChangeByPhone key={revises} id={revises} />;
  if (repeats) return <BookAgain key={repeats} id={repeats} />;
  return <CallPage title="Phone inquiry" startingDraft={newCall} />;
}
