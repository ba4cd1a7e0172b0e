import { formatLongDay } from "@fornovia/domain/format.js";
import { Notice } from "../../../Components/Notice.js";
import { Unsent } from "../Unsent.js";

const STATE_NOTICES = {
  accepted: () => ({
    tone: "basil",
    text: "You said yes to this proposal. It is our turn to confirm.",
  }),
  booked: () => ({ tone: "basil", text: "This is the proposal that you booked." }),
  expired: ({ validUntil }) => ({
    tone: "crust",
    text: `This proposal has expired. It was valid until ${formatLongDay(validUntil)}.`,
  }),
  replaced: ({ id }, deal) => ({
    tone: "crust",
    text:
      id === deal.proposal.id
        ? "The plan has changed since, so this proposal no longer applies."
        : "A newer proposal has replaced this one.",
  }),
  closed: () => ({ tone: "muted", text: "This proposal is no longer open." }),
};

const UNSENT_WORDS = {
  send: "Your change hasn't reached us yet. Once it has, it replaces this proposal.",
  withdraw: "Your withdrawal hasn't reached us yet.",
};

/** Says why a proposal takes no yes, and shows a yes to it that is still in the outbox. */
export function ProposalStanding({ dossier, proposal, state }) {
  const { deal, commands, decision } = dossier;
  const yes = commands.findLast(({ body }) => body.proposalId === proposal.id);
  const notice = STATE_NOTICES[state]?.(proposal, deal) ?? {
    tone: "crust",
    text: UNSENT_WORDS[decision?.type],
  };
  return (
    <>
      {yes && <Unsent command={yes} dossier={dossier} />}
      {notice.text && <Notice {...notice} />}
    </>
  );
}
