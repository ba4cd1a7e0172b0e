import { planAsQuestion } from "@fornovia/domain/plans/question.js";
import { Notice } from "../Notice.js";
import { ContactButtons } from "./ContactButtons.js";

const REASONS = {
  partySize: {
    title: "We may still be able to help",
    text: "Ask us about a party of this size. The email starts with what you have entered.",
    question: "None of your packages fits the size of our party. What could you offer us?",
  },
  noDate: {
    title: "No date yet is fine",
    text: "An inquiry needs one, so ask us by phone or email for now. The email starts with what you have entered.",
    question: "We don't have a date yet. Which ones could you do?",
  },
};

/** For a `plan` that can't be sent, for one of these reasons: a call, or a mail that already holds it. */
export function AskUsDirectly({ reason, plan, children }) {
  const { question, ...words } = REASONS[reason];
  return (
    <Notice {...words}>
      <ContactButtons mail={planAsQuestion(plan, question)} />
      {children}
    </Notice>
  );
}
