import {
  createShots,
  insertShots,
  PHOTO_METADATA,
  VIDEO_METADATA,
} from '../../../test/fakes/shots';
import {
  BLINK_DETAILS,
  capturePhoto,
  createStorageServices,
  delayNextCall,
  failNextCall,
  launchShotStore,
  returnToForeground,
  type StorageServices,
} from '../../../test/support/storageServices';
import type { ShotStore } from './createShotStore';

let services: StorageServices;
let store: ShotStore;

beforeEach(async () => {
  services = await createStorageServices();
  store = await launchShotStore(services);
});

async function recordVideo(metadata: typeof VIDEO_METADATA | null = VIDEO_METADATA) {
  const pending = await store.beginRecording({ trigger: 'thumbsUp', countdownSec: 5 });
  services.fileStorage.writeFile(pending.fileName, metadata);
  return pending;
}

describe('savePhoto', () => {
  test('stores the trigger, countdown and size', async () => {
    await capturePhoto(services, store);

    expect(await store.listShots()).toMatchObject([
      { kind: 'photo', ...BLINK_DETAILS, ...PHOTO_METADATA },
    ]);
  });

  test('stores file names relative to app storage', async () => {
    const { shot } = await capturePhoto(services, store);

    expect(await services.fileStorage.listFileNames()).toEqual([
      shot.fileName,
      shot.thumbnailFileName,
    ]);
  });

  test('publishes the shot as latestShot', async () => {
    const { shot } = await capturePhoto(services, store);

    expect(store.state.getState().latestShot?.id).toBe(shot.id);
  });

  test('leaves no row and no temporary file when the move to app storage fails', async () => {
    failNextCall(services.fileStorage, 'moveFile');

    const result = await capturePhoto(services, store);

    expect(result).toEqual({ status: 'failed' });
    expect(await store.listShots()).toEqual([]);
    expect(services.fileStorage.files.size).toBe(0);
  });

  test('succeeds without a thumbnail', async () => {
    failNextCall(services.mediaDecoder, 'createThumbnail');

    const result = await capturePhoto(services, store);

    expect(result).toMatchObject({ status: 'saved', shot: { thumbnailFileName: null } });
  });

  test('does not wait for a video that is being decoded', async () => {
    delayNextCall(services.mediaDecoder, 'readMetadata');
    await recordVideo();
    const relaunchedStore = await launchShotStore(services);

    const result = await capturePhoto(services, relaunchedStore);

    expect(result.status).toBe('saved');
  });
});

describe('saveRecording', () => {
  test('stores the video with its duration', async () => {
    await store.saveRecording(await recordVideo());

    expect(await store.listShots()).toMatchObject([{ kind: 'video', durationSec: 42 }]);
  });

  test('stores one shot when it is called twice', async () => {
    const pending = await recordVideo();

    const results = await Promise.all([store.saveRecording(pending), store.saveRecording(pending)]);

    expect(results).toMatchObject([{ status: 'saved' }, { status: 'saved' }]);
    expect(await store.listShots()).toHaveLength(1);
  });

  test('fails when the recorder wrote no file', async () => {
    const pending = await store.beginRecording(BLINK_DETAILS);

    expect(await store.saveRecording(pending)).toEqual({ status: 'failed' });
  });

  test('saves a file that arrives after a failed save', async () => {
    const pending = await store.beginRecording(BLINK_DETAILS);
    await store.saveRecording(pending);

    services.fileStorage.writeFile(pending.fileName, VIDEO_METADATA);

    expect(await store.saveRecording(pending)).toMatchObject({ status: 'saved' });
  });
});

describe('recovery', () => {
  test('saves a playable recording after process death', async () => {
    await recordVideo();

    const relaunchedStore = await launchShotStore(services);

    expect(await relaunchedStore.listShots()).toMatchObject([
      { trigger: 'thumbsUp', countdownSec: 5, durationSec: 42 },
    ]);
  });

  test('deletes an unplayable recording after process death', async () => {
    await recordVideo(null);

    await launchShotStore(services);

    expect(services.fileStorage.files.size).toBe(0);
  });

  test('saves a valid recording whose first decoding failed', async () => {
    failNextCall(services.mediaDecoder, 'readMetadata');
    await store.saveRecording(await recordVideo());

    await returnToForeground(services);

    expect(await store.listShots()).toHaveLength(1);
  });

  test('deletes a recording that fails to decode twice', async () => {
    await store.saveRecording(await recordVideo(null));

    await returnToForeground(services);

    expect(services.fileStorage.files.size).toBe(0);
  });

  test('ignores a recording in progress', async () => {
    const pending = await recordVideo(null);

    await returnToForeground(services);

    expect(await services.fileStorage.listFileNames()).toEqual([pending.fileName]);
  });

  test('keeps a newer shot as latestShot', async () => {
    failNextCall(services.mediaDecoder, 'readMetadata');
    await store.saveRecording(await recordVideo());
    services.clock.offsetMs = 1000;
    await capturePhoto(services, store);

    await returnToForeground(services);

    expect(store.state.getState().latestShot?.kind).toBe('photo');
  });

  test('reads one row at launch with 10,000 shots', async () => {
    await insertShots(services.database.connection, createShots(10_000));
    const getAllAsync = jest.spyOn(services.database.connection, 'getAllAsync');

    await launchShotStore(services);

    const rowLists = await Promise.all(getAllAsync.mock.results.map(({ value }) => value));
    expect(rowLists.flat()).toHaveLength(1);
  });
});
