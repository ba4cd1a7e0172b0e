-- A plan is what a guest edits. What the server keeps about one is a deal.
DROP TRIGGER planAdded;
DROP TRIGGER planMoved;
DROP TRIGGER planErased;
DROP TRIGGER bookingAdded;
DROP TRIGGER bookingChanged;
DROP TRIGGER bookingRemoved;
DROP VIEW tally;
DROP TABLE tallies;

ALTER TABLE plans RENAME TO deals;
ALTER TABLE inquiries RENAME planId TO dealId;
ALTER TABLE linkedEvents RENAME planId TO dealId;
ALTER TABLE documents RENAME planId TO dealId;
ALTER TABLE proposals RENAME planId TO dealId;
ALTER TABLE bookings RENAME planId TO dealId;
ALTER TABLE mail RENAME planId TO dealId;

CREATE INDEX dealsByMonth ON deals (firstMonth);
