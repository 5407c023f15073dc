import type { AuthTables } from '../auth/tables';

export interface ServerSchema extends AuthTables {
  counters: { key: string; count: number; expires_at: Date };
}
