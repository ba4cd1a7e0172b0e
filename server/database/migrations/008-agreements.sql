-- What was agreed and said now belongs to the deal. The next migration fills this in.

ALTER TABLE deals ADD closedReason TEXT;
ALTER TABLE deals ADD beforeClosing TEXT; -- what undoing a silent close puts back
ALTER TABLE deals ADD requestedEmail TEXT;
ALTER TABLE deals ADD correctedEmails TEXT NOT NULL DEFAULT '[]';
ALTER TABLE deals ADD dietaryNeeds TEXT NOT NULL DEFAULT '[]';
ALTER TABLE deals ADD unreadCount INTEGER NOT NULL DEFAULT 0;

-- What lists show and filter by, worked out from a deal whenever it changes. The server makes
-- any missing rows when it starts, so a migration may simply empty this table.
CREATE TABLE inbox (
  dealId TEXT PRIMARY KEY REFERENCES deals ON DELETE CASCADE,
  inquiryId TEXT NOT NULL,
  latestSequence INTEGER NOT NULL,
  stage TEXT NOT NULL,
  status TEXT NOT NULL,
  searchText TEXT NOT NULL,
  item TEXT NOT NULL
) STRICT;
CREATE INDEX inboxByArrival ON inbox (latestSequence);
CREATE INDEX inboxByStatus ON inbox (status, latestSequence);
DROP INDEX plansByArrival;
DROP INDEX plansByStatus;
ALTER TABLE deals DROP status;
ALTER TABLE deals DROP currentInquiryId;
ALTER TABLE deals DROP latestSequence;
ALTER TABLE deals DROP searchText;

ALTER TABLE inquiries ADD sender TEXT; -- the hash of its key, or null when taken by phone
ALTER TABLE inquiries ADD isStale INTEGER NOT NULL DEFAULT 0;
UPDATE inquiries SET sender = (SELECT keyHash FROM deals WHERE id = dealId) WHERE source = 'guest';

ALTER TABLE proposals ADD quote TEXT;
ALTER TABLE proposals ADD acceptedAt TEXT;
ALTER TABLE proposals ADD endedAt TEXT;

ALTER TABLE windows ADD dealId TEXT REFERENCES deals ON DELETE SET NULL;
ALTER TABLE windows ADD heldUntil TEXT;
ALTER TABLE windows ADD setup TEXT;
CREATE UNIQUE INDEX windowsByDeal ON windows (dealId) WHERE dealId IS NOT NULL;
UPDATE windows SET dealId = bookings.dealId, setup = plan ->> 'setup'
FROM bookings JOIN inquiries ON inquiries.id = inquiryId WHERE windowId = windows.id;

ALTER TABLE bookings RENAME TO oldBookings;
CREATE TABLE bookings (
  dealId TEXT PRIMARY KEY REFERENCES deals ON DELETE CASCADE,
  inquiryId TEXT NOT NULL UNIQUE,
  proposalId TEXT,
  date TEXT NOT NULL,
  bookedAt TEXT NOT NULL,
  quote TEXT NOT NULL
) STRICT;
INSERT INTO bookings SELECT dealId, inquiryId, NULL, date, '', '{}' FROM oldBookings;
DROP TABLE oldBookings;
CREATE INDEX bookingsByDate ON bookings (date);

CREATE TABLE timeline (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  dealId TEXT NOT NULL REFERENCES deals ON DELETE CASCADE,
  at TEXT NOT NULL,
  actor TEXT NOT NULL, -- guest or caterer
  kind TEXT NOT NULL,
  text TEXT NOT NULL,
  isPrivate INTEGER NOT NULL DEFAULT 0,
  inquiryId TEXT,
  proposalId TEXT,
  requestId TEXT -- of the request that caused it, so that a repeat is known
) STRICT;
CREATE INDEX timelineByDeal ON timeline (dealId);

CREATE TRIGGER entriesNeverChange BEFORE UPDATE ON timeline
BEGIN
  SELECT raise(ABORT, 'A timeline entry never changes');
END;

-- Every key to a deal but its first. An ended one stays without its deal, so it can't start another.
CREATE TABLE links (
  keyHash TEXT PRIMARY KEY,
  dealId TEXT REFERENCES deals ON DELETE SET NULL,
  canAct INTEGER NOT NULL,
  isShared INTEGER NOT NULL, -- made by a guest, to pass on
  viaAddress INTEGER NOT NULL -- it, or the key that made it, went to the deal's address
) STRICT, WITHOUT ROWID;
CREATE INDEX linksByDeal ON links (dealId);
