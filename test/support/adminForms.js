import { STACK } from "../../Pages/Navigation/routes.js";

const choicesIn = (path) => /\((.+)\)/.exec(path)[1].split("|");

export const EDITED_TABLES = choicesIn(STACK.Record);

/** The address of each editor, open on its first record, and of each group of settings. */
export const adminForms = (api) =>
  Promise.all([
    ...EDITED_TABLES.map(async (table) => {
      const [{ id }] = await api.get(`/admin/${table}`);
      return `/admin/${table}/${id}`;
    }),
    ...choicesIn(STACK.Settings).map((group) => `/admin/settings/${group}`),
  ]);
