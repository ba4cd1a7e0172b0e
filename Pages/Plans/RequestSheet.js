import { latestInquiry } from "@fornovia/domain/deals/deal.js";
import { messageSchema, withdrawalSchema } from "@fornovia/domain/deals/requests.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Text } from "../../Components/Text.js";
import { FormSheet } from "../../Components/form/FormSheet.js";
import { useStores } from "../../context/AppContext.js";

const textField = (label) => [{ name: "text", label, kind: "paragraphs" }];

const withdrawal = {
  type: "withdraw",
  saveLabel: "Withdraw",
  fields: textField("Anything you'd like to tell us (optional)"),
  schema: withdrawalSchema,
};

const asking = (text) => ({
  type: "message",
  saveLabel: "Send",
  fields: textField("Your message"),
  schema: messageSchema,
  initial: { text },
});

const REQUESTS = {
  withdrawInquiry: {
    ...withdrawal,
    title: "Withdraw your inquiry?",
    explanation:
      "We stop working on it, and any proposal ends. The plan stays here, so you can ask again later.",
  },
  withdrawChange: {
    ...withdrawal,
    title: "Withdraw your change?",
    explanation: "Your booking stays as it is.",
  },
  askToCancel: {
    ...asking("I would like to cancel this booking."),
    title: "Ask us to cancel",
    explanation: "Your booking stands until we have cancelled it. We will tell you when we have.",
  },
  renew: {
    ...asking("Our proposal has expired, and we are still interested. Could you send a new one?"),
    title: "Ask for a new proposal",
    explanation: "We will check the date again. Prices may have changed since.",
  },
};

/** One of the things that a guest asks for in a few words, by its `name`. */
export function RequestSheet({ name, dossier: { plan, deal }, onClose }) {
  const { sending } = useStores();
  const navigation = useNavigation();
  const { type, explanation, ...form } = REQUESTS[name];
  // A withdrawal is for the version that was on the screen, whatever arrives meanwhile.
  const [latestInquiryId] = useState(latestInquiry(deal).id);
  const isMessage = type === "message";
  return (
    <FormSheet
      {...form}
      save={({ text }) => sending[type](plan.id, isMessage ? { text } : { text, latestInquiryId })}
      onSaved={() =>
        isMessage && navigation.navigate("Messages", { planId: plan.id }, { pop: true })
      }
      onClose={onClose}
    >
      <Text tone="muted">{explanation}</Text>
    </FormSheet>
  );
}
