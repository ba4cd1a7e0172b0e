import assert from "node:assert/strict";
import { after, test } from "node:test";
import { keyInDealLink } from "@fornovia/domain/deals/links.js";
import { sendInquiry } from "../support/examples.js";
import { startRealServer } from "../support/realServer.js";
import { routesOfServer } from "../support/routes.js";

const [server, routes] = [await startRealServer(), await routesOfServer()];
after(server.stop);

const under = (pattern) => routes.filter(({ path }) => pattern.test(path));

test("every route of a deal is 404 without its own key, and a viewing key changes nothing", async () => {
  const [inquiry, other] = [await sendInquiry(server), await sendInquiry(server)];
  const linkThat = async (canAct) => ({
    "X-Plan-Key": keyInDealLink((await inquiry.act("links", { canAct })).url),
  });
  const ended = await linkThat(true);
  await server.api.delete(`/inquiries/${inquiry.id}/links`, undefined, inquiry.key);
  const viewing = await linkThat(false);

  const ofADeal = under(/^\/inquiries\/:id/);
  assert.ok(ofADeal.length > 5);
  for (const { method, path } of ofADeal) {
    const statusFor = async (key) =>
      (await server.api.call(method, path.replace(":id", inquiry.id), undefined, key)).status;
    assert.deepEqual(
      await Promise.all([{}, other.key, ended, viewing].map(statusFor)),
      [404, 404, 404, method === "GET" ? 200 : 403],
      `${method} ${path}`,
    );
  }
});

test("every route of the account and its documents is 401 with only a plan's key", async () => {
  const { key } = await sendInquiry(server);
  const ofTheAccount = under(/^\/(me|documents)\b/);
  assert.ok(ofTheAccount.length > 7);
  for (const { method, path } of ofTheAccount) {
    const { status } = await server.api.call(method, path, undefined, key);
    assert.equal(status, 401, `${method} ${path}`);
  }
});
