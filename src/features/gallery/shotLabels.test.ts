import { createShot } from '../../../test/fakes/shots';
import { describeShot, formatDay, formatTime } from './shotLabels';

const NOW_MS = new Date(2027, 0, 9, 9, 41).getTime();

test.each([
  [new Date(2027, 0, 9, 0, 0), 'Today'],
  [new Date(2027, 0, 8, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 3), 'Sunday, January 3'],
  [new Date(2026, 11, 25), 'December 25, 2026'],
])('formats the day of %p as %s', (date, expectedLabel) => {
  expect(formatDay(date.toISOString(), NOW_MS)).toBe(expectedLabel);
});

test('describes a shot by kind, trigger and time', () => {
  const shot = createShot(0, { trigger: 'openPalm' });

  expect(describeShot(shot, NOW_MS)).toBe(`Photo, open palm, today ${formatTime(shot.createdAt)}`);
});
