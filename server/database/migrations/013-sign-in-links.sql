CREATE TABLE signInLinks (
  secretHash TEXT PRIMARY KEY,
  email TEXT NOT NULL,
  expiresAt INTEGER NOT NULL
) STRICT;
CREATE INDEX signInLinksByEmail ON signInLinks (email);

-- One row for each wrong guess, hashed as the code that it was tried against.
DROP TABLE signInTries;
CREATE TABLE signInTries (
  email TEXT NOT NULL,
  guessHash BLOB NOT NULL,
  expiresAt INTEGER NOT NULL,
  PRIMARY KEY (email, guessHash)
) STRICT;
