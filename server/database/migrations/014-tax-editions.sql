-- A large tax table is written a little at a time, as a new edition beside the one in use. One
-- small write then puts it in use, so no request waits long or sees half a table.
CREATE TABLE taxEditions (latest INTEGER NOT NULL, inUse INTEGER NOT NULL) STRICT; -- one row
INSERT INTO taxEditions VALUES (1, 1);

ALTER TABLE taxRates RENAME TO earlierTaxRates;
CREATE TABLE taxRates (
  edition INTEGER NOT NULL,
  zip TEXT NOT NULL,
  rate REAL NOT NULL,
  jurisdiction TEXT NOT NULL,
  PRIMARY KEY (edition, zip)
) STRICT, WITHOUT ROWID;
INSERT INTO taxRates SELECT 1, zip, rate, jurisdiction FROM earlierTaxRates;
DROP TABLE earlierTaxRates;
