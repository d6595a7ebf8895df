import { screen } from '@testing-library/react-native';
import { createShot, createShots } from '../../../test/fakes/shots';
import { adjustControl, emitTouchGesture, swipeLeft } from '../../../test/support/emitGestures';
import { pressControl, setLifecycle } from '../../../test/support/renderApp';
import { renderGallery, renderShotDetail } from '../../../test/support/renderGallery';
import { failNextCall } from '../../../test/support/storageServices';
import { formatTime } from './shotLabels';

const PHOTO = createShot(0);

test('shows the trigger, time and countdown', async () => {
  await renderShotDetail([PHOTO]);

  expect(screen.getByLabelText('Trigger, Blink')).toBeOnTheScreen();
  expect(screen.getByLabelText(`Taken, ${formatTime(PHOTO.createdAt)}`)).toBeOnTheScreen();
  expect(screen.getByLabelText('Countdown, 3 seconds')).toBeOnTheScreen();
});

test('recovers from a failed query with Try again', async () => {
  const services = await renderGallery([PHOTO]);
  failNextCall(services.database.connection, 'getAllAsync');
  await pressControl(/, blink,/);

  await pressControl('Try again');

  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

describe('paging', () => {
  test('moves to the next older shot on each swipe left', async () => {
    await renderShotDetail(createShots(6));

    for (let swipeCount = 0; swipeCount < 4; swipeCount += 1) await swipeLeft();

    expect(screen.getByText('5 of 6')).toBeOnTheScreen();
  });

  test('stays within the Gallery’s filter', async () => {
    await renderGallery(createShots(3));
    await pressControl('Blink', 'radio');
    await pressControl(/, blink,/);

    await swipeLeft();

    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  test('works with a screen reader', async () => {
    await renderShotDetail(createShots(2));

    await adjustControl(/, blink,/, 'increment');

    expect(screen.getByLabelText('Trigger, Open palm')).toBeOnTheScreen();
  });

  test('is disabled while the photo is zoomed', async () => {
    await renderShotDetail([PHOTO, createShot(1, { kind: 'video', trigger: 'nod' })]);
    await emitTouchGesture('zoom-pinch', { scale: 2 });

    await swipeLeft();

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  test('closes on a swipe down', async () => {
    await renderShotDetail([PHOTO]);

    await emitTouchGesture('dismiss-swipe', { translationY: 200, velocityY: 0 });

    expect(screen.queryByText('1 of 1')).toBeNull();
  });
});

describe('Share', () => {
  test('passes the app’s file to the share sheet', async () => {
    const { fileStorage, sharing } = await renderShotDetail([PHOTO]);

    await pressControl('Share');

    expect(sharing.sharedUris).toEqual([[fileStorage.getUri(PHOTO.fileName)]]);
  });

  test('shows and announces a failure', async () => {
    const { accessibility, sharing } = await renderShotDetail([PHOTO]);
    failNextCall(sharing, 'shareFiles');

    await pressControl('Share');

    expect(screen.getByText('Couldn’t share')).toBeOnTheScreen();
    expect(accessibility.announcements.at(-1)).toContain('Couldn’t share');
  });
});

describe('Delete', () => {
  async function deleteCurrentShot() {
    await pressControl('Delete');
    await pressControl('Delete photo');
  }

  test('removes nothing on Cancel', async () => {
    const { mediaLibrary } = await renderShotDetail([PHOTO]);
    await pressControl('Delete');

    await pressControl('Cancel');

    expect(mediaLibrary.assets.size).toBe(1);
  });

  test('moves to the next older shot', async () => {
    await renderShotDetail(createShots(3));
    await swipeLeft();

    await deleteCurrentShot();

    expect(screen.getByLabelText('Trigger, Nod')).toBeOnTheScreen();
  });

  test('moves from the oldest shot to the next newer one', async () => {
    await renderShotDetail(createShots(2));
    await swipeLeft();

    await deleteCurrentShot();

    expect(screen.getByLabelText('Trigger, Blink')).toBeOnTheScreen();
  });

  test('says that the Photos copy remains, also for the last shot', async () => {
    await renderShotDetail([PHOTO], { permissions: { libraryManage: 'denied' } });

    await deleteCurrentShot();

    expect(screen.getByText(/The copy in Photos remains/)).toBeOnTheScreen();
  });
});

describe('a missing file', () => {
  async function openMissingPhoto() {
    const services = await renderGallery([PHOTO]);
    services.fileStorage.files.clear();
    await pressControl(/, blink,/);
    return services;
  }

  test('is explained', async () => {
    await openMissingPhoto();

    expect(screen.getByText('Can’t open photo')).toBeOnTheScreen();
  });

  test('is reported instead of shared', async () => {
    const { sharing } = await openMissingPhoto();

    await pressControl('Share');

    expect(sharing.sharedUris).toEqual([]);
    expect(screen.getByText('The app can’t find 1 file.')).toBeOnTheScreen();
  });
});

describe('an unexported shot', () => {
  const renderUnexportedShot = () =>
    renderShotDetail([{ ...PHOTO, assetId: null }], { permissions: { libraryAdd: 'denied' } });

  test('offers the system settings', async () => {
    const { permissions } = await renderUnexportedShot();

    await pressControl('Open Settings');

    expect(permissions.openSettingsCount).toBe(1);
  });

  test('has a notice until its export succeeds', async () => {
    const services = await renderUnexportedShot();
    await setLifecycle(services, 'background');
    expect(screen.getByText('Not in your library yet')).toBeOnTheScreen();

    services.permissions.statuses.libraryAdd = 'granted';
    await setLifecycle(services, 'active');

    expect(screen.queryByText('Not in your library yet')).toBeNull();
  });
});
