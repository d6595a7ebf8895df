import type { SqlJsStatic } from 'sql.js';
import type { DatabaseService, SqlDatabase, SqlValue } from '../../src/services/storage';

export interface FakeDatabase extends DatabaseService {
  /** What every `open` resolves to, so the data survives a relaunch. */
  connection: SqlDatabase;
  /** While set, `open` rejects with it. */
  openError: Error | null;
}

/** Real SQLite, in memory. */
export function createFakeDatabase(sqlJs: SqlJsStatic): FakeDatabase {
  const sqlite = new sqlJs.Database();

  async function getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = sqlite.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  const database: FakeDatabase = {
    connection: {
      execAsync: async (sql) => void sqlite.exec(sql),
      runAsync: async (sql, parameters) => void sqlite.run(sql, parameters),
      getAllAsync,
    },
    openError: null,
    async open() {
      if (database.openError) throw database.openError;
      return database.connection;
    },
  };
  return database;
}
