-- Each recipient's mail is a queue of its own.
CREATE INDEX mailQueuedByRecipient ON mail (recipient) WHERE state = 'queued';
DROP INDEX mailDue;
CREATE INDEX mailDue ON mail (dueAt, attempts) WHERE state = 'queued';
