ALTER TABLE packages ADD maxGuests INTEGER;
ALTER TABLE packages ADD baseCents INTEGER NOT NULL DEFAULT 0;
ALTER TABLE packages ADD includedGuests INTEGER NOT NULL DEFAULT 0;
ALTER TABLE packages ADD includedHours REAL;
ALTER TABLE packages ADD extraHourCents INTEGER NOT NULL DEFAULT 0;
ALTER TABLE packages ADD extraHourCentsPerGuest INTEGER NOT NULL DEFAULT 0;
ALTER TABLE packages ADD staffIncluded INTEGER NOT NULL DEFAULT 0;

CREATE TABLE addOns (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  description TEXT NOT NULL,
  unitCents INTEGER NOT NULL,
  per TEXT NOT NULL, -- guest or each
  dietaryTags TEXT NOT NULL,
  photoUrl TEXT,
  active INTEGER NOT NULL
) STRICT;

-- A condition that is null or an empty list always holds.
CREATE TABLE priceRules (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  kind TEXT NOT NULL, -- minimum, fee or percent
  amountCents INTEGER,
  rate REAL,
  weekdays TEXT NOT NULL,
  "from" TEXT,
  "to" TEXT,
  yearly INTEGER NOT NULL,
  startsFrom TEXT,
  packageIds TEXT NOT NULL,
  setups TEXT NOT NULL,
  active INTEGER NOT NULL
) STRICT;
