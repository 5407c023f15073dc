// A query's tag filter and search, as SQL conditions on a row of `prompts`.
import { sql } from 'kysely';
import type { LibraryQuery, TagFilter } from '../../core/libraryQuery';
import { foldText, parseSearchTerms } from '../../core/searchText';
import type { LibraryKysely } from '../LibraryDatabase';
import {
  buildTermQuery,
  selectIndexMatches,
  type SearchIndexName,
} from '../searchIndex';
import { selectJsonValues, type SqlFragment } from '../sqlHelpers';

export interface RowFilter {
  /** The exact test. */
  condition: SqlFragment;
  /** Selects a superset of the matching row ids; null if no index can narrow them down. */
  selectCandidates(): Promise<SqlFragment | null>;
}

interface QueryFilters {
  terms: string[];
  /** Every match; null if the query has neither tag filter nor search. */
  combined: RowFilter | null;
  /** The same matches in display order. A search lists title matches, then the rest. */
  sections: (RowFilter | null)[];
}

interface SearchTerm {
  text: string;
  /** The tags whose name contains `text`. */
  tagIds: string[];
}

export const HAS_NO_TAGS = sql<boolean>`NOT EXISTS (
  SELECT 1 FROM promptTags WHERE promptRowId = prompts.rowId)`;

/** A few terms or tags narrow the candidates enough; each further one is another index read. */
const MAX_CANDIDATE_SOURCES = 4;

/** CASE always stops at the first failure, and does not nest, however many conditions there are. */
function joinConditions(conditions: readonly SqlFragment[]): SqlFragment {
  const branches = conditions.map(
    condition => sql`WHEN NOT ${condition} THEN 0`,
  );
  return sql`CASE ${sql.join(branches, sql` `)} ELSE 1 END`;
}

function buildHasAnyTag(tagIds: readonly string[]): SqlFragment {
  // The unary plus makes SQLite read the prompt's few links instead of seeking each of `tagIds`.
  return sql`EXISTS (SELECT 1 FROM promptTags
    WHERE promptRowId = prompts.rowId AND +tagId IN ${selectJsonValues(tagIds)})`;
}

function selectTaggedRows(tagIds: readonly string[]): SqlFragment {
  return sql`SELECT promptRowId FROM promptTags WHERE tagId IN ${selectJsonValues(tagIds)}`;
}

function buildTagFilter({ mode, tagIds }: TagFilter): RowFilter | null {
  if (mode === 'none') {
    return {
      condition: HAS_NO_TAGS,
      selectCandidates: async () => null,
    };
  }
  if (tagIds.length === 0) {
    return null;
  }
  const groups = mode === 'any' ? [tagIds] : tagIds.map(tagId => [tagId]);
  return {
    condition: joinConditions(groups.map(buildHasAnyTag)),
    selectCandidates: async () =>
      sql.join(
        groups.slice(0, MAX_CANDIDATE_SOURCES).map(selectTaggedRows),
        sql` INTERSECT `,
      ),
  };
}

function buildTitleContains(text: string): SqlFragment {
  return sql`instr(foldedTitle, ${text})`;
}

function buildPromptContains({ text, tagIds }: SearchTerm): SqlFragment {
  const pattern = `%${text.replace(/[\\%_]/g, '\\$&')}%`;
  const alternatives = [
    buildTitleContains(text),
    ...(tagIds.length > 0 ? [buildHasAnyTag(tagIds)] : []),
    sql`(SELECT coalesce(foldedBody, body) LIKE ${pattern} ESCAPE '\\'
      FROM promptBodies WHERE promptRowId = prompts.rowId)`,
  ];
  return sql`(${sql.join(alternatives, sql` OR `)})`;
}

/** One or two ASCII letters start so many trigrams that reading them costs more than it saves. */
function pickSelectiveTerms(terms: SearchTerm[]): SearchTerm[] {
  const selectiveTerms = terms.filter(
    ({ text }) => !/^[a-z ]{1,2}$/.test(text),
  );
  return selectiveTerms.length > 0
    ? selectiveTerms
    : terms.filter(({ text }) => text.length === 2);
}

async function selectSearchCandidates(
  kysely: LibraryKysely,
  indexName: SearchIndexName,
  terms: SearchTerm[],
): Promise<SqlFragment | null> {
  const selects: SqlFragment[] = [];
  const textOnlyQueries: string[] = [];
  const sourceTerms = pickSelectiveTerms(terms).slice(0, MAX_CANDIDATE_SOURCES);
  for (const { text, tagIds } of sourceTerms) {
    const termQuery = await buildTermQuery(kysely, indexName, text);
    if (tagIds.length === 0) {
      textOnlyQueries.push(termQuery);
    } else {
      selects.push(
        sql`SELECT * FROM (${selectIndexMatches(indexName, [termQuery])} UNION ALL ${selectTaggedRows(tagIds)})`,
      );
    }
  }
  if (textOnlyQueries.length > 0) {
    selects.push(selectIndexMatches(indexName, textOnlyQueries));
  }
  return selects.length === 0
    ? null
    : sql`${sql.join(selects, sql` INTERSECT `)} UNION ALL SELECT promptRowId FROM unindexedPrompts`;
}

export async function buildQueryFilters(
  kysely: LibraryKysely,
  query: LibraryQuery,
): Promise<QueryFilters> {
  const tagFilter = buildTagFilter(query.tagFilter);
  const terms = parseSearchTerms(query.search);
  if (terms.length === 0) {
    return { terms, combined: tagFilter, sections: [tagFilter] };
  }

  const tags = await kysely.selectFrom('tags').select(['id', 'name']).execute();
  const foldedTags = tags.map(({ id, name }) => ({ id, name: foldText(name) }));
  const titleTerms = terms.map(text => ({ text, tagIds: [] }));
  const promptTerms = terms.map(text => ({
    text,
    tagIds: foldedTags
      .filter(tag => tag.name.includes(text))
      .map(tag => tag.id),
  }));

  function buildSearchFilter(
    indexName: SearchIndexName,
    searchTerms: SearchTerm[],
    condition: SqlFragment,
  ): RowFilter {
    return {
      condition: tagFilter
        ? joinConditions([tagFilter.condition, condition])
        : condition,
      selectCandidates: async () =>
        (await selectSearchCandidates(kysely, indexName, searchTerms)) ??
        tagFilter?.selectCandidates() ??
        null,
    };
  }

  const isTitleMatch = joinConditions(terms.map(buildTitleContains));
  const isMatch = joinConditions(promptTerms.map(buildPromptContains));
  return {
    terms,
    combined: buildSearchFilter('textIndex', promptTerms, isMatch),
    sections: [
      buildSearchFilter('titleIndex', titleTerms, isTitleMatch),
      buildSearchFilter(
        'textIndex',
        promptTerms,
        joinConditions([sql`NOT ${isTitleMatch}`, isMatch]),
      ),
    ],
  };
}
