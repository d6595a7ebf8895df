import type { SqlDatabase } from '../services/storage';

/** The script at index N upgrades schema version N to N + 1. Never edit a released script. */
export const MIGRATIONS = [
  `
  CREATE TABLE documents (
    key TEXT PRIMARY KEY NOT NULL,
    json TEXT NOT NULL
  );

  CREATE TABLE shots (
    id TEXT PRIMARY KEY NOT NULL,
    assetId TEXT,
    kind TEXT NOT NULL,
    trigger TEXT NOT NULL,
    countdownSec INTEGER NOT NULL,
    durationSec REAL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    fileName TEXT NOT NULL,
    thumbnailFileName TEXT
  );
  CREATE INDEX shotsByTime ON shots (createdAt, id);
  CREATE INDEX shotsByTrigger ON shots (trigger, createdAt, id);
  CREATE INDEX unexportedShots ON shots (createdAt, id) WHERE assetId IS NULL;

  -- Captures whose file may be in app storage without a row in shots.
  CREATE TABLE pendingShots (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    trigger TEXT NOT NULL,
    countdownSec INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    fileName TEXT NOT NULL
  );
  CREATE TRIGGER completePendingShot AFTER INSERT ON shots BEGIN
    DELETE FROM pendingShots WHERE id = NEW.id;
  END;

  -- Files of deleted shots that may still be in app storage.
  CREATE TABLE pendingDeletions (
    fileName TEXT PRIMARY KEY NOT NULL
  );
  CREATE TRIGGER queueFileDeletions AFTER DELETE ON shots BEGIN
    INSERT INTO pendingDeletions VALUES (OLD.fileName);
    INSERT INTO pendingDeletions
      SELECT OLD.thumbnailFileName WHERE OLD.thumbnailFileName IS NOT NULL;
  END;
  `,
];

/** Applies each pending script in its own transaction. A failure leaves the data unchanged. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, found ${storedVersion}`);
  }

  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.execAsync('BEGIN');
    try {
      // A PRAGMA cannot take a bound parameter.
      await database.execAsync(`${script}; PRAGMA user_version = ${index + 1}; COMMIT`);
    } catch (error) {
      await database.execAsync('ROLLBACK');
      throw error;
    }
  }
}
