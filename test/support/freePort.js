import { once } from "node:events";
import { createServer } from "node:net";

// Below the range that the system hands out, and apart from other test processes, so that
// nothing takes a port between this check and the server's start.
const PORTS_EACH = 20;
const FIRST_PORT = 11_000 + (process.pid % 1000) * PORTS_EACH;
let tried = 0;

export async function freePort() {
  const port = FIRST_PORT + (tried++ % PORTS_EACH);
  const probe = createServer().listen(port, "127.0.0.1");
  try {
    await once(probe, "listening");
  } catch {
    return freePort();
  }
  await once(probe.close(), "close");
  return port;
}
