-- Lists and addresses are JSON text, flags are 0 or 1, and instants are UTC ISO strings.

CREATE TABLE menuItems (
  id TEXT PRIMARY KEY,
  category TEXT NOT NULL,
  name TEXT NOT NULL,
  description TEXT NOT NULL,
  dietaryTags TEXT NOT NULL,
  photoUrl TEXT,
  active INTEGER NOT NULL
) STRICT;

CREATE TABLE packages (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  description TEXT NOT NULL,
  pricePerGuestCents INTEGER NOT NULL,
  minGuests INTEGER NOT NULL,
  maxDishes INTEGER NOT NULL,
  includedCategories TEXT NOT NULL,
  active INTEGER NOT NULL
) STRICT;

CREATE TABLE partners (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  name TEXT NOT NULL,
  city TEXT NOT NULL,
  description TEXT NOT NULL,
  capacity INTEGER,
  setupsAllowed TEXT NOT NULL,
  address TEXT,
  indoor INTEGER,
  active INTEGER NOT NULL
) STRICT;

-- Only what the caterer has saved. The rest takes its default.
CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

CREATE TABLE taxRates (
  zip TEXT PRIMARY KEY,
  rate REAL NOT NULL,
  jurisdiction TEXT NOT NULL
) STRICT, WITHOUT ROWID;
