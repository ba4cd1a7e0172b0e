// The words of each mail that a deal sends to the caterer.
import { whatChanged } from "@fornovia/domain/deals/changes.js";
import { proposalFor } from "@fornovia/domain/deals/deal.js";
import { formatGuests } from "@fornovia/domain/format.js";
import { describeChange } from "@fornovia/domain/plans/planChanges.js";
import { planRows, sharedRows } from "@fornovia/domain/plans/summaries.js";
import { facts, quoted } from "./blocks.js";
import { estimatedTotal, total } from "./totals.js";

const contactRows = ({ name, email, phone }) =>
  Object.entries({ Name: name, Email: email, Phone: phone }).map(([label, value]) => ({
    label,
    value,
  }));

const changeRows = (deal, inquiry) =>
  whatChanged(deal, inquiry).map((change) => ({
    label: change.label,
    value: describeChange(change),
  }));

function request(deal, { revisionOf, plan }, name) {
  if (deal.booking) {
    return `${name} asks to change their booking. Nothing changes until you confirm it.`;
  }
  if (revisionOf) return `${name} has revised their inquiry.`;
  return `${name} asks about the ${plan.packageName} package for ${formatGuests(plan)}.`;
}

// Each takes `{deal, inquiry, name, message}`, and `open`, which labels the button to the inquiry.
export const CATERER_NEWS = {
  received: ({ deal, inquiry, name, open }) => ({
    heading: `New ${inquiry.revisionOf ? "revision" : "inquiry"} from ${name}`,
    blocks: [
      request(deal, inquiry, name),
      inquiry.isStale &&
        "This revision is older than the last change to the plan: it was written without seeing that change, and may undo it.",
      facts(changeRows(deal, inquiry), "What changed"),
      estimatedTotal(deal, inquiry),
      open(inquiry.revisionOf ? "Open the revision" : "Open the inquiry"),
      facts([...planRows(inquiry.plan), ...sharedRows(inquiry.plan)], "The event"),
      facts(contactRows(inquiry.contact), "Contact"),
    ],
  }),
  message: ({ name, message, open }) => ({
    heading: `Message from ${name}`,
    blocks: [quoted(message), open("Write back")],
  }),
  accepted({ deal, inquiry, name, open }) {
    const { version, quote } = proposalFor(deal, inquiry);
    const until = deal.booking ? "The booking stands as it was" : "Nothing is booked";
    return {
      heading: `${name} accepted your proposal`,
      blocks: [
        `${name} has said yes to proposal ${version}. ${until} until you confirm it.`,
        total({ ...quote, basis: "proposal" }),
        open("Review and confirm"),
      ],
    };
  },
  withdrawn: ({ name, message, open }) => ({
    heading: `${name} has withdrawn their inquiry`,
    blocks: ["The inquiry is now closed.", quoted(message), open("Open the inquiry")],
  }),
  changeWithdrawn: ({ name, message, open }) => ({
    heading: `${name} has withdrawn their change`,
    blocks: ["The booking stands as it was.", quoted(message), open("Open the booking")],
  }),
};
