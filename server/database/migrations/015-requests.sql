-- The record that each create made, so that a repeat after a lost reply finds it.
CREATE TABLE requests (id TEXT PRIMARY KEY, recordId TEXT NOT NULL) STRICT, WITHOUT ROWID;
