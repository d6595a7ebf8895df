import { createShots } from '../../../../test/fakes/shots';
import {
  createStorageServices,
  delayNextCall,
  failNextCall,
  flushPromises,
  launchShotStore,
  seedShots,
} from '../../../../test/support/storageServices';
import { createGalleryFeed, PAGE_SIZE } from './createGalleryFeed';
import { buildGridRows } from './gridRows';

const SHOTS = createShots(2.5 * PAGE_SIZE);

async function loadFeed() {
  const services = await createStorageServices();
  await seedShots(services, SHOTS);
  const store = await launchShotStore(services);
  const feed = createGalleryFeed(store, services.system.logError);
  await feed.reloadShots(null);
  return { feed, store };
}

test('loads one page at first', async () => {
  const { feed } = await loadFeed();

  expect(feed.state.getState().shots).toEqual(SHOTS.slice(0, PAGE_SIZE));
});

test('loads each shot once under concurrent page requests', async () => {
  const { feed } = await loadFeed();

  await Promise.all([feed.loadNextPage(), feed.loadNextPage(), feed.loadNextPage()]);

  expect(feed.state.getState()).toMatchObject({ shots: SHOTS, hasNextPage: false });
});

test('counts the whole of a day that continues on the next page', async () => {
  const { shots, unloadedDayShotCount } = (await loadFeed()).feed.state.getState();

  const lastDay = buildGridRows(shots, unloadedDayShotCount).findLast((row) => row.type === 'day');

  expect(lastDay.loadedShots).toHaveLength(2);
  expect(lastDay.shotCount).toBe(24);
});

test('keeps the loaded length after a deletion', async () => {
  const { feed, store } = await loadFeed();
  await feed.loadNextPage();
  await store.deleteShots([SHOTS[0].id]);

  await feed.reloadShots(null);

  expect(feed.state.getState().shots).toEqual(SHOTS.slice(1, 2 * PAGE_SIZE + 1));
});

test('shows the last filter when an earlier query is slower', async () => {
  const { feed, store } = await loadFeed();
  const finishQuery = delayNextCall(store, 'listShots');

  const reloads = Promise.all([feed.reloadShots('nod'), feed.reloadShots('clap')]);
  await flushPromises();
  finishQuery();
  await reloads;

  expect(feed.state.getState().trigger).toBe('clap');
});

test('reports a failed query', async () => {
  const { feed, store } = await loadFeed();
  failNextCall(store, 'listShots');

  await feed.loadNextPage();

  expect(feed.state.getState().status).toBe('failed');
});
