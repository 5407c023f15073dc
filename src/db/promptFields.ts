// Sets one organizational field on many prompts, and reverts it.
import { sql, type RawBuilder } from 'kysely';
import type { LibraryDatabase, WriteTransaction } from './LibraryDatabase';
import type { PromptsTable } from './schema';
import { selectJsonValues } from './sqlHelpers';
import {
  enqueuePromptField,
  enqueueRestore,
  enqueueTrash,
} from './sync/enqueue';
import type { UndoableResult } from './undo';

type PromptField = 'categoryId' | 'isFavorite' | 'aiImproved' | 'deletedAt';

interface FieldUpdate<Field extends PromptField> {
  promptIds: readonly string[];
  field: Field;
  value: PromptsTable[Field];
  /** Restricts the update to the prompts that still have this value. */
  expectedValue?: PromptsTable[Field];
}

interface FieldUpdateResult<Field extends PromptField> {
  changedCount: number;
  /** One update for each distinct earlier value. */
  inverseUpdates: Required<FieldUpdate<Field>>[];
}

function buildHasValue(
  field: PromptField,
  value: unknown,
): RawBuilder<unknown> {
  // The unary plus keeps SQLite on the id index. Deletion dates all count as one value,
  // because the server replaces the device's date with its own.
  return field === 'deletedAt' && value !== null
    ? sql`+deletedAt IS NOT NULL`
    : sql`+${sql.ref(field)} IS ${value}`;
}

export async function updatePromptField<Field extends PromptField>(
  tx: WriteTransaction,
  { promptIds, field, value, expectedValue }: FieldUpdate<Field>,
): Promise<FieldUpdateResult<Field>> {
  const column = sql.ref(field);
  const { rows } = await sql<{
    earlierValue: PromptsTable[Field];
    idsJson: string;
  }>`SELECT ${column} AS earlierValue, json_group_array(id) AS idsJson FROM prompts
    WHERE id IN ${selectJsonValues(promptIds)} AND NOT ${buildHasValue(field, value)}
      AND ${expectedValue === undefined ? sql`TRUE` : buildHasValue(field, expectedValue)}
    GROUP BY +${column}`.execute(tx.query);
  const inverseUpdates = rows.map(row => ({
    promptIds: JSON.parse(row.idsJson) as string[],
    field,
    value: row.earlierValue,
    expectedValue: value,
  }));

  const changedIds = inverseUpdates.flatMap(update => update.promptIds);
  if (changedIds.length > 0) {
    await sql`UPDATE prompts SET ${column} = ${value}
      WHERE id IN ${selectJsonValues(changedIds)}`.execute(tx.query);
    if (field !== 'deletedAt') {
      await enqueuePromptField(tx, changedIds, field);
    } else if (value === null) {
      await enqueueRestore(tx, changedIds);
    } else {
      await enqueueTrash(tx, changedIds);
    }
  }
  return { changedCount: changedIds.length, inverseUpdates };
}

export async function updatePromptFieldWithUndo<Field extends PromptField>(
  db: LibraryDatabase,
  update: FieldUpdate<Field>,
): Promise<UndoableResult> {
  const { changedCount, inverseUpdates } = await db.write(['prompts'], tx =>
    updatePromptField(tx, update),
  );
  return {
    changedCount,
    undo: () =>
      db.write(['prompts'], async tx => {
        for (const inverseUpdate of inverseUpdates) {
          await updatePromptField(tx, inverseUpdate);
        }
      }),
  };
}
