/** Step N brings the phone's database to version N + 1. A released step never changes. */
export const SCHEMA_STEPS: readonly string[] = [
  `
  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    account TEXT NOT NULL,
    op TEXT NOT NULL,
    path TEXT NOT NULL,
    payload TEXT NOT NULL,
    local TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    state TEXT NOT NULL,
    tries INTEGER NOT NULL,
    lastError TEXT,
    answer TEXT NOT NULL,
    settledAt INTEGER,
    settledOrder INTEGER
  );
  CREATE TABLE photos (
    account TEXT NOT NULL,
    holder TEXT NOT NULL,
    id TEXT NOT NULL,
    uploaded INTEGER NOT NULL DEFAULT 0,
    base64 TEXT NOT NULL,
    UNIQUE (account, holder, id)
  );
  CREATE TABLE reads (
    account TEXT NOT NULL,
    path TEXT NOT NULL,
    fetchedAt INTEGER NOT NULL,
    settledBefore INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (account, path)
  );
  CREATE TABLE settings (
    account TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (account, key)
  );
  `,
];
