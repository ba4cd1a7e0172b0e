import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sendInquiry } from "../support/examples.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer();
after(server.stop);

const check = (zip, state) => server.api.post("/address-check", { address: { zip, state } });

test("a ZIP from another state than the one chosen says where it is", async () => {
  assert.equal((await check("37402", "GA")).zipState, "TN");
  assert.equal((await check("30308", "TN")).zipState, "GA");
  for (const address of [["37402", "TN"], ["37402"], ["00000", "GA"]]) {
    assert.equal((await check(...address)).zipState, undefined);
  }
});

test("no tax is labelled Georgia outside Georgia, whichever state was chosen", async () => {
  for (const address of [
    ["37402", "GA"],
    ["37402", "TN"],
    ["37402", "AL"],
    ["37402"],
    ["00000", "TN"],
  ]) {
    assert.equal((await check(...address)).taxJurisdiction, "Tennessee rate to be confirmed");
  }
  const address = { street: "1 Broad Street", city: "Chattanooga", state: "GA", zip: "37402" };
  assert.doesNotMatch((await sendInquiry(server, { address })).estimate.taxJurisdiction, /Georgia/);
  assert.equal((await check("39897", "GA")).taxJurisdiction, "Georgia state rate");
});
