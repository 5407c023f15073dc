import { Database, type Statement } from 'node-sqlite3-wasm';
import { openLibraryDatabase } from '../../../src/db/openLibraryDatabase';
import type {
  SqlConnection,
  SqlValue,
} from '../../../src/device/DeviceServices';
import { nodeCrypto } from '../../nodeLibrary';

/** The app's transactions nest inside the savepoints that stand for backups. */
const NESTED_STATEMENTS: Record<string, string> = {
  'BEGIN IMMEDIATE': 'SAVEPOINT app',
  COMMIT: 'RELEASE app',
  ROLLBACK: 'ROLLBACK TO app; RELEASE app',
};

/**
 * An in-memory SQLite database that can return to an earlier state. Runs reuse it with its
 * prepared statements, which makes them several times as fast as migrating a new one.
 */
export class RestorableConnection implements SqlConnection {
  private readonly database = new Database(':memory:');
  private readonly statements = new Map<string, Statement>();
  private isMigrated = false;

  static async open(): Promise<RestorableConnection> {
    const connection = new RestorableConnection();
    // A savepoint copies each page that changes, so small pages are faster.
    connection.database.exec('PRAGMA page_size = 1024');
    const identity = { deviceId: '', deviceName: '' };
    await openLibraryDatabase({ connection, crypto: nodeCrypto, identity });
    connection.database.exec('BEGIN; SAVEPOINT backup');
    connection.isMigrated = true;
    return connection;
  }

  async execute(
    sql: string,
    parameters: readonly SqlValue[],
  ): ReturnType<SqlConnection['execute']> {
    // SQLite refuses to change a setting inside a transaction, and these are already in effect.
    const replacement = /^PRAGMA \w+ =/.test(sql) ? '' : NESTED_STATEMENTS[sql];
    if (this.isMigrated && replacement !== undefined) {
      this.database.exec(replacement);
      return { rows: [], rowsAffected: 0 };
    }
    const rows = this.selectRows(sql, parameters);
    const [changes] = this.selectRows('SELECT changes() AS rowCount');
    return { rows, rowsAffected: Number(changes?.rowCount) };
  }

  selectRows<Row = Record<string, unknown>>(
    sql: string,
    parameters: readonly SqlValue[] = [],
  ): Row[] {
    const statement = this.statements.get(sql) ?? this.database.prepare(sql);
    // A statement that has thrown cannot be run again.
    this.statements.delete(sql);
    const rows = statement.all([...parameters]);
    this.statements.set(sql, statement);
    return rows as Row[];
  }

  createBackup(): void {
    this.database.exec('SAVEPOINT backup');
  }

  /** Returns to the latest backup, or to a fresh install if there is none. */
  restoreBackup(): void {
    this.database.exec('ROLLBACK TO backup');
  }

  restoreFreshInstall(): void {
    this.database.exec('ROLLBACK; BEGIN; SAVEPOINT backup');
  }

  async close(): Promise<void> {
    this.statements.forEach(statement => statement.finalize());
    this.database.close();
  }
}
