// The real server, but for the drawing of a proposal, which takes longer than a whole history.
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { loadServerConfig } from "../../server/config.js";
import { startServer } from "../../server/start.js";

await startServer(loadServerConfig(process.env), {
  async renderProposal(_proposal, folder) {
    const file = path.join(folder, "blank.pdf");
    await writeFile(file, "%PDF-1.7\n");
    return file;
  },
});
