import { randomUUID } from 'node:crypto';
import { omit, pick } from 'es-toolkit';
import fc from 'fast-check';
import { createMemoryFile } from '../../../dev/memoryFiles';
import { openNodeLibrary } from '../../../dev/nodeLibrary';
import {
  normalizeName,
  normalizePromptText,
} from '../../../src/core/normalizeText';
import { TAG_COLORS, VERSION_SOURCES } from '../../../src/core/records';
import { buildTag } from '../../../src/core/tags';
import { insertCategory } from '../../../src/db/categories';
import { insertPrompts } from '../../../src/db/insertPrompts';
import { insertMissingTags } from '../../../src/db/tagLinks';
import { getTrashCutoff } from '../../../src/db/trash';
import { importFile, restoreBackup } from '../../../src/transfer/importFile';
import { describeLibrary, exportText } from '../../support/transfer';

const NOW = Date.UTC(2026, 5, 1);
const SPECIAL_FRAGMENTS = [
  ...'aB,;|/\\"\'=+-@<& \t\né中😀\u2028\ufeff',
  ']}',
  '"prompts":[',
  'Uncategorized',
];

const textArbitrary = fc.string({
  unit: fc.constantFrom(...SPECIAL_FRAGMENTS),
  maxLength: 8,
});
const nameArbitrary = textArbitrary
  .map(normalizeName)
  .filter(name => name.length > 0 && name.length <= 40);
const timeArbitrary = fc.integer({ min: Date.UTC(2000, 0), max: NOW });

const versionArbitrary = fc.record({
  title: textArbitrary,
  body: textArbitrary,
  source: fc.constantFrom(...VERSION_SOURCES),
  deviceId: fc.uuid(),
  deviceName: nameArbitrary,
  createdAt: timeArbitrary,
});

const promptArbitrary = fc
  .record({
    versions: fc.array(versionArbitrary, { minLength: 1, maxLength: 3 }),
    currentIndex: fc.nat(),
    categoryIndex: fc.nat(5),
    tagIndexes: fc.uniqueArray(fc.nat(3)),
    isFavorite: fc.boolean(),
    aiImproved: fc.boolean(),
    createdAt: timeArbitrary,
    updatedAt: timeArbitrary,
    lastUsedAt: fc.option(timeArbitrary),
    deletedAt: fc.oneof(
      fc.constant(null),
      fc.integer({ min: getTrashCutoff(NOW) + 1, max: NOW }),
    ),
  })
  .map(prompt => ({
    ...prompt,
    ...normalizePromptText(
      prompt.versions[prompt.currentIndex % prompt.versions.length],
    ),
  }));

const libraryArbitrary = fc.record({
  // "Twin" produces siblings with one name, which sync can create.
  categories: fc.array(
    fc.record({
      name: fc.oneof(nameArbitrary, fc.constant('Twin')),
      parentIndex: fc.nat(4),
    }),
    { maxLength: 5 },
  ),
  tags: fc.array(
    fc
      .tuple(nameArbitrary, fc.constantFrom(...TAG_COLORS))
      .map(([name, color]) => buildTag(name, color)),
    { maxLength: 4 },
  ),
  prompts: fc.uniqueArray(promptArbitrary, {
    minLength: 1,
    maxLength: 6,
    selector: ({ title, body }) => JSON.stringify([title, body]),
  }),
});

async function insertLibrary(tx, { categories, tags, prompts }) {
  const categoryIds = [];
  for (const [sortOrder, { name, parentIndex }] of categories.entries()) {
    const parentId = categoryIds[parentIndex] ?? null;
    const { id } = await insertCategory(tx, {
      id: randomUUID(),
      name,
      parentId,
      sortOrder,
    });
    categoryIds.push(id);
  }
  await insertMissingTags(tx, tags);
  await insertPrompts(
    tx,
    prompts.map(prompt => ({
      ...prompt,
      id: randomUUID(),
      categoryId: categoryIds[prompt.categoryIndex] ?? null,
      tagIds: prompt.tagIndexes.flatMap(index => tags[index]?.id ?? []),
      versions: prompt.versions.map(version => ({
        ...version,
        id: randomUUID(),
      })),
    })),
  );
}

/** Checks that what `selectContent` returns is equal in any library and in its copy. */
function expectRoundTrip({
  format,
  applyFile = importFile,
  includeVersions = true,
  selectContent = library => library,
}) {
  const property = fc.asyncProperty(libraryArbitrary, async library => {
    const sourceDb = await openNodeLibrary({ getTime: () => NOW });
    const targetDb = await openNodeLibrary({ getTime: () => NOW });
    await sourceDb.write([], tx => insertLibrary(tx, library));

    const text = await exportText(sourceDb, format, { includeVersions });
    await applyFile(targetDb, createMemoryFile(`export.${format}`, text));

    expect(selectContent(await describeLibrary(targetDb))).toEqual(
      selectContent(await describeLibrary(sourceDb)),
    );
    await Promise.all([sourceDb.close(), targetDb.close()]);
  });
  return fc.assert(property, { numRuns: 40 });
}

test('JSON preserves prompts, versions, tags and the category tree', async () => {
  await expectRoundTrip({ format: 'json' });
});

test('restoring JSON into an empty library preserves the same', async () => {
  await expectRoundTrip({ format: 'json', applyFile: restoreBackup });
});

test('JSON without versions preserves everything else', async () => {
  await expectRoundTrip({
    format: 'json',
    includeVersions: false,
    selectContent: library => ({
      ...library,
      prompts: library.prompts.map(prompt => omit(prompt, ['versions'])),
    }),
  });
});

test('CSV preserves its eight columns', async () => {
  const fields = [
    'id',
    'title',
    'body',
    'tags',
    'categoryPath',
    'isFavorite',
    'createdAt',
    'updatedAt',
  ];

  await expectRoundTrip({
    format: 'csv',
    selectContent: library =>
      library.prompts.map(prompt => pick(prompt, fields)),
  });
});
