CREATE TABLE linkedEvents (
  id TEXT PRIMARY KEY,
  planId TEXT UNIQUE REFERENCES plans ON DELETE CASCADE,
  customerEmail TEXT NOT NULL,
  title TEXT NOT NULL,
  date TEXT NOT NULL,
  startTime TEXT,
  endTime TEXT,
  venue TEXT NOT NULL,
  status TEXT NOT NULL
) STRICT;
CREATE INDEX linkedEventsByEmail ON linkedEvents (customerEmail);

CREATE TABLE documents (
  id TEXT PRIMARY KEY,
  planId TEXT REFERENCES plans ON DELETE CASCADE,
  linkedEventId TEXT REFERENCES linkedEvents ON DELETE SET NULL,
  customerEmail TEXT NOT NULL,
  title TEXT NOT NULL,
  kind TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX documentsByEmail ON documents (customerEmail);
CREATE INDEX documentsByPlan ON documents (planId);
CREATE INDEX documentsByEvent ON documents (linkedEventId);

CREATE TABLE proposals (
  id TEXT PRIMARY KEY,
  planId TEXT NOT NULL REFERENCES plans ON DELETE CASCADE,
  inquiryId TEXT NOT NULL,
  documentId TEXT UNIQUE REFERENCES documents ON DELETE SET NULL,
  version INTEGER NOT NULL,
  draft TEXT NOT NULL,
  totalCents INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  UNIQUE (planId, version)
) STRICT;

CREATE TABLE bookings (
  planId TEXT PRIMARY KEY REFERENCES plans ON DELETE CASCADE,
  inquiryId TEXT NOT NULL UNIQUE,
  windowId TEXT NOT NULL UNIQUE REFERENCES windows,
  date TEXT NOT NULL,
  valueCents INTEGER NOT NULL
) STRICT;
CREATE INDEX bookingsByDate ON bookings (date);

CREATE TABLE mail (
  id TEXT PRIMARY KEY,
  planId TEXT REFERENCES plans ON DELETE CASCADE,
  documentId TEXT REFERENCES documents ON DELETE CASCADE,
  attachmentName TEXT, -- set when the document goes with the mail
  audience TEXT NOT NULL, -- customer or caterer
  recipient TEXT NOT NULL,
  replyTo TEXT NOT NULL,
  subject TEXT NOT NULL,
  body TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'queued', -- queued, sent or refused
  attempts INTEGER NOT NULL DEFAULT 0,
  dueAt INTEGER NOT NULL DEFAULT 0,
  problem TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX mailByPlan ON mail (planId);
CREATE INDEX mailByDocument ON mail (documentId) WHERE documentId IS NOT NULL;
CREATE INDEX mailDue ON mail (dueAt) WHERE state = 'queued';
CREATE INDEX mailInTrouble ON mail (createdAt) WHERE problem IS NOT NULL;
