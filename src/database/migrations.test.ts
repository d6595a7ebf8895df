import initSqlJs from 'sql.js';
import { createFakeDatabase } from '../../test/fakes/database';
import { createShot } from '../../test/fakes/shots';
import type { SqlDatabase } from '../services/storage';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { insertShot, listShots } from './shotRepository';

const STORED_SHOT = createShot(0);
const ADD_COLUMN_SCRIPT = 'ALTER TABLE shots ADD COLUMN rating INTEGER';

let database: SqlDatabase;

beforeEach(async () => {
  database = createFakeDatabase(await initSqlJs()).connection;
  await migrateDatabase(database);
  await insertShot(database, STORED_SHOT);
});

test('changes nothing in a current database', async () => {
  await migrateDatabase(database);

  expect(await listShots(database)).toEqual([STORED_SHOT]);
});

test('applies only the new scripts', async () => {
  await migrateDatabase(database, [...MIGRATIONS, ADD_COLUMN_SCRIPT]);

  expect(await listShots(database)).toEqual([{ ...STORED_SHOT, rating: null }]);
});

test('rolls back a script that fails', async () => {
  const migration = migrateDatabase(database, [...MIGRATIONS, 'DELETE FROM shots; INVALID']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await listShots(database)).toEqual([STORED_SHOT]);
});

test('rejects a database from a newer version of the app', async () => {
  await migrateDatabase(database, [...MIGRATIONS, ADD_COLUMN_SCRIPT]);

  await expect(migrateDatabase(database)).rejects.toThrow('user_version must be at most');
});
