ALTER TABLE packages ADD photoUrl TEXT;
ALTER TABLE partners ADD photoUrl TEXT;

CREATE TABLE questions (
  id TEXT PRIMARY KEY,
  question TEXT NOT NULL,
  answer TEXT NOT NULL,
  active INTEGER NOT NULL
) STRICT;
