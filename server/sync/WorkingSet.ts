import type { SyncTable } from '../../src/core/sync/fields';
import { RecordIndex } from './RecordIndex';
import {
  getRecordKey,
  isLiveRecord,
  type LiveRecord,
  type StoredRecord,
} from './storedRecords';

type RecordChange<Table extends SyncTable> = Partial<
  Pick<StoredRecord<Table>, 'fields' | 'metadata' | 'body'>
>;

/**
 * The records of one transaction. They are loaded in one query and written in another,
 * so a push costs the same number of round trips however many items it has.
 */
export class WorkingSet {
  private readonly index: RecordIndex;
  private readonly changedRecords = new Map<string, StoredRecord>();

  constructor(
    records: StoredRecord[],
    public revision: number,
  ) {
    this.index = new RecordIndex(records);
  }

  find<Table extends SyncTable>(
    table: Table,
    id: string,
  ): StoredRecord<Table> | undefined {
    const record = this.index.findRecord(getRecordKey(table, id));
    return record as StoredRecord<Table> | undefined;
  }

  findLive<Table extends SyncTable>(
    table: Table,
    id: string | null,
  ): LiveRecord<Table> | undefined {
    const record = id === null ? undefined : this.find(table, id);
    return isLiveRecord(record, table) ? record : undefined;
  }

  listGroup(groupKey: string): StoredRecord[] {
    return this.index.listGroup(groupKey);
  }

  listLive<Table extends SyncTable>(
    table: Table,
    groupKey: string = table,
  ): LiveRecord<Table>[] {
    return this.listGroup(groupKey).filter(record =>
      isLiveRecord(record, table),
    );
  }

  /** Gives the record the next revision. `metadata` is merged; `fields: null` makes a tombstone. */
  write<Table extends SyncTable>(
    table: Table,
    id: string,
    change: RecordChange<Table>,
  ): void {
    const previous = this.find(table, id);
    this.revision += 1;
    const record: StoredRecord = {
      table,
      id,
      fields: null,
      ...previous,
      ...change,
      metadata: { ...previous?.metadata, ...change.metadata },
      revision: this.revision,
    };
    if (record.fields === null) {
      delete record.body;
      delete record.metadata.bodyHash;
    }
    this.index.setRecord(record);
    this.changedRecords.set(getRecordKey(table, id), record);
  }

  update<Table extends SyncTable>(
    table: Table,
    id: string,
    fields: Partial<LiveRecord<Table>['fields']>,
  ): void {
    const record = this.findLive(table, id);
    if (record) {
      this.write(table, id, { fields: { ...record.fields, ...fields } });
    }
  }

  delete(table: SyncTable, id: string): void {
    this.write(table, id, { fields: null });
  }

  /** Makes every device pull the record again, if the server has it. */
  touch(table: SyncTable, id: string): void {
    if (
      this.find(table, id) &&
      !this.changedRecords.has(getRecordKey(table, id))
    ) {
      this.write(table, id, {});
    }
  }

  /** Makes the device that sent `copyId` replace that record with `originalId`. */
  discardCopy(table: SyncTable, copyId: string, originalId: string): void {
    this.delete(table, copyId);
    this.touch(table, originalId);
  }

  touchGroup(groupKey: string): void {
    this.listGroup(groupKey).forEach(({ table, id }) => this.touch(table, id));
  }

  deleteGroup(groupKey: string): void {
    this.listGroup(groupKey).forEach(({ table, id }) => this.delete(table, id));
  }

  listChangedRecords(): StoredRecord[] {
    return [...this.changedRecords.values()];
  }
}
