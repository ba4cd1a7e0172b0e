import { DEV_BUILD, DEV_MARKS, foundIn } from "../support/builds.js";
import { expect, test } from "./fixtures.js";

test("the release build holds nothing from dev/", () => {
  expect(foundIn(DEV_BUILD, DEV_MARKS)).toEqual(DEV_MARKS);
  expect(foundIn("dist", DEV_MARKS)).toEqual([]);
});

test("the page runs under its content policy, and fetches nothing from elsewhere", async ({
  app,
  page,
  server,
}) => {
  const urls = [];
  page.on("request", (request) => urls.push(request.url()));
  const headers = (await page.goto("/menu")).headers();
  await app.sees("Margherita");
  expect(headers["content-security-policy"]).toMatch(
    /^default-src 'self';.*;script-src 'self' 'sha256-[\w+/=]+'$/,
  );
  expect(headers).toMatchObject({
    "cache-control": "no-cache",
    "x-content-type-options": "nosniff",
  });
  expect(urls.filter((url) => !url.startsWith(server.url) || /sentry|Pdf/.test(url))).toEqual([]);
});
