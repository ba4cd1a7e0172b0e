const pathOf = (table, id) => `/${table}/${encodeURIComponent(id)}`;

export function recordCalls({ ask, query, write }) {
  const updateRecord = (table, id, edit) => write("patch", pathOf(table, id), edit);

  /** An earlier try may have made the record, which then lacks whatever was edited since. */
  async function createRecord(table, values, { requestId, isRepeat, edit: { file, ...edit } }) {
    const record = await write("post", `/${table}`, { ...values, requestId });
    return isRepeat ? updateRecord(table, record.id, edit) : record;
  }

  return {
    recordsQuery: (table, params) => query(`/${table}`, params),
    recordQuery: (table, id) => query(pathOf(table, id)),
    createRecord,
    updateRecord,
    moveRecord: (table, { id, ...move }) => write("post", `${pathOf(table, id)}/move`, move),
    removeRecord: (table, id) => write("delete", pathOf(table, id)),
    uploadPhoto: (file, kind) => ask(kind ? `/photos/${kind}` : "/photos", { file }),
  };
}
