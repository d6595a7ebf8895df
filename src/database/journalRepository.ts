// The journal lists the file operations in progress, so a launch can complete those that process
// death interrupted without scanning app storage.

import type { PendingShot } from '../domain/shot';
import type { SqlDatabase } from '../services/storage';

export async function insertPendingShot(
  database: SqlDatabase,
  { id, kind, trigger, countdownSec, createdAt, fileName }: PendingShot,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO pendingShots (id, kind, trigger, countdownSec, createdAt, fileName)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, kind, trigger, countdownSec, createdAt, fileName],
  );
}

export function listPendingShots(database: SqlDatabase): Promise<PendingShot[]> {
  return database.getAllAsync<PendingShot>('SELECT * FROM pendingShots ORDER BY createdAt', []);
}

export async function deletePendingShot(database: SqlDatabase, shotId: string): Promise<void> {
  await database.runAsync('DELETE FROM pendingShots WHERE id = ?', [shotId]);
}

/** Resolves to file names. */
export async function listPendingDeletions(database: SqlDatabase): Promise<string[]> {
  const rows = await database.getAllAsync<{ fileName: string }>(
    'SELECT fileName FROM pendingDeletions',
    [],
  );
  return rows.map((row) => row.fileName);
}

export async function completePendingDeletion(
  database: SqlDatabase,
  fileName: string,
): Promise<void> {
  await database.runAsync('DELETE FROM pendingDeletions WHERE fileName = ?', [fileName]);
}
