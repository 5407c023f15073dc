export const SYNC_MIGRATION = [
  `CREATE TABLE syncState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    accountId TEXT NOT NULL,
    appliedCursor INTEGER NOT NULL,
    stagedCursor INTEGER NOT NULL,
    stamp TEXT,
    lastSyncAt INTEGER
  ) STRICT`,

  `CREATE TABLE syncQueue (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL DEFAULT (lower(hex(randomblob(16)))),
    tableName TEXT NOT NULL,
    recordId TEXT NOT NULL,
    op TEXT NOT NULL,
    revision INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    payload TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX syncQueueByRecord ON syncQueue (recordId)`,

  `CREATE TABLE syncParkedItems (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    tableName TEXT NOT NULL,
    recordId TEXT NOT NULL,
    op TEXT NOT NULL,
    revision INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    errorMessage TEXT NOT NULL,
    payload TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE syncStagedRecords (
    tableName TEXT NOT NULL,
    recordId TEXT NOT NULL,
    revision INTEGER NOT NULL,
    fields TEXT,
    PRIMARY KEY (tableName, recordId)
  ) STRICT`,
];
