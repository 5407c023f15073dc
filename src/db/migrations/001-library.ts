const TABLES = [
  `CREATE TABLE categories (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    parentId TEXT REFERENCES categories (id) DEFERRABLE INITIALLY DEFERRED,
    sortOrder INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT`,
  `CREATE INDEX categoriesByParent ON categories (parentId)`,

  `CREATE TABLE tags (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    promptCount INTEGER NOT NULL DEFAULT 0
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE prompts (
    rowId INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    categoryId TEXT REFERENCES categories (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    isFavorite INTEGER NOT NULL,
    aiImproved INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    lastUsedAt INTEGER,
    revision INTEGER NOT NULL DEFAULT 0,
    currentVersionId TEXT NOT NULL,
    title TEXT NOT NULL,
    foldedTitle TEXT NOT NULL,
    titleSortKey TEXT NOT NULL,
    firstLine TEXT NOT NULL,
    isTemplate INTEGER NOT NULL,
    contentHash TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX promptsByContentHash ON prompts (contentHash)`,
  `CREATE INDEX promptsByDeletedAt ON prompts (deletedAt) WHERE deletedAt IS NOT NULL`,
  `CREATE INDEX promptsByLastUsedAt ON prompts (lastUsedAt)
    WHERE lastUsedAt IS NOT NULL AND deletedAt IS NULL`,

  `CREATE TABLE promptBodies (
    promptRowId INTEGER PRIMARY KEY REFERENCES prompts (rowId) ON DELETE CASCADE,
    foldedBody TEXT,
    body TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE promptVersions (
    id TEXT PRIMARY KEY NOT NULL,
    promptId TEXT NOT NULL REFERENCES prompts (id) ON DELETE CASCADE,
    sequence INTEGER NOT NULL,
    source TEXT NOT NULL,
    isMergeSeen INTEGER NOT NULL DEFAULT 0,
    deviceId TEXT NOT NULL,
    deviceName TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX promptVersionsByPrompt ON promptVersions (promptId, sequence)`,
  `CREATE INDEX unseenMergeVersions ON promptVersions (promptId)
    WHERE source = 'merge' AND isMergeSeen = 0`,

  `CREATE TABLE promptTags (
    promptRowId INTEGER NOT NULL REFERENCES prompts (rowId) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    PRIMARY KEY (promptRowId, tagId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX promptTagsByTag ON promptTags (tagId)`,

  `CREATE TABLE presets (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    text TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE drafts (
    promptId TEXT PRIMARY KEY NOT NULL,
    draftJson TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE improveAttempts (
    id TEXT PRIMARY KEY NOT NULL,
    promptId TEXT NOT NULL REFERENCES prompts (id) ON DELETE CASCADE,
    providerKind TEXT NOT NULL,
    model TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    droppedChangeIds TEXT NOT NULL,
    originalBody TEXT NOT NULL,
    suggestion TEXT NOT NULL,
    reviewedText TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX improveAttemptsByPrompt ON improveAttempts (promptId)`,
];

// One index per view and sort, so that a page costs the same at any library size.
// A prompt occupies only the partial indexes of the views that it belongs to.
const LIST_INDEXES = ['updatedAt', 'createdAt', 'titleSortKey'].flatMap(
  column => [
    `CREATE INDEX list_all_${column} ON prompts (${column})
      WHERE deletedAt IS NULL`,
    `CREATE INDEX list_favorites_${column} ON prompts (${column})
      WHERE deletedAt IS NULL AND isFavorite = 1`,
    `CREATE INDEX list_aiImproved_${column} ON prompts (${column})
      WHERE deletedAt IS NULL AND aiImproved = 1`,
    `CREATE INDEX list_trash_${column} ON prompts (${column})
      WHERE deletedAt IS NOT NULL`,
    `CREATE INDEX list_category_${column} ON prompts (categoryId, deletedAt, ${column})`,
  ],
);

function buildCountAdjustment(row: 'OLD' | 'NEW', delta: number): string {
  return `INSERT INTO promptCounts
    VALUES (
      coalesce(${row}.categoryId, ''), ${row}.isFavorite, ${row}.aiImproved, ${row}.deletedAt IS NOT NULL,
      ${delta}, iif(EXISTS (SELECT 1 FROM promptTags WHERE promptRowId = ${row}.rowId), 0, ${delta})
    )
    ON CONFLICT DO UPDATE SET
      promptCount = promptCount + excluded.promptCount,
      untaggedCount = untaggedCount + excluded.untaggedCount;`;
}

