import type { ShotCursor, ShotReader } from '../../../database/shotRepository';
import type { Trigger } from '../../../domain/gestures';
import type { Shot } from '../../../domain/shot';

/** One more than the pager shows, so that the next swipe does not wait for a query. */
const NEIGHBOR_COUNT = 2;

export interface IndexedShot {
  shot: Shot;
  /** Among all shots that match the filter. The newest is 0. */
  index: number;
}

/** A few consecutive shots, newest first. */
export interface ShotWindow {
  entries: IndexedShot[];
  totalCount: number;
}

/** Loads the shots around `cursor`, whose own shot may have been deleted. */
export async function loadShotWindow(
  reader: ShotReader,
  cursor: ShotCursor,
  trigger: Trigger | null,
): Promise<ShotWindow> {
  const [newerShots, cursorShot, olderShots, newerCount, totalCount] = await Promise.all([
    reader.listShots({ trigger, newerThan: cursor, order: 'oldestFirst', limit: NEIGHBOR_COUNT }),
    reader.findShot(cursor.id),
    reader.listShots({ trigger, olderThan: cursor, limit: NEIGHBOR_COUNT }),
    reader.countShots({ trigger, newerThan: cursor }),
    reader.countShots({ trigger }),
  ]);
  const firstIndex = newerCount - newerShots.length;
  const entries = [...newerShots.reverse(), cursorShot, ...olderShots]
    .filter((shot) => shot !== null)
    .map((shot, offset) => ({ shot, index: firstIndex + offset }));
  return { entries, totalCount };
}

/** Returns the shot at `cursor`. Once that is deleted: the next older one, or else the oldest. */
export function findCurrentEntry(
  { entries }: ShotWindow,
  cursor: ShotCursor,
): IndexedShot | undefined {
  const isAtOrAfterCursor = ({ shot }: IndexedShot): boolean =>
    shot.createdAt === cursor.createdAt ? shot.id <= cursor.id : shot.createdAt < cursor.createdAt;
  return entries.find(isAtOrAfterCursor) ?? entries.at(-1);
}
