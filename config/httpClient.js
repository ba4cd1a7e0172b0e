import { create } from "axios";
import { Refusal } from "../utils/refusal.js";

const TIMEOUT_MS = 15_000;

export const noReply = () =>
  new Refusal("We can't reach the server. Check your connection and try again.", {
    code: "no_reply",
  });

const hasType = (response, pattern) => pattern.test(response.headers["content-type"]);

function refusalIn(response) {
  const { data, config } = response;
  const isRawJson = config.responseType === "arraybuffer" && hasType(response, /json/);
  const { error } = (isRawJson ? JSON.parse(new TextDecoder().decode(data)) : data) || {};
  return error?.message
    ? error
    : { code: "unexpected", message: "The server isn't answering properly. Try again soon." };
}

/**
 * Calls resolve to the reply's body, or reject with a Refusal, which has a `status` if a reply
 * came. `session` supplies the token, and hears when the server no longer honors it.
 */
export function createHttpClient(baseURL, session) {
  const client = create({ baseURL, timeout: TIMEOUT_MS });

  client.interceptors.request.use((config) => {
    const token = /^\/(me|admin|documents)\b/.test(config.url) && session.token();
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      // A Wi-Fi sign-in page answers 200 to anything, and is not our server.
      if (response.status !== 204 && !hasType(response, /json|pdf|csv/)) throw noReply();
      return response.data;
    },
    ({ response }) => {
      if (!response?.status) throw noReply();
      const { code, message, fields, conflicts } = refusalIn(response);
      if (response.config.headers.Authorization === `Bearer ${session.token()}`) {
        session.onRefused(code);
      }
      throw new Refusal(message, { status: response.status, code, fields, conflicts });
    },
  );

  return client;
}
