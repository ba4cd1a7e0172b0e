-- The order that the caterer gave a list. It is kept apart from the records, so no edit undoes a move.
CREATE TABLE listOrder (
  list TEXT NOT NULL,
  recordId TEXT NOT NULL,
  position INTEGER NOT NULL,
  PRIMARY KEY (list, recordId)
) STRICT, WITHOUT ROWID;
