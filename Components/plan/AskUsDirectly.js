import { planAsQuestion } from "@fornovia/domain/plans/question.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { Notice } from "../Notice.js";
import { ContactButtons } from "./ContactButtons.js";

// `otherwise` is for a caterer who has published neither a phone number nor an email address.
const REASONS = {
  partySize: {
    title: "We may still be able to help",
    invitation: "Ask us about a party of this size.",
    otherwise: "Plan for the nearest number that a package takes, and give your own in the notes.",
    question: "None of your packages fits the size of our party. What could you offer us?",
  },
  noDate: {
    title: "No date yet is fine",
    invitation: "An inquiry needs one, so ask us directly for now.",
    otherwise: "An inquiry needs one, so choose a likely date. You can change it later.",
    question: "We don't have a date yet. Which ones could you do?",
  },
};

/** For a `plan` that can't be sent, for one of these reasons: a call, or a mail that already holds it. */
export function AskUsDirectly({ reason, plan, children }) {
  const { businessPhone, businessEmail } = useBusiness();
  const { title, invitation, otherwise, question } = REASONS[reason];
  const text = [
    businessPhone || businessEmail ? invitation : otherwise,
    businessEmail && "The email starts with what you have entered.",
  ];
  return (
    <Notice title={title} text={text.filter(Boolean).join(" ")}>
      <ContactButtons mail={planAsQuestion(plan, question)} />
      {children}
    </Notice>
  );
}
