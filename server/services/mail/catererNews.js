// The words of each mail that a deal sends to the caterer.
import { whatChanged } from "@fornovia/domain/deals/changes.js";
import { proposalFor } from "@fornovia/domain/deals/deal.js";
import { formatChange } from "@fornovia/domain/plans/planChanges.js";
import { planRows, sharedRows } from "@fornovia/domain/plans/summaries.js";
import { describePrice } from "@fornovia/domain/prices/quoteRows.js";
import { asList, estimatedTotals } from "./guestNews.js";

// Each takes `{deal, inquiry, name, message}`, and gives a subject and paragraphs.
export const CATERER_NEWS = {
  received: ({ deal, inquiry, name }) => ({
    subject: `New ${inquiry.revisionOf ? "revision" : "inquiry"} from ${name}`,
    paragraphs: [
      Object.values(inquiry.contact).join("\n"),
      inquiry.isStale &&
        "This revision is older than the last change to the plan: it was written without seeing that change, and may undo it.",
      whatChanged(deal, inquiry).map(formatChange).join("\n"),
      asList([...planRows(inquiry.plan), ...sharedRows(inquiry.plan)]),
      estimatedTotals(deal, inquiry),
    ],
  }),
  message: ({ name, message }) => ({ subject: `Message from ${name}`, paragraphs: [message] }),
  accepted({ deal, inquiry, name }) {
    const { version, quote } = proposalFor(deal, inquiry);
    return {
      subject: `${name} accepted your proposal`,
      paragraphs: [
        `${name} would like to book on proposal ${version}. It takes effect when you confirm it.`,
        describePrice({ ...quote, basis: "proposal" }),
      ],
    };
  },
  withdrawn: ({ name, message }) => ({
    subject: `${name} has withdrawn their inquiry`,
    paragraphs: [`${name} has withdrawn their inquiry, so it is now closed.`, message],
  }),
  changeWithdrawn: ({ name, message }) => ({
    subject: `${name} has withdrawn their change`,
    paragraphs: [`${name} has withdrawn their change. The booking stands as it was.`, message],
  }),
};
