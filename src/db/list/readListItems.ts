import { sql } from 'kysely';
import type { Tag } from '../../core/records';
import {
  buildPassage,
  findHighlights,
  PASSAGE_LENGTH,
  PASSAGE_PREFIX_LENGTH,
  type HighlightedText,
  type TextRange,
} from '../../core/searchHighlights';
import { sortTags } from '../../core/tags';
import type { LibraryKysely } from '../LibraryDatabase';
import { HAS_UNSEEN_MERGE } from '../prompts';
import type { SqlBoolean } from '../schema';
import { readJsonArray, type SqlFragment } from '../sqlHelpers';
import type { ListPosition, ListView } from './listView';

export interface PromptListItem {
  id: string;
  title: string;
  titleHighlights: TextRange[];
  /** The body's first line; in search results, the matching passage. */
  preview: HighlightedText;
  categoryId: string | null;
  /** Ordered by name. */
  tags: Tag[];
  isFavorite: boolean;
  aiImproved: boolean;
  isTemplate: boolean;
  hasUnseenMerge: boolean;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
}

type Flag = 'isFavorite' | 'aiImproved' | 'isTemplate' | 'hasUnseenMerge';

interface ItemRow
  extends
    Omit<PromptListItem, Flag | 'titleHighlights' | 'preview'>,
    Record<Flag, SqlBoolean>,
    ListPosition {
  firstLine: string;
  /** `position` is 1-based. */
  excerpt: [position: number, text: string] | null;
}

const MAX_EXCERPT_TERMS = 8;

/** Cuts the text around a match inside SQLite, so that long bodies never reach JavaScript. */
function selectExcerpt(terms: readonly string[]): SqlFragment {
  const positions = terms
    .slice(0, MAX_EXCERPT_TERMS)
    .map(
      term => sql`nullif(instr(lower(coalesce(foldedBody, body)), ${term}), 0)`,
    );
  // Folding can change the length, which shifts the match by up to `margin`.
  // OFFSET keeps SQLite from inlining the subquery and searching once per use of `position`.
  return sql`(
    SELECT json_array(
      max(1, position - margin - ${PASSAGE_PREFIX_LENGTH}),
      substr(body, max(1, position - margin - ${PASSAGE_PREFIX_LENGTH}), ${PASSAGE_LENGTH} + 2 * margin)
    ) FROM (
      SELECT body, coalesce(${sql.join(positions)}, NULL) AS position,
        iif(foldedBody IS NULL, 0, abs(length(foldedBody) - length(body))) AS margin
      FROM promptBodies WHERE promptRowId = prompts.rowId LIMIT 1 OFFSET 0
    ) WHERE position IS NOT NULL
  )`;
}

function buildPreview(row: ItemRow, terms: readonly string[]): HighlightedText {
  const firstLine = { text: row.firstLine, highlights: [] };
  if (row.excerpt === null) {
    return firstLine;
  }
  const [position, excerpt] = row.excerpt;
  return buildPassage(excerpt, terms, position === 1) ?? firstLine;
}

/** Returns the items in the order of `rowIds`, omitting rows deleted in the meantime. */
export async function readListItems(
  kysely: LibraryKysely,
  view: ListView,
  rowIds: readonly number[],
  terms: readonly string[],
): Promise<{ item: PromptListItem; position: ListPosition }[]> {
  const rows = await readJsonArray<ItemRow>(
    kysely,
    sql`SELECT json_group_array(json_object(
      'rowId', prompts.rowId, 'sortValue', ${view.sortColumn}, 'id', prompts.id,
      'title', title, 'firstLine', firstLine, 'categoryId', categoryId,
      'isFavorite', isFavorite, 'aiImproved', aiImproved, 'isTemplate', isTemplate,
      'createdAt', createdAt, 'updatedAt', updatedAt, 'deletedAt', deletedAt,
      'hasUnseenMerge', ${HAS_UNSEEN_MERGE},
      'tags', json((
        SELECT json_group_array(json_object('id', tags.id, 'name', name, 'color', color))
        FROM promptTags CROSS JOIN tags ON tags.id = tagId WHERE promptRowId = prompts.rowId
      )),
      'excerpt', json(${terms.length > 0 ? selectExcerpt(terms) : null})
    )) AS json
    FROM json_each(${JSON.stringify(rowIds)}) AS page
    CROSS JOIN prompts ON prompts.rowId = page.value`,
  );

  return rows.map(row => ({
    position: { rowId: row.rowId, sortValue: row.sortValue },
    item: {
      id: row.id,
      title: row.title,
      titleHighlights: findHighlights(row.title, terms),
      preview: buildPreview(row, terms),
      categoryId: row.categoryId,
      tags: sortTags(row.tags),
      isFavorite: row.isFavorite === 1,
      aiImproved: row.aiImproved === 1,
      isTemplate: row.isTemplate === 1,
      hasUnseenMerge: row.hasUnseenMerge === 1,
      createdAt: row.createdAt,
      updatedAt: row.updatedAt,
      deletedAt: row.deletedAt,
    },
  }));
}
