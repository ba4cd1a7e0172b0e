import { Badge } from "../Badge.js";

const BADGES = {
  open: { label: "Open", tone: "crust" },
  accepted: { label: "Accepted", tone: "basil" },
  booked: { label: "Booked", tone: "basil" },
  expired: { label: "Expired" },
  replaced: { label: "Replaced" },
  closed: { label: "No longer open" },
};

export function ProposalBadge({ state }) {
  return <Badge {...BADGES[state]} />;
}
