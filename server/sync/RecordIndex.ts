import { getGroupKeys, getRecordKey, type StoredRecord } from './storedRecords';

/** Records in memory, indexed by key and by group. */
export class RecordIndex {
  private readonly recordsByKey = new Map<string, StoredRecord>();
  private readonly groups = new Map<string, Set<StoredRecord>>();

  constructor(records: Iterable<StoredRecord> = []) {
    for (const record of records) {
      this.setRecord(record);
    }
  }

  findRecord(recordKey: string): StoredRecord | undefined {
    return this.recordsByKey.get(recordKey);
  }

  listGroup(groupKey: string): StoredRecord[] {
    return [...(this.groups.get(groupKey) ?? [])];
  }

  listRecords(): StoredRecord[] {
    return [...this.recordsByKey.values()];
  }

  setRecord(record: StoredRecord): void {
    const recordKey = getRecordKey(record.table, record.id);
    const previous = this.recordsByKey.get(recordKey);
    if (previous) {
      for (const groupKey of getGroupKeys(previous)) {
        this.groups.get(groupKey)?.delete(previous);
      }
    }
    this.recordsByKey.set(recordKey, record);
    for (const groupKey of getGroupKeys(record)) {
      const group = this.groups.get(groupKey) ?? new Set();
      this.groups.set(groupKey, group.add(record));
    }
  }
}
