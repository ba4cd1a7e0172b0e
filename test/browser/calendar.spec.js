import { DAY, YEAR } from "../support/examples.js";
import { expect, test } from "./fixtures.js";

test("a closed week that is all day runs from its first midnight to its last", async ({
  caterer: app,
  page,
}) => {
  await page.clock.setSystemTime(`${DAY}T16:00:00Z`);
  await page.goto("/admin/windows/new");
  await app.tap("All day", "switch");
  await app.tap(/^End date/);
  await app.tap(/June 18/);
  await app.tap("Closed", "switch");
  await app.tap("Save");
  await app.tap(/^Closed.*Jun 12.*Jun 18.*all day/);
  await expect(app.control("All day", "switch")).toBeChecked();
  expect((await app.api.get("/admin/windows")).at(-1)).toMatchObject({
    start: `${YEAR}-06-12T04:00:00.000Z`,
    end: `${YEAR}-06-19T04:00:00.000Z`,
  });
});
