import { hash } from "node:crypto";
import { readFileSync } from "node:fs";

export const RELEASES = "test/formats/releases";

/** What a release's `server` answered, or what its `device` stored. */
export const savedBy = (release, name) =>
  JSON.parse(readFileSync(`${RELEASES}/${release}/${name}.json`));

const LISTS = [
  "menu",
  "packages",
  "add-ons",
  "price-rules",
  "partners",
  "questions",
  "checklist-items",
  "windows",
  "events",
  "documents",
  "settings",
  "inquiries",
];

/** All that a caterer can read from a server, by path. A file stands as its hash. */
export async function readEverything(admin) {
  const replies = {};
  const read = async (path) => (replies[path] = await admin.get(path));
  for (const name of LISTS) await read(`/admin/${name}`);
  for (const { id } of replies["/admin/inquiries"].items) {
    for (const version of (await read(`/admin/inquiries/${id}`)).versions) {
      await read(`/admin/inquiries/${version.id}`);
    }
  }
  for (const { fileUrl, photoUrl } of [...replies["/admin/documents"], ...replies["/admin/menu"]]) {
    const path = (fileUrl ?? photoUrl)?.replace("/api", "");
    if (path) replies[path] = hash("sha256", await admin.get(path));
  }
  return replies;
}
