import { createShots } from '../../../test/fakes/shots';
import {
  capturePhoto,
  createStorageServices,
  delayNextCall,
  failNextCall,
  flushPromises,
  launchShotStore,
  seedShots,
  type StorageServices,
} from '../../../test/support/storageServices';

const [NEWER_SHOT, OLDER_SHOT] = createShots(2);

let services: StorageServices;

beforeEach(async () => {
  services = await createStorageServices();
  await seedShots(services, [NEWER_SHOT, OLDER_SHOT]);
});

async function deleteNewerShot() {
  const store = await launchShotStore(services);
  const result = await store.deleteShots([NEWER_SHOT.id]);
  return { store, result, remainingShots: await store.listShots() };
}

test('removes the asset, the row and the files of that shot only', async () => {
  const { result, remainingShots } = await deleteNewerShot();

  expect(result).toEqual({ status: 'deleted', isLibraryCopyKept: false });
  expect(remainingShots).toEqual([OLDER_SHOT]);
  expect([...services.mediaLibrary.assets.keys()]).toEqual([OLDER_SHOT.assetId]);
  expect(await services.fileStorage.listFileNames()).toEqual([
    OLDER_SHOT.fileName,
    OLDER_SHOT.thumbnailFileName,
  ]);
});

test('publishes the next shot as latestShot', async () => {
  const { store } = await deleteNewerShot();

  expect(store.state.getState().latestShot).toEqual(OLDER_SHOT);
});

test('shows one system confirmation for several shots', async () => {
  const deleteAssets = jest.spyOn(services.mediaLibrary, 'deleteAssets');
  const store = await launchShotStore(services);

  await store.deleteShots([NEWER_SHOT.id, OLDER_SHOT.id]);

  expect(deleteAssets.mock.calls).toEqual([[[NEWER_SHOT.assetId, OLDER_SHOT.assetId]]]);
});

test('removes nothing when the system confirmation is cancelled', async () => {
  services.mediaLibrary.deleteAnswer = 'cancelled';

  const { result, remainingShots } = await deleteNewerShot();

  expect(result).toEqual({ status: 'cancelled' });
  expect(remainingShots).toHaveLength(2);
});

test('removes nothing when the library fails', async () => {
  failNextCall(services.mediaLibrary, 'deleteAssets');

  const { result, remainingShots } = await deleteNewerShot();

  expect(result).toEqual({ status: 'failed' });
  expect(remainingShots).toHaveLength(2);
});

test('removes only the app’s copy when library access is refused', async () => {
  services.permissions.statuses.libraryManage = 'undetermined';
  services.permissions.promptAnswer = 'denied';

  const { result, remainingShots } = await deleteNewerShot();

  expect(result).toEqual({ status: 'deleted', isLibraryCopyKept: true });
  expect(remainingShots).toEqual([OLDER_SHOT]);
  expect(services.mediaLibrary.assets.size).toBe(2);
});

test.each([
  ['granted', false],
  ['limited', true],
] as const)(
  'under %s access, an invisible asset gives isLibraryCopyKept %s',
  async (access, isLibraryCopyKept) => {
    services.permissions.statuses.libraryManage = access;
    services.mediaLibrary.hiddenAssetIds.add(NEWER_SHOT.assetId);

    const { result } = await deleteNewerShot();

    expect(result).toEqual({ status: 'deleted', isLibraryCopyKept });
  },
);

test('does not ask for library access to delete an unexported shot', async () => {
  Object.assign(services.permissions.statuses, {
    libraryAdd: 'denied',
    libraryManage: 'undetermined',
  });
  const store = await launchShotStore(services);
  const { shot } = await capturePhoto(services, store);

  await store.deleteShots([shot.id]);

  expect(services.permissions.promptedNames).toEqual([]);
});

test('waits for an export in progress, and deletes its asset', async () => {
  const store = await launchShotStore(services);
  const finishExport = delayNextCall(services.mediaLibrary, 'createAsset');
  const { shot } = await capturePhoto(services, store);

  const deletion = store.deleteShots([shot.id]);
  await flushPromises();
  finishExport();
  await deletion;

  expect([...services.mediaLibrary.assets.keys()]).toEqual([
    NEWER_SHOT.assetId,
    OLDER_SHOT.assetId,
  ]);
});
