-- All of this is worked out from the deals. The server makes any missing rows when it starts.
DROP TABLE inbox;
CREATE TABLE inbox (
  latestSequence INTEGER PRIMARY KEY,
  dealId TEXT NOT NULL UNIQUE REFERENCES deals ON DELETE CASCADE,
  inquiryId TEXT NOT NULL,
  stage TEXT NOT NULL, -- junk is a stage of its own here
  step TEXT NOT NULL, -- the same, unless a booking's change waits
  status TEXT NOT NULL,
  firstMonth TEXT NOT NULL,
  date TEXT NOT NULL,
  totalCents INTEGER NOT NULL,
  sortName TEXT NOT NULL,
  email TEXT NOT NULL,
  phone TEXT,
  searchText TEXT NOT NULL,
  item TEXT NOT NULL
) STRICT;

-- One for each sort. Each holds all that a filter reads, so only a page's own rows are fetched.
CREATE INDEX inboxByArrival ON inbox (latestSequence, stage, step, status, searchText);
CREATE INDEX inboxByDate ON inbox (date, latestSequence, stage, step, status, searchText);
CREATE INDEX inboxByPrice ON inbox (totalCents, latestSequence, stage, step, status, searchText);
CREATE INDEX inboxByName ON inbox (sortName, latestSequence, stage, step, status, searchText);

CREATE INDEX inboxBooked ON inbox (date, totalCents) WHERE stage = 'booked';
CREATE INDEX inboxByEmail ON inbox (email);
CREATE INDEX inboxByPhone ON inbox (phone, email);

CREATE TABLE tasks (
  kind TEXT NOT NULL,
  lastOn TEXT NOT NULL,
  latestSequence INTEGER NOT NULL REFERENCES inbox ON DELETE CASCADE,
  dueOn TEXT NOT NULL,
  date TEXT NOT NULL, -- of the event
  PRIMARY KEY (kind, lastOn, latestSequence)
) STRICT, WITHOUT ROWID;
CREATE INDEX tasksByLine ON tasks (latestSequence);

-- Running counts, which cost the same to read however many deals there are.
DROP INDEX dealsByMonth;
CREATE TABLE inboxCounts (
  stage TEXT NOT NULL,
  step TEXT NOT NULL,
  status TEXT NOT NULL,
  firstMonth TEXT NOT NULL,
  count INTEGER NOT NULL,
  PRIMARY KEY (stage, step, status, firstMonth)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER lineAdded AFTER INSERT ON inbox BEGIN
  INSERT INTO inboxCounts VALUES (new.stage, new.step, new.status, new.firstMonth, 1)
  ON CONFLICT DO UPDATE SET count = count + 1;
END;
CREATE TRIGGER lineRemoved AFTER DELETE ON inbox BEGIN
  UPDATE inboxCounts SET count = count - 1
  WHERE (stage, step, status, firstMonth) = (old.stage, old.step, old.status, old.firstMonth);
END;
