-- Documents whose files are still to be removed. A server that dies first does it on its next start.
CREATE TABLE discardedDocuments (id TEXT PRIMARY KEY) STRICT;

CREATE TRIGGER documentDiscarded AFTER DELETE ON documents BEGIN
  INSERT OR IGNORE INTO discardedDocuments VALUES (old.id);
END;