/** The WHEN clause and body of a trigger that fires for a prompt's first or last tag link. */
function buildUntaggedAdjustment(link: 'OLD' | 'NEW', delta: number): string {
  return `WHEN NOT EXISTS (
    SELECT 1 FROM promptTags WHERE promptRowId = ${link}.promptRowId AND tagId != ${link}.tagId
  ) BEGIN
    UPDATE promptCounts SET untaggedCount = untaggedCount + ${delta}
    WHERE (categoryId, isFavorite, aiImproved, isTrashed) = (
      SELECT coalesce(categoryId, ''), isFavorite, aiImproved, deletedAt IS NOT NULL
      FROM prompts WHERE rowId = ${link}.promptRowId
    );
  END`;
}

// Triggers keep the drawer's counts correct for every writer, including sync and import.
const MAINTAINED_COUNTS = [
  `CREATE TABLE promptCounts (
    categoryId TEXT NOT NULL,
    isFavorite INTEGER NOT NULL,
    aiImproved INTEGER NOT NULL,
    isTrashed INTEGER NOT NULL,
    promptCount INTEGER NOT NULL,
    untaggedCount INTEGER NOT NULL,
    PRIMARY KEY (categoryId, isFavorite, aiImproved, isTrashed)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TRIGGER countInsertedPrompt AFTER INSERT ON prompts BEGIN
    ${buildCountAdjustment('NEW', 1)}
  END`,
  `CREATE TRIGGER countUpdatedPrompt
  AFTER UPDATE OF categoryId, isFavorite, aiImproved, deletedAt ON prompts BEGIN
    ${buildCountAdjustment('OLD', -1)}
    ${buildCountAdjustment('NEW', 1)}
  END`,
  `CREATE TRIGGER countTagsOfTrashedPrompt AFTER UPDATE OF deletedAt ON prompts
  WHEN (OLD.deletedAt IS NULL) != (NEW.deletedAt IS NULL) BEGIN
    UPDATE tags SET promptCount = promptCount + iif(NEW.deletedAt IS NULL, 1, -1)
    WHERE id IN (SELECT tagId FROM promptTags WHERE promptRowId = NEW.rowId);
  END`,
  // The links go first because countDeletedTagLink reads the prompt's row.
  `CREATE TRIGGER countDeletedPrompt BEFORE DELETE ON prompts BEGIN
    DELETE FROM promptTags WHERE promptRowId = OLD.rowId;
    ${buildCountAdjustment('OLD', -1)}
  END`,

  `CREATE TRIGGER countInsertedTagLink AFTER INSERT ON promptTags
  WHEN (SELECT deletedAt IS NULL FROM prompts WHERE rowId = NEW.promptRowId) BEGIN
    UPDATE tags SET promptCount = promptCount + 1 WHERE id = NEW.tagId;
  END`,
  `CREATE TRIGGER countDeletedTagLink AFTER DELETE ON promptTags
  WHEN (SELECT deletedAt IS NULL FROM prompts WHERE rowId = OLD.promptRowId) BEGIN
    UPDATE tags SET promptCount = promptCount - 1 WHERE id = OLD.tagId;
  END`,
  `CREATE TRIGGER countFirstTagLink AFTER INSERT ON promptTags ${buildUntaggedAdjustment('NEW', -1)}`,
  `CREATE TRIGGER countLastTagLink AFTER DELETE ON promptTags ${buildUntaggedAdjustment('OLD', 1)}`,
];

// With detail=none a query cannot name a column, so titles have an index of their own.
const SEARCH_INDEXES = [
  ...['titleIndex', 'textIndex'].flatMap(name => [
    `CREATE VIRTUAL TABLE ${name} USING fts5 (
      text, content='', contentless_delete=1, detail=none, tokenize='trigram case_sensitive 1'
    )`,
    `CREATE VIRTUAL TABLE ${name}Terms USING fts5vocab (${name}, 'row')`,
  ]),
  `CREATE TABLE unindexedPrompts (
    promptRowId INTEGER PRIMARY KEY REFERENCES prompts (rowId) ON DELETE CASCADE
  ) STRICT`,
  `CREATE TRIGGER markInsertedPromptUnindexed AFTER INSERT ON prompts BEGIN
    INSERT INTO unindexedPrompts VALUES (NEW.rowId);
  END`,
  `CREATE TRIGGER markEditedPromptUnindexed AFTER UPDATE OF title, contentHash ON prompts
  WHEN OLD.title != NEW.title OR OLD.contentHash != NEW.contentHash BEGIN
    INSERT INTO unindexedPrompts VALUES (NEW.rowId) ON CONFLICT DO NOTHING;
  END`,
];

export const LIBRARY_MIGRATION = [
  ...TABLES,
  ...LIST_INDEXES,
  ...MAINTAINED_COUNTS,
  ...SEARCH_INDEXES,
];
