import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { ShotRange } from '../../../database/shotRepository';
import type { Shot } from '../../../domain/shot';

export const COLUMN_COUNT = 3;

export interface DayRow {
  type: 'day';
  key: string;
  /** Local midnight, in ISO 8601. */
  startsAt: string;
  loadedShots: Shot[];
  /** Including the shots that are not loaded yet. */
  shotCount: number;
}

export interface TileRow {
  type: 'tiles';
  key: string;
  shots: Shot[];
}

export type GridRow = DayRow | TileRow;

/** Returns the local day that contains `date`. */
export function getDayRange(date: string): ShotRange {
  const dayStart = startOfDay(date);
  // The empty id sorts first, so a shot taken at midnight belongs to the day that starts then.
  return {
    newerThan: { createdAt: dayStart.toISOString(), id: '' },
    olderThan: { createdAt: startOfDay(addDays(dayStart, 1)).toISOString(), id: '' },
  };
}

function groupByDay(shots: Shot[]): DayRow[] {
  const days: DayRow[] = [];
  for (const shot of shots) {
    let day = days.at(-1);
    if (!day || shot.createdAt < day.startsAt) {
      const startsAt = startOfDay(shot.createdAt).toISOString();
      day = { type: 'day', key: startsAt, startsAt, loadedShots: [], shotCount: 0 };
      days.push(day);
    }
    day.loadedShots.push(shot);
    day.shotCount += 1;
  }
  return days;
}

function buildTileRows({ key, loadedShots }: DayRow): TileRow[] {
  return Array.from({ length: Math.ceil(loadedShots.length / COLUMN_COUNT) }, (_, rowIndex) => ({
    type: 'tiles',
    key: `${key}/${rowIndex}`,
    shots: loadedShots.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  }));
}

/** `shots` must be sorted newest first. */
export function buildGridRows(shots: Shot[], unloadedDayShotCount: number): GridRow[] {
  const days = groupByDay(shots);
  const lastDay = days.at(-1);
  if (lastDay) lastDay.shotCount += unloadedDayShotCount;
  return days.flatMap((day) => [day, ...buildTileRows(day)]);
}
