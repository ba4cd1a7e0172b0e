import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import { partialCheckout } from "../support/partialCheckout.js";

const otherCheckout = partialCheckout("metro.config.cjs", "scripts");

const cacheVersion = ({ cwd, env } = {}) =>
  execFileSync(process.execPath, ["--print", "require('./metro.config.cjs').cacheVersion"], {
    cwd,
    env: { ...process.env, ...env },
    encoding: "utf8",
  });

test("the bundler reuses its work only in the same checkout, with the same settings", () => {
  const here = cacheVersion();
  assert.equal(cacheVersion(), here);
  assert.notEqual(cacheVersion({ env: { API_URL: "https://other.example/api" } }), here);
  assert.notEqual(cacheVersion({ cwd: otherCheckout }), here);
});
