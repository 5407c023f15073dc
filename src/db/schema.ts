// Row types of the tables that the migrations create.
import type { Generated } from 'kysely';
import type {
  Category,
  InstructionPreset,
  PromptVersion,
  ProviderKind,
  Tag,
} from '../core/records';
import type { SyncTables } from './sync/tables';

export type SqlBoolean = 0 | 1;

/** Holds no body, so that lists and bulk actions touch only narrow rows. */
export interface PromptsTable {
  /** Local key, never reused. `id` is the identity across devices. */
  rowId: Generated<number>;
  id: string;
  categoryId: string | null;
  isFavorite: SqlBoolean;
  aiImproved: SqlBoolean;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
  lastUsedAt: number | null;
  revision: Generated<number>;
  /** The version that holds the current title and body. */
  currentVersionId: string;
  title: string;
  // Derived from the title and body by upsertPromptRows.
  foldedTitle: string;
  titleSortKey: string;
  firstLine: string;
  isTemplate: SqlBoolean;
  contentHash: string;
}

interface PromptBodiesTable {
  promptRowId: number;
  /** Null where folding changes only ASCII case, which LIKE already ignores. */
  foldedBody: string | null;
  body: string;
}

interface PromptVersionsTable extends PromptVersion {
  /** History is ordered by `sequence`, then `createdAt`, then `id`. */
  sequence: number;
  /** Whether this device's History has displayed the version as a `merge`. */
  isMergeSeen: Generated<SqlBoolean>;
}

interface TagsTable extends Tag {
  /** Linked prompts outside Trash. Maintained by triggers. */
  promptCount: Generated<number>;
}

/** The number of prompts with each combination of these fields. Maintained by triggers. */
interface PromptCountsTable {
  /** The empty string stands for Uncategorized. */
  categoryId: string;
  isFavorite: SqlBoolean;
  aiImproved: SqlBoolean;
  isTrashed: SqlBoolean;
  promptCount: number;
  /** How many of them have no tags. */
  untaggedCount: number;
}

interface DraftsTable {
  /** Not a foreign key: a new prompt has a draft before it has a row. */
  promptId: string;
  draftJson: string;
}

interface ImproveAttemptsTable {
  id: string;
  promptId: string;
  originalBody: string;
  suggestion: string;
  reviewedText: string;
  /** A JSON array of strings. */
  droppedChangeIds: string;
  providerKind: ProviderKind;
  model: string;
  createdAt: number;
}

export interface LibrarySchema extends SyncTables {
  prompts: PromptsTable;
  promptBodies: PromptBodiesTable;
  promptVersions: PromptVersionsTable;
  promptTags: { promptRowId: number; tagId: string };
  promptCounts: PromptCountsTable;
  /** Prompts whose current text is not in the full-text index yet. */
  unindexedPrompts: { promptRowId: number };
  categories: Category;
  tags: TagsTable;
  presets: InstructionPreset;
  drafts: DraftsTable;
  improveAttempts: ImproveAttemptsTable;
}
