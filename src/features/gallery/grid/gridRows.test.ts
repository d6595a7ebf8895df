import { createShot, createShots, insertShots } from '../../../../test/fakes/shots';
import { createStorageServices } from '../../../../test/support/storageServices';
import { listShots } from '../../../database/shotRepository';
import { buildGridRows, getDayRange } from './gridRows';

const MIDNIGHT_MS = new Date(2027, 0, 9).getTime();
const AT_MIDNIGHT = createShot(0, { createdAt: new Date(MIDNIGHT_MS).toISOString() });
const BEFORE_MIDNIGHT = createShot(1, { createdAt: new Date(MIDNIGHT_MS - 1).toISOString() });

test('puts three shots in each row below the day header', () => {
  const shots = createShots(4);

  expect(buildGridRows(shots, 0)).toMatchObject([
    { type: 'day', shotCount: 4 },
    { type: 'tiles', shots: shots.slice(0, 3) },
    { type: 'tiles', shots: shots.slice(3) },
  ]);
});

test('starts a new day at local midnight', () => {
  const rows = buildGridRows([AT_MIDNIGHT, BEFORE_MIDNIGHT], 0);

  expect(rows.map((row) => row.type)).toEqual(['day', 'tiles', 'day', 'tiles']);
});

test.each([AT_MIDNIGHT, BEFORE_MIDNIGHT])(
  'the day range of $createdAt matches only that day',
  async (shot) => {
    const { connection } = (await createStorageServices()).database;
    await insertShots(connection, [AT_MIDNIGHT, BEFORE_MIDNIGHT]);

    expect(await listShots(connection, getDayRange(shot.createdAt))).toEqual([shot]);
  },
);
