import { once } from "node:events";
import { createServer } from "node:http";
import { createApp } from "./app.js";
import { openDatabase } from "./database/open.js";
import { SetupError } from "./errors.js";
import { createLog } from "./log.js";
import { createRepository } from "./repository/index.js";
import { createServices } from "./services/index.js";
import { claimDataDir, refuseLostDatabase } from "./services/operations/dataFolder.js";
import { removeFolder } from "./services/operations/disk.js";
import { startHousekeeping } from "./services/operations/housekeeping.js";

const REQUEST_GRACE_MS = 5000;

function appointFirstCaterer({ accounts }, email) {
  if (accounts.catererEmails().length > 0) return;
  if (!email) {
    throw new SetupError("CATERER_EMAIL is missing. Set it to the caterer's email address.");
  }
  accounts.setRole(email, "caterer");
}

async function listen(httpServer, { host, port }) {
  try {
    await once(httpServer.listen(port, host), "listening");
  } catch (error) {
    throw new SetupError(`Can't listen on HOST ${host} and PORT ${port} (${error.code}).`);
  }
}

/** `decorate` may put middleware in front of every route. What else is `given` goes to the services. */
export async function startServer(config, { decorate = (handler) => handler, ...given } = {}) {
  const log = createLog(config.logLevel);
  const releaseDataDir = await claimDataDir(config.dataDir);
  await refuseLostDatabase(config);
  const db = openDatabase(config.dataDir);
  const repo = createRepository(db);
  appointFirstCaterer(repo, config.catererEmail);

  const services = createServices({ ...given, config, log, repo });
  await removeFolder(services.uploads.incomingDir);
  const httpServer = createServer(decorate(createApp(services)));
  services.live.attach(httpServer);
  await listen(httpServer, config);
  services.mailQueue.start();
  const stopHousekeeping = startHousekeeping(services);

  const { port } = httpServer.address();
  log.info({ host: config.host, port }, "Fornovia is listening");

  async function stop() {
    const impatience = setTimeout(() => httpServer.closeAllConnections(), REQUEST_GRACE_MS);
    // Closing the live connection also closes the HTTP server, once its requests have finished.
    await Promise.all([services.live.close(), services.mailQueue.stop(), stopHousekeeping()]);
    clearTimeout(impatience);
    db.close();
    releaseDataDir();
  }

  return { port, stop };
}
