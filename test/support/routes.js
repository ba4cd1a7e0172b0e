import { rmSync } from "node:fs";
import path from "node:path";
import { fillDataDir } from "../../dev/sample/seed.js";
import { createApp } from "../../server/app.js";
import { scratchFolder } from "./realServer.js";

const routesIn = (stack = []) =>
  stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => ({
          method: method.toUpperCase(),
          path: route.path,
        }))
      : routesIn(handle.stack),
  );

/** The router's own list of the API's routes. */
export async function routesOfServer() {
  const folder = scratchFolder();
  let routes;
  await fillDataDir(path.join(folder, "data"), (services) => {
    routes = routesIn(
      createApp({ ...services, config: { ...services.config, webDir: folder } }).router.stack,
    );
  });
  rmSync(folder, { recursive: true });
  return routes;
}
