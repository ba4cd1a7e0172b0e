const pathOf = (table, id) => `/${table}/${encodeURIComponent(id)}`;

export const recordCalls = ({ ask, query, write }) => ({
  recordsQuery: (table, params) => query(`/${table}`, params),
  recordQuery: (table, id) => query(pathOf(table, id)),
  createRecord: (table, record) => write("post", `/${table}`, record),
  updateRecord: (table, id, changes) => write("patch", pathOf(table, id), changes),
  removeRecord: (table, id) => write("delete", pathOf(table, id)),
  uploadPhoto: (file) => ask("/photos", { file }),
});
