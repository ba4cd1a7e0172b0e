CREATE TABLE checklistItems (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  days INTEGER NOT NULL,
  countedFrom TEXT NOT NULL, -- booking or event
  addedOn TEXT NOT NULL -- an Eastern day. Nothing falls due before it
) STRICT;

INSERT INTO checklistItems SELECT *, date('now', '-5 hours') FROM (VALUES
  ('contract', 'Contract back', 7, 'booking'),
  ('deposit', 'Deposit in', 7, 'booking'),
  ('venue-approval', 'Venue approved the setup', 30, 'event'),
  ('final-count', 'Final count', 10, 'event'));

ALTER TABLE deals ADD ticks TEXT NOT NULL DEFAULT '[]';
