import { type } from 'arktype';
import type { SqlDatabase } from '../services/storage';

export type DocumentKey = 'settings' | 'bindings' | 'entitlement';

const parseJson = type('string.json.parse');

/** Resolves to unvalidated JSON, or to undefined when the row is missing or is not JSON. */
export async function readDocument(database: SqlDatabase, key: DocumentKey): Promise<unknown> {
  const [row] = await database.getAllAsync<{ json: string }>(
    'SELECT json FROM documents WHERE key = ?',
    [key],
  );
  const document = parseJson(row?.json);
  return document instanceof type.errors ? undefined : document;
}

export async function writeDocument(
  database: SqlDatabase,
  key: DocumentKey,
  document: object,
): Promise<void> {
  await database.runAsync('INSERT OR REPLACE INTO documents (key, json) VALUES (?, ?)', [
    key,
    JSON.stringify(document),
  ]);
}
