ALTER TABLE deals ADD crewNote TEXT NOT NULL DEFAULT '';

-- A booking may still have a dish or add-on that was deleted, and the crew must know what is in it.
CREATE TABLE tagsOfDeleted (id TEXT PRIMARY KEY, dietaryTags TEXT NOT NULL) STRICT, WITHOUT ROWID;

CREATE TRIGGER dishesLeaveTheirTags AFTER DELETE ON menuItems
BEGIN
  INSERT OR REPLACE INTO tagsOfDeleted VALUES (old.id, old.dietaryTags);
END;

CREATE TRIGGER addOnsLeaveTheirTags AFTER DELETE ON addOns
BEGIN
  INSERT OR REPLACE INTO tagsOfDeleted VALUES (old.id, old.dietaryTags);
END;
