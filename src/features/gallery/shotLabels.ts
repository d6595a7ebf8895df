import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { Shot } from '../../domain/shot';
import { TRIGGER_LABELS } from '../../ui/triggerLabels';

/** Returns "Today", "Yesterday", "Sunday, January 3" or, in another year, "January 3, 2026". */
export function formatDay(createdAt: string, nowMs: number): string {
  const ageDays = differenceInCalendarDays(nowMs, createdAt);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return format(createdAt, isSameYear(createdAt, nowMs) ? 'EEEE, MMMM d' : 'MMMM d, yyyy');
}

/** Uses the phone's locale, for example "9:38 AM" or "09:38". */
export function formatTime(createdAt: string): string {
  return new Date(createdAt).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** Returns the screen reader label, for example "Photo, blink, today 9:38 AM". */
export function describeShot({ kind, trigger, createdAt }: Shot, nowMs: number): string {
  const details = `${TRIGGER_LABELS[trigger]}, ${formatDay(createdAt, nowMs)}`.toLowerCase();
  return `${kind === 'photo' ? 'Photo' : 'Video'}, ${details} ${formatTime(createdAt)}`;
}

/** Returns "1 of 24" for `index` 0. */
export function formatPosition(index: number, totalCount: number): string {
  return `${index + 1} of ${totalCount}`;
}
