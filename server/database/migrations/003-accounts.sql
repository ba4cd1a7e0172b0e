CREATE TABLE users (email TEXT PRIMARY KEY, role TEXT NOT NULL) STRICT;
CREATE INDEX usersByRole ON users (role);

-- The times here are milliseconds since 1970.
CREATE TABLE sessions (
  tokenHash TEXT PRIMARY KEY,
  email TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  startedAt INTEGER NOT NULL,
  expiresAt INTEGER NOT NULL
) STRICT;
CREATE INDEX sessionsByEmail ON sessions (email);

CREATE TABLE signInCodes (
  email TEXT PRIMARY KEY,
  salt BLOB NOT NULL,
  codeHash BLOB NOT NULL,
  expiresAt INTEGER NOT NULL
) STRICT;

CREATE TABLE signInTries (
  email TEXT PRIMARY KEY,
  tries INTEGER NOT NULL,
  expiresAt INTEGER NOT NULL
) STRICT;
