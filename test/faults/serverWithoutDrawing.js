// The real server, but for the drawing of a proposal, which takes longer than a whole history.
import { loadServerConfig } from "../../server/config.js";
import { startServer } from "../../server/start.js";

await startServer(loadServerConfig(process.env), {
  renderProposal: async () => Buffer.from("%PDF-1.7\n"),
});
