import type { Trigger } from '../domain/gestures';
import type { Shot } from '../domain/shot';
import type { SqlDatabase, SqlValue } from '../services/storage';

/** A position in the order of shots. `id` orders the shots that have the same `createdAt`. */
export type ShotCursor = Pick<Shot, 'createdAt' | 'id'>;

/** Both bounds are exclusive. */
export interface ShotRange {
  /** Null matches every trigger. */
  trigger?: Trigger | null;
  olderThan?: ShotCursor;
  newerThan?: ShotCursor;
}

export interface ShotQuery extends ShotRange {
  limit?: number;
  order?: 'newestFirst' | 'oldestFirst';
}

/** Each call rejects when the database cannot be read. */
export interface ShotReader {
  listShots: (query?: ShotQuery) => Promise<Shot[]>;
  countShots: (range: ShotRange) => Promise<number>;
  findShot: (shotId: string) => Promise<Shot | null>;
}

const SQLITE_NO_LIMIT = -1;

function buildWhereClause({ trigger, olderThan, newerThan }: ShotRange): [string, SqlValue[]] {
  const conditions: string[] = [];
  const parameters: SqlValue[] = [];
  if (trigger) {
    conditions.push('trigger = ?');
    parameters.push(trigger);
  }
  if (olderThan) {
    conditions.push('(createdAt, id) < (?, ?)');
    parameters.push(olderThan.createdAt, olderThan.id);
  }
  if (newerThan) {
    conditions.push('(createdAt, id) > (?, ?)');
    parameters.push(newerThan.createdAt, newerThan.id);
  }
  return [conditions.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '', parameters];
}

export function listShots(
  database: SqlDatabase,
  { limit = SQLITE_NO_LIMIT, order = 'newestFirst', ...range }: ShotQuery = {},
): Promise<Shot[]> {
  const [whereClause, parameters] = buildWhereClause(range);
  const direction = order === 'newestFirst' ? 'DESC' : 'ASC';
  return database.getAllAsync<Shot>(
    `SELECT * FROM shots ${whereClause} ORDER BY createdAt ${direction}, id ${direction} LIMIT ?`,
    [...parameters, limit],
  );
}

export async function countShots(database: SqlDatabase, range: ShotRange): Promise<number> {
  const [whereClause, parameters] = buildWhereClause(range);
  const [row] = await database.getAllAsync<{ shotCount: number }>(
    `SELECT COUNT(*) AS shotCount FROM shots ${whereClause}`,
    parameters,
  );
  return row?.shotCount ?? 0;
}

/** Omits the ids that have no row. */
export function findShots(database: SqlDatabase, shotIds: string[]): Promise<Shot[]> {
  return database.getAllAsync<Shot>(
    'SELECT * FROM shots WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(shotIds)],
  );
}

export async function findShot(database: SqlDatabase, shotId: string): Promise<Shot | null> {
  const [shot] = await findShots(database, [shotId]);
  return shot ?? null;
}

export function createShotReader(database: SqlDatabase): ShotReader {
  return {
    listShots: (query) => listShots(database, query),
    countShots: (range) => countShots(database, range),
    findShot: (shotId) => findShot(database, shotId),
  };
}

/** Oldest first. */
export async function listUnexportedShotIds(
  database: SqlDatabase,
  limit = SQLITE_NO_LIMIT,
): Promise<string[]> {
  const rows = await database.getAllAsync<{ id: string }>(
    'SELECT id FROM shots WHERE assetId IS NULL ORDER BY createdAt, id LIMIT ?',
    [limit],
  );
  return rows.map((row) => row.id);
}

/** The same statement removes the shot's row from `pendingShots`. */
export async function insertShot(
  database: Pick<SqlDatabase, 'runAsync'>,
  shot: Shot,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO shots (
       id, assetId, kind, trigger, countdownSec, durationSec, width, height, createdAt, fileName,
       thumbnailFileName
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      shot.id,
      shot.assetId,
      shot.kind,
      shot.trigger,
      shot.countdownSec,
      shot.durationSec,
      shot.width,
      shot.height,
      shot.createdAt,
      shot.fileName,
      shot.thumbnailFileName,
    ],
  );
}

export async function updateAssetId(
  database: SqlDatabase,
  shotId: string,
  assetId: string,
): Promise<void> {
  await database.runAsync('UPDATE shots SET assetId = ? WHERE id = ?', [assetId, shotId]);
}

/** The same statement adds the shots' files to `pendingDeletions`. */
export async function deleteShotRows(database: SqlDatabase, shotIds: string[]): Promise<void> {
  await database.runAsync('DELETE FROM shots WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(shotIds),
  ]);
}
