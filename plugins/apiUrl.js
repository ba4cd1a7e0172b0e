import { withDangerousMod } from "expo/config-plugins.js";

const HOW = "Put API_URL=https://<your server>/api in .env, as docs/phones.md says.";

/** Stops a release whose app would crash at launch, or be refused the network by the phone. */
export function requireReleaseApiUrl(apiUrl = "") {
  if (!/^https:\/\/.+\/api$/.test(apiUrl)) {
    throw new Error(`A phone release needs its server's HTTPS address. ${HOW}`);
  }
}

function refuse() {
  throw new Error(`The native projects need the server's address. ${HOW}`);
}

export const withoutNativeProjects = (config) =>
  withDangerousMod(withDangerousMod(config, ["ios", refuse]), ["android", refuse]);
