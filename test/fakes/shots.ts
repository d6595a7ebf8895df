import { millisecondsInHour } from 'date-fns/constants';
import { insertShot } from '../../src/database/shotRepository';
import { TRIGGERS } from '../../src/domain/gestures';
import type { MediaMetadata, Shot } from '../../src/domain/shot';
import type { SqlDatabase } from '../../src/services/storage';

export const PHOTO_METADATA: MediaMetadata = { width: 3024, height: 4032, durationSec: null };
export const VIDEO_METADATA: MediaMetadata = { width: 1080, height: 1920, durationSec: 42 };

const NEWEST_SHOT_TIME_MS = new Date(2027, 0, 9, 9, 38).getTime();

/** By default: an exported blink photo, taken `index` hours before 9:38 on January 9, 2027. */
export function createShot(index: number, overrides: Partial<Shot> = {}): Shot {
  const id = `shot-${index}`;
  const isVideo = overrides.kind === 'video';
  return {
    id,
    assetId: `asset-of-${id}`,
    kind: 'photo',
    trigger: 'blink',
    countdownSec: 3,
    ...(isVideo ? VIDEO_METADATA : PHOTO_METADATA),
    createdAt: new Date(NEWEST_SHOT_TIME_MS - index * millisecondsInHour).toISOString(),
    fileName: `${id}.${isVideo ? 'mov' : 'jpg'}`,
    thumbnailFileName: `${id}-thumbnail.jpg`,
    ...overrides,
  };
}

/** Newest first, with the triggers in rotation. */
export function createShots(shotCount: number): Shot[] {
  return Array.from({ length: shotCount }, (_, index) =>
    createShot(index, { trigger: TRIGGERS[index % TRIGGERS.length] }),
  );
}

export async function insertShots(database: SqlDatabase, shots: Shot[]): Promise<void> {
  await database.execAsync('BEGIN');
  for (const shot of shots) await insertShot(database, shot);
  await database.execAsync('COMMIT');
}
