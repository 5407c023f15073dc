import type { DB } from '@op-engineering/op-sqlite';
import type { SqlConnection } from './DeviceServices';

export const DATABASE_FILE_NAME = 'cuefolio.db';

export function createOpSqliteConnection(database: DB): SqlConnection {
  return {
    execute: (sql, parameters) => database.execute(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}
