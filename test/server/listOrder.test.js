import assert from "node:assert/strict";
import { after, test } from "node:test";
import { seedExtras } from "../../dev/sample/extras.js";
import { seedBusiness } from "../../dev/sample/seed.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer({
  fill: (services) => [seedBusiness, seedExtras].forEach((seed) => seed(services)),
});
const admin = await server.signIn();
after(server.stop);

const idsIn = async (list) => (await server.api.get(`/${list}`)).map(({ id }) => id);
const move = (list, id, side, neighborId) =>
  admin.post(`/admin/${list}/${id}/move`, { side, neighborId });
const packagesAre = async (ids) => assert.equal((await idsIn("packages")).join(" "), ids);

test("packages go by price until they are moved, and neither an edit nor another move undoes that", async () => {
  await packagesAre("classico festa piazza tavolata gran-festa");

  // Two devices, which both saw the first order. The second lost its reply, and tries again.
  await move("packages", "gran-festa", "before", "classico");
  await move("packages", "festa", "after", "piazza");
  await move("packages", "festa", "after", "piazza");
  await admin.patch("/admin/packages/tavolata", { pricePerGuestCents: 100 });
  await packagesAre("gran-festa classico piazza festa tavolata");

  const { id } = await admin.post("/admin/packages", await admin.get("/admin/packages/tavolata"));
  await packagesAre(`gran-festa classico piazza festa tavolata ${id}`);
});

for (const list of ["menu", "add-ons"]) {
  test(`guests get /${list} in the caterer's order, and a move that can't be made says why`, async () => {
    const [first, second, gone, ...others] = await idsIn(list);
    await move(list, first, "after", second);
    await admin.delete(`/admin/${list}/${gone}`);
    await assert.rejects(move(list, second, "after", gone), { status: 409, code: "no_neighbor" });
    await assert.rejects(move(list, gone, "after", second), { status: 404 });
    await assert.rejects(move(list, second, "under", first), { status: 400 });
    await move(list, first, "before", first);
    assert.deepEqual(await idsIn(list), [second, first, ...others]);
  });
}
