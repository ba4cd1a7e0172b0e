import { loadServerConfig } from "./config.js";
import { SetupError } from "./errors.js";
import { startServer } from "./start.js";

try {
  const starting = startServer(loadServerConfig(process.env));
  for (const signal of ["SIGTERM", "SIGINT"]) {
    process.once(signal, () => starting.then(({ stop }) => stop()).then(() => process.exit(0)));
  }
  await starting;
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
