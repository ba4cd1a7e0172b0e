const SESSIONS_PER_USER = 20;

export function accountsRepository(db) {
  const selectCaterers = db
    .prepare("SELECT email FROM users WHERE role = 'caterer' ORDER BY rowid")
    .pluck();
  const selectUser = db.prepare("SELECT * FROM users WHERE email = ?");
  const upsertUser = db.prepare(
    "INSERT INTO users VALUES (?, ?) ON CONFLICT DO UPDATE SET role = excluded.role",
  );
  const insertCustomer = db.prepare("INSERT OR IGNORE INTO users VALUES (?, 'customer')");
  const deleteUser = db.prepare("DELETE FROM users WHERE email = ?");

  const selectSession = db.prepare(`
    SELECT * FROM sessions JOIN users USING (email) WHERE tokenHash = ? AND expiresAt > ?`);
  const insertSession = db.prepare(
    "INSERT INTO sessions VALUES (@tokenHash, @email, @startedAt, @expiresAt)",
  );
  const selectSessions = db.prepare("SELECT * FROM sessions WHERE email = ? AND expiresAt > ?");
  const updateExpiry = db.prepare("UPDATE sessions SET expiresAt = ? WHERE tokenHash = ?");
  const deleteEverySession = db.prepare("DELETE FROM sessions");
  const deleteSession = db.prepare("DELETE FROM sessions WHERE tokenHash = ?");
  const keepNewestSessions = db.prepare(`
    DELETE FROM sessions WHERE rowid IN
      (SELECT rowid FROM sessions WHERE email = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?)`);

  const selectCode = db.prepare("SELECT * FROM signInCodes WHERE email = ? AND expiresAt > ?");
  const upsertCode = db.prepare(
    "INSERT OR REPLACE INTO signInCodes VALUES (@email, @salt, @codeHash, @expiresAt)",
  );
  const deleteThatCode = db.prepare(
    "DELETE FROM signInCodes WHERE email = @email AND salt = @salt",
  );
  const deleteAnyCode = db.prepare("DELETE FROM signInCodes WHERE email = ?");

  const insertLink = db.prepare("INSERT INTO signInLinks VALUES (@secretHash, @email, @expiresAt)");
  const selectAnyLink = db.prepare("SELECT 1 FROM signInLinks WHERE email = ? AND expiresAt > ?");
  const deleteLink = db
    .prepare("DELETE FROM signInLinks WHERE secretHash = ? AND expiresAt > ? RETURNING email")
    .pluck();
  const deleteLinks = db.prepare("DELETE FROM signInLinks WHERE email = ?");

  const insertTry = db.prepare(
    "INSERT OR IGNORE INTO signInTries VALUES (@email, @guessHash, @expiresAt)",
  );
  const selectTryExpiries = db
    .prepare("SELECT expiresAt FROM signInTries WHERE email = ? AND expiresAt > ? ORDER BY 1")
    .pluck();
  const deleteTries = db.prepare("DELETE FROM signInTries WHERE email = ?");

  const deleteExpired = ["sessions", "signInCodes", "signInLinks", "signInTries"].map((table) =>
    db.prepare(`DELETE FROM ${table} WHERE expiresAt <= ?`),
  );

  return {
    catererEmails: () => selectCaterers.all(),
    find: (email) => selectUser.get(email),
    setRole: (email, role) => upsertUser.run(email, role),
    remove: (email) =>
      [deleteUser, deleteAnyCode, deleteLinks, deleteTries].forEach((statement) =>
        statement.run(email),
      ),

    liveSession: (tokenHash) => selectSession.get(tokenHash, Date.now()),
    startSession(session) {
      insertCustomer.run(session.email);
      insertSession.run(session);
      keepNewestSessions.run(session.email, SESSIONS_PER_USER);
      deleteTries.run(session.email);
    },
    sessionsOf: (email) => selectSessions.all(email, Date.now()),
    extendSession: (tokenHash, expiresAt) => updateExpiry.run(expiresAt, tokenHash),
    endEverySession: () => deleteEverySession.run(),
    endSession: (tokenHash) => deleteSession.run(tokenHash),
    endSessionsOf: (email) => keepNewestSessions.run(email, 0),

    liveCode: (email) => selectCode.get(email, Date.now()),
    saveCode: (code) => upsertCode.run(code),
    /** True for the one caller that removed it. */
    spendCode: (code) => deleteThatCode.run(code).changes === 1,
    countTry: (guess) => insertTry.run(guess),
    tryExpiries: (email) => selectTryExpiries.all(email, Date.now()),

    saveLink: (link) => insertLink.run(link),
    hasLiveLink: (email) => Boolean(selectAnyLink.get(email, Date.now())),
    /** Gives its address to the one caller that removed it. */
    spendLink: (secretHash) => deleteLink.get(secretHash, Date.now()),

    removeExpired: () => deleteExpired.forEach((statement) => statement.run(Date.now())),
  };
}
