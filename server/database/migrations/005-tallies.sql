-- Running counts, so that the overview costs the same however many inquiries there are.
CREATE TABLE tallies (
  subject TEXT NOT NULL, -- status, inquiries or bookedCents
  bucket TEXT NOT NULL, -- a status, or a month
  amount INTEGER NOT NULL,
  PRIMARY KEY (subject, bucket)
) STRICT, WITHOUT ROWID;

-- Inserting into this view adds to a tally.
CREATE VIEW tally (subject, bucket, amount) AS SELECT NULL, NULL, NULL;
CREATE TRIGGER addToTally INSTEAD OF INSERT ON tally BEGIN
  INSERT INTO tallies VALUES (new.subject, new.bucket, new.amount)
  ON CONFLICT DO UPDATE SET amount = amount + excluded.amount;
END;

CREATE TRIGGER planAdded AFTER INSERT ON plans BEGIN
  INSERT INTO tally VALUES ('status', new.status, 1), ('inquiries', new.firstMonth, 1);
END;
CREATE TRIGGER planMoved AFTER UPDATE OF status ON plans BEGIN
  INSERT INTO tally VALUES ('status', old.status, -1), ('status', new.status, 1);
END;
CREATE TRIGGER planErased AFTER DELETE ON plans BEGIN
  INSERT INTO tally VALUES ('status', old.status, -1), ('inquiries', old.firstMonth, -1);
END;

CREATE TRIGGER bookingAdded AFTER INSERT ON bookings BEGIN
  INSERT INTO tally VALUES ('bookedCents', substr(new.date, 1, 7), new.valueCents);
END;
CREATE TRIGGER bookingChanged AFTER UPDATE ON bookings BEGIN
  INSERT INTO tally VALUES
    ('bookedCents', substr(old.date, 1, 7), -old.valueCents),
    ('bookedCents', substr(new.date, 1, 7), new.valueCents);
END;
CREATE TRIGGER bookingRemoved AFTER DELETE ON bookings BEGIN
  INSERT INTO tally VALUES ('bookedCents', substr(old.date, 1, 7), -old.valueCents);
END;
