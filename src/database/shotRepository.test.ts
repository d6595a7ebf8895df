import { createShot, createShots, insertShots } from '../../test/fakes/shots';
import { createStorageServices } from '../../test/support/storageServices';
import { TRIGGERS } from '../domain/gestures';
import type { SqlDatabase } from '../services/storage';
import { countShots, findShots, listShots, listUnexportedShotIds } from './shotRepository';

let database: SqlDatabase;

async function openDatabase() {
  database = (await createStorageServices()).database.connection;
}

describe('listShots', () => {
  beforeEach(openDatabase);

  test('returns every field, newest first', async () => {
    const shots = [createShot(0), createShot(1, { kind: 'video', assetId: null })];
    await insertShots(database, [...shots].reverse());

    expect(await listShots(database)).toEqual(shots);
  });

  test('filters by trigger', async () => {
    await insertShots(database, createShots(TRIGGERS.length));

    expect(await listShots(database, { trigger: 'nod' })).toMatchObject([{ trigger: 'nod' }]);
  });

  test('neither skips nor repeats shots with equal createdAt across pages', async () => {
    const { createdAt } = createShot(0);
    await insertShots(
      database,
      createShots(4).map((shot) => ({ ...shot, createdAt })),
    );

    const firstPage = await listShots(database, { limit: 2 });
    const secondPage = await listShots(database, { olderThan: firstPage.at(-1) });

    expect([...firstPage, ...secondPage]).toEqual(await listShots(database));
  });
});

describe('with 10,000 shots', () => {
  const cursor = createShot(5000);

  beforeAll(async () => {
    await openDatabase();
    await insertShots(database, createShots(10_000));
  });

  /** Returns the steps of the query's plan. A sort would be a step of its own. */
  async function explainQuery(runQuery: (database: SqlDatabase) => Promise<unknown>) {
    const getAllAsync = jest.fn(database.getAllAsync);
    await runQuery({ ...database, getAllAsync });
    const [[sql, parameters]] = getAllAsync.mock.calls;
    const steps = await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    return steps.map((step) => step.detail);
  }

  test('the first page reads the time index in order', async () => {
    const steps = await explainQuery((connection) => listShots(connection, { limit: 60 }));

    expect(steps).toEqual(['SCAN shots USING INDEX shotsByTime']);
  });

  test('a later page seeks in the time index', async () => {
    const steps = await explainQuery((connection) => listShots(connection, { olderThan: cursor }));

    expect(steps).toEqual([expect.stringContaining('SEARCH shots USING INDEX shotsByTime')]);
  });

  test.each(TRIGGERS)('the %s filter seeks in the trigger index', async (trigger) => {
    const steps = await explainQuery((connection) => listShots(connection, { trigger, limit: 60 }));

    expect(steps).toEqual([expect.stringContaining('SEARCH shots USING INDEX shotsByTrigger')]);
  });

  test('a count reads no table row', async () => {
    const steps = await explainQuery((connection) => countShots(connection, { newerThan: cursor }));

    expect(steps).toEqual([expect.stringContaining('SEARCH shots USING COVERING INDEX')]);
  });

  test('the export queue reads only unexported shots', async () => {
    const steps = await explainQuery(listUnexportedShotIds);

    expect(steps).toEqual([expect.stringContaining('INDEX unexportedShots')]);
  });

  test('a lookup by id uses the primary key', async () => {
    const steps = await explainQuery((connection) => findShots(connection, [cursor.id]));

    expect(steps[0]).toMatch(/^SEARCH shots USING INDEX .* \(id=\?\)$/);
  });
});
