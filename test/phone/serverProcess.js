// Jest can't load the server's modules, so it forks this and asks it for the address and codes.
import { SAMPLE_DATA } from "../support/builds.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer({ copyOf: SAMPLE_DATA });
process.on("message", async (email) =>
  process.send({ code: await server.latestCode(email), link: await server.latestLink(email) }),
);
process.on("disconnect", server.stop);
process.send(server.url);
