-- One row for a guest's plan, however often it is revised. It is the inbox's row, and its
-- last four columns are kept up to date from the plan's inquiries.
CREATE TABLE plans (
  id TEXT PRIMARY KEY,
  keyHash TEXT UNIQUE, -- null when the caterer took it by phone
  email TEXT NOT NULL,
  emailCorrected INTEGER NOT NULL DEFAULT 0, -- its snapshots may then hold a stranger's address
  firstMonth TEXT NOT NULL, -- the Eastern month of its first inquiry
  notes TEXT NOT NULL DEFAULT '',
  status TEXT NOT NULL DEFAULT 'new',
  currentInquiryId TEXT,
  latestSequence INTEGER,
  searchText TEXT NOT NULL DEFAULT ''
) STRICT;
CREATE INDEX plansByArrival ON plans (latestSequence);
CREATE INDEX plansByStatus ON plans (status, latestSequence);
CREATE INDEX plansByEmail ON plans (email);

CREATE TABLE inquiries (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  submissionId TEXT NOT NULL UNIQUE,
  planId TEXT NOT NULL REFERENCES plans ON DELETE CASCADE,
  revisionOf TEXT,
  source TEXT NOT NULL,
  status TEXT NOT NULL,
  contact TEXT NOT NULL,
  plan TEXT NOT NULL,
  estimate TEXT NOT NULL,
  seenTotalCents INTEGER,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX inquiriesByPlan ON inquiries (planId);

CREATE TRIGGER snapshotsNeverChange BEFORE UPDATE OF contact, plan, estimate ON inquiries
BEGIN
  SELECT raise(ABORT, 'An inquiry''s snapshot never changes');
END;

CREATE TABLE statusChanges (
  inquiryId TEXT NOT NULL REFERENCES inquiries (id) ON DELETE CASCADE,
  status TEXT NOT NULL,
  message TEXT NOT NULL,
  changedAt TEXT NOT NULL
) STRICT;
CREATE INDEX statusChangesByInquiry ON statusChanges (inquiryId);

CREATE TABLE windows (
  id TEXT PRIMARY KEY,
  start TEXT NOT NULL,
  "end" TEXT NOT NULL,
  note TEXT NOT NULL,
  closure INTEGER NOT NULL
) STRICT;
CREATE INDEX windowsByStart ON windows (start);
CREATE INDEX windowsByLength ON windows (unixepoch("end") - unixepoch(start));

-- One row. The secret is kept as it is, because the caterer may ask to see the address again.
CREATE TABLE calendarFeed (secret TEXT NOT NULL) STRICT;
