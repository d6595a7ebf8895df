import { createShots, PHOTO_METADATA, VIDEO_METADATA } from '../../../test/fakes/shots';
import { FAULT_TYPES, injectFault } from '../../../test/support/injectFault';
import {
  BLINK_DETAILS,
  createStorageServices,
  flushPromises,
  launchShotStore,
  seedShots,
  type StorageServices,
} from '../../../test/support/storageServices';
import { listPendingDeletions, listPendingShots } from '../../database/journalRepository';
import type { ShotStore } from './createShotStore';

const [UNRELATED_SHOT, ...SHOTS_TO_DELETE] = createShots(3);

/** What the Gallery must and must not contain after a relaunch. An operation adds to it. */
interface Expectation {
  presentIds: string[];
  absentIds: string[];
}

type Operation = (
  store: ShotStore,
  services: StorageServices,
  expected: Expectation,
) => Promise<void>;

const OPERATIONS: Record<string, Operation> = {
  'saving and exporting a photo': async (store, { fileStorage }, expected) => {
    const result = await store.savePhoto(
      fileStorage.createTemporaryFile(PHOTO_METADATA),
      BLINK_DETAILS,
    );
    if (result.status === 'saved') expected.presentIds.push(result.shot.id);
  },
  'saving and exporting a video': async (store, { fileStorage }, expected) => {
    const pending = await store.beginRecording(BLINK_DETAILS);
    fileStorage.writeFile(pending.fileName, VIDEO_METADATA);
    expected.presentIds.push(pending.id);
    await store.saveRecording(pending);
  },
  'deleting two shots': async (store, _, expected) => {
    const shotIds = SHOTS_TO_DELETE.map((shot) => shot.id);
    const result = await store.deleteShots(shotIds);
    if (result.status === 'deleted') expected.absentIds.push(...shotIds);
  },
};

/** Relaunches, and lists what differs from `expected` and from consistent storage. */
async function inspectStorage(services: StorageServices, expected: Expectation) {
  const { database, fileStorage, mediaLibrary } = services;
  const shots = await (await launchShotStore(services)).listShots();
  const shotIds = shots.map((shot) => shot.id);
  const referencedNames = shots
    .flatMap((shot) => [shot.fileName, shot.thumbnailFileName])
    .filter((name) => name !== null);
  const storedNames = await fileStorage.listFileNames();
  const assetUris = [...mediaLibrary.assets.values()];

  return {
    'lost shot': expected.presentIds.filter((id) => !shotIds.includes(id)),
    'restored shot': expected.absentIds.filter((id) => shotIds.includes(id)),
    'row with a missing file': referencedNames.filter((name) => !storedNames.includes(name)),
    'file without a row': storedNames.filter((name) => !referencedNames.includes(name)),
    'temporary file': fileStorage.listTemporaryUris(),
    'unexported shot': shots.filter((shot) => shot.assetId === null),
    'asset of a deleted shot': assetUris.filter((uri) => !fileStorage.files.has(uri)),
    'journal entry': [
      ...(await listPendingShots(database.connection)),
      ...(await listPendingDeletions(database.connection)),
    ],
    'duplicate asset': assetUris.filter((uri, index) => assetUris.indexOf(uri) !== index),
  };
}

/** Runs a launch and `operation` once for each call that they make, with the fault in that call. */
async function runWithEachFault(operation: Operation, faultType: (typeof FAULT_TYPES)[number]) {
  const runs = [];
  for (let callIndex = 0; ; callIndex += 1) {
    const services = await createStorageServices();
    await seedShots(services, [UNRELATED_SHOT, ...SHOTS_TO_DELETE]);
    const { faultyServices, callNames } = injectFault(services, faultType, callIndex);
    const expected = { presentIds: [UNRELATED_SHOT.id], absentIds: [] };

    // The launch and beginRecording may reject, and after process death nothing settles.
    void Promise.allSettled([
      launchShotStore(faultyServices).then((store) => operation(store, services, expected)),
    ]);
    for (let turnCount = 0; turnCount < 3; turnCount += 1) await flushPromises();

    if (callIndex >= callNames.length) return runs;
    runs.push({
      callIndex,
      callName: callNames[callIndex],
      defects: await inspectStorage(services, expected),
    });
  }
}

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  describe.each(FAULT_TYPES)('with a fault in each call: %s', (faultType) => {
    let runs: Awaited<ReturnType<typeof runWithEachFault>>;

    beforeAll(async () => {
      runs = await runWithEachFault(operation, faultType);
    });

    test('reaches the library call', () => {
      expect(runs.map((run) => run.callName)).toContainEqual(
        expect.stringMatching(/^(createAsset|deleteAssets)$/),
      );
    });

    test.each([
      'lost shot',
      'restored shot',
      'row with a missing file',
      'file without a row',
      'temporary file',
      'unexported shot',
      'asset of a deleted shot',
      'journal entry',
    ] as const)('leaves no %s', (defect) => {
      expect(runs.filter((run) => run.defects[defect].length > 0)).toEqual([]);
    });

    // Add-only access cannot list assets, so one whose id was never written is exported again.
    test('duplicates an asset only when its id was not written before the relaunch', () => {
      const exportIndexes = runs
        .filter((run) => run.callName === 'createAsset')
        .map((run) => run.callIndex);
      // The call after createAsset writes the id.
      const offset = faultType === 'process death after' ? 0 : 1;

      const duplicatingRuns = runs.filter((run) => run.defects['duplicate asset'].length > 0);

      expect(duplicatingRuns.map((run) => run.callIndex - offset)).toEqual(exportIndexes);
    });
  });
});
