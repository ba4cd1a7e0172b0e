-- At most one row: the latest failure. It counts until there is a newer backup.
CREATE TABLE backupFailure (
  problem TEXT NOT NULL,
  since TEXT NOT NULL,
  at TEXT NOT NULL,
  isMailed INTEGER NOT NULL
) STRICT;
