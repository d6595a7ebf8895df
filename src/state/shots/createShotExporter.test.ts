import { createShot } from '../../../test/fakes/shots';
import {
  capturePhoto,
  createStorageServices,
  failNextCall,
  launchShotStore,
  returnToForeground,
  seedShots,
  type StorageServices,
} from '../../../test/support/storageServices';
import { EXPORT_RESERVE_BYTES } from './createShotExporter';

let services: StorageServices;

beforeEach(async () => {
  services = await createStorageServices();
});

async function launchAndCapture() {
  const store = await launchShotStore(services);
  await capturePhoto(services, store);
  return store;
}

test('exports a saved shot and stores its asset id', async () => {
  const store = await launchAndCapture();

  const [shot] = await store.listShots();
  expect(services.mediaLibrary.assets.get(shot.assetId)).toBe(
    services.fileStorage.getUri(shot.fileName),
  );
});

describe('library prompt', () => {
  beforeEach(() => {
    services.permissions.statuses.libraryAdd = 'undetermined';
  });

  test('does not appear before the first shot', async () => {
    await launchShotStore(services);

    expect(services.permissions.promptedNames).toEqual([]);
  });

  test('leads to the export when it is accepted', async () => {
    await launchAndCapture();

    expect(services.mediaLibrary.assets.size).toBe(1);
  });

  test('does not block or repeat while it is unanswered', async () => {
    services.permissions.promptAnswer = 'unanswered';
    const store = await launchAndCapture();

    await capturePhoto(services, store);

    expect(await store.listShots()).toHaveLength(2);
    expect(services.permissions.promptedNames).toEqual(['libraryAdd']);
  });

  test('is not an issue while it is unanswered', async () => {
    services.permissions.promptAnswer = 'unanswered';
    const store = await launchAndCapture();

    await store.retryExports();

    expect(store.state.getState().exportIssue).toBeNull();
  });

  test('keeps the shot and reports permissionDenied when it is refused', async () => {
    services.permissions.promptAnswer = 'denied';

    const store = await launchAndCapture();

    expect(await store.listShots()).toMatchObject([{ assetId: null }]);
    expect(store.state.getState().exportIssue).toBe('permissionDenied');
  });
});

test('exports and clears the issue once permission is granted in the system settings', async () => {
  services.permissions.statuses.libraryAdd = 'denied';
  const store = await launchAndCapture();

  services.permissions.statuses.libraryAdd = 'granted';
  await returnToForeground(services);

  expect(services.mediaLibrary.assets.size).toBe(1);
  expect(store.state.getState().exportIssue).toBeNull();
});

test('reports no issue without permission when every shot is exported', async () => {
  services.permissions.statuses.libraryAdd = 'denied';
  await seedShots(services, [createShot(0)]);

  const store = await launchShotStore(services);

  expect(store.state.getState().exportIssue).toBeNull();
});

test('reports a failed export', async () => {
  failNextCall(services.mediaLibrary, 'createAsset');

  const store = await launchAndCapture();

  expect(store.state.getState().exportIssue).toBe('failed');
});

test('retries a failed export on foreground', async () => {
  failNextCall(services.mediaLibrary, 'createAsset');
  await launchAndCapture();

  await returnToForeground(services);

  expect(services.mediaLibrary.assets.size).toBe(1);
});

test('exports a shot once under concurrent retries', async () => {
  failNextCall(services.mediaLibrary, 'createAsset');
  const store = await launchAndCapture();

  await Promise.all([store.retryExports(), store.retryExports(), returnToForeground(services)]);

  expect(services.mediaLibrary.assets.size).toBe(1);
});

test('reuses an asset whose id could not be written', async () => {
  await seedShots(services, [createShot(0, { assetId: null })]);
  failNextCall(services.database.connection, 'runAsync');
  const store = await launchShotStore(services);

  await store.retryExports();

  const [shot] = await store.listShots();
  expect([...services.mediaLibrary.assets.keys()]).toEqual([shot.assetId]);
});

test('exports the other shots when one fails', async () => {
  await seedShots(services, [createShot(0, { assetId: null }), createShot(1, { assetId: null })]);
  failNextCall(services.mediaLibrary, 'createAsset');

  await launchShotStore(services);

  expect(services.mediaLibrary.assets.size).toBe(1);
});

test('postpones an export that would not fit', async () => {
  services.fileStorage.freeSpaceBytes = EXPORT_RESERVE_BYTES;

  const store = await launchAndCapture();

  expect(services.mediaLibrary.assets.size).toBe(0);
  expect(store.state.getState().exportIssue).toBe('storageFull');
});

test('exports when free space is unknown', async () => {
  services.fileStorage.freeSpaceBytes = null;

  await launchAndCapture();

  expect(services.mediaLibrary.assets.size).toBe(1);
});

test('reports no issue for a shot whose file is missing', async () => {
  await seedShots(services, [createShot(0, { assetId: null })]);
  services.fileStorage.files.clear();

  const store = await launchShotStore(services);

  expect(store.state.getState().exportIssue).toBeNull();
});
