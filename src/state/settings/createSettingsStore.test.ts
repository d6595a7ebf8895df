import initSqlJs from 'sql.js';
import { createFakeDatabase } from '../../../test/fakes/database';
import { createFakeSystem } from '../../../test/fakes/device';
import { migrateDatabase } from '../../database/migrations';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { createSettingsStore } from './createSettingsStore';

async function createDatabase() {
  const { connection } = createFakeDatabase(await initSqlJs());
  await migrateDatabase(connection);
  return { connection, loadStore: () => createSettingsStore(connection, createFakeSystem()) };
}

const flushWrites = () => new Promise((resolve) => setImmediate(resolve));

test('loads the changes of the previous launch', async () => {
  const { loadStore } = await createDatabase();
  const store = await loadStore();

  store.updateSettings({ sensitivity: 5 });
  store.updateBinding('clap', { enabled: true });
  await flushWrites();

  expect((await loadStore()).state.getState()).toEqual(store.state.getState());
});

test('uses the defaults when the stored document is not JSON', async () => {
  const { connection, loadStore } = await createDatabase();
  await connection.runAsync('INSERT INTO documents VALUES (?, ?)', ['settings', '{"sensitiv']);

  const store = await loadStore();

  expect(store.state.getState().settings).toEqual(DEFAULT_SETTINGS);
});

test('reports a failed write', async () => {
  const { connection, loadStore } = await createDatabase();
  const store = await loadStore();
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  store.updateSettings({ gridOn: true });
  await flushWrites();

  expect(store.state.getState().hasWriteFailed).toBe(true);
});

test('writes a change that failed together with the next one', async () => {
  const { connection, loadStore } = await createDatabase();
  const store = await loadStore();
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  store.updateSettings({ gridOn: true });
  store.updateBinding('blink', { enabled: false });
  await flushWrites();

  expect((await loadStore()).state.getState().settings.gridOn).toBe(true);
});

test('resetting the actions leaves a gesture enabled', async () => {
  const store = await (await createDatabase()).loadStore();
  store.updateBinding('clap', { enabled: true, action: 'photo' });

  store.resetActions();

  expect(store.state.getState().bindings).toContainEqual({
    gesture: 'clap',
    enabled: true,
    action: 'stopVideo',
    premium: true,
  });
});
