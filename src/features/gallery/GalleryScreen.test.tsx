import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createShot, createShots } from '../../../test/fakes/shots';
import {
  advanceTimers,
  openTab,
  pressControl,
  setLifecycle,
} from '../../../test/support/renderApp';
import { EMPTY_GALLERY_TEXT, queryTiles, renderGallery } from '../../../test/support/renderGallery';
import { failNextCall } from '../../../test/support/storageServices';

// Jest has no layout engine. These are the list's and a row's sizes on a 393×852 phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 393, height: 690 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 393, height: 690 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 393, height: 164 }),
}));

const getTileLabels = () => queryTiles().map((tile) => tile.props.accessibilityLabel);

describe('grid', () => {
  test('lists shots newest first', async () => {
    await renderGallery(createShots(2));

    expect(getTileLabels()).toEqual([
      expect.stringContaining('blink'),
      expect.stringContaining('open palm'),
    ]);
  });

  test('counts the shots of each day', async () => {
    await renderGallery([createShot(0), createShot(24), createShot(25)]);

    const headerTexts = screen.getAllByText(/day$|shots?$/).map((text) => text.props.children);
    expect(headerTexts).toEqual(['Today', '1 shot', 'Yesterday', '2 shots']);
  });

  test('relabels the days on a foreground after midnight', async () => {
    const services = await renderGallery([createShot(0)]);
    await setLifecycle(services, 'background');

    services.clock.offsetMs = 24 * 3_600_000;
    await setLifecycle(services, 'active');

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  test('shows the duration of a video', async () => {
    await renderGallery([createShot(0, { kind: 'video', durationSec: 75 })]);

    expect(screen.getByText('1:15')).toBeOnTheScreen();
  });

  test('shows a shot taken after the Gallery was opened', async () => {
    await renderGallery([]);
    await pressControl('Open Camera');
    await pressControl('Take photo');
    await advanceTimers(2500);

    await openTab('Gallery');

    expect(queryTiles()).toHaveLength(1);
  });

  test('recovers from a failed query with Try again', async () => {
    const services = await renderGallery([createShot(0)]);
    failNextCall(services.database.connection, 'getAllAsync');
    await pressControl('Blink', 'radio');

    await pressControl('Try again');

    expect(queryTiles()).toHaveLength(1);
  });
});

describe('virtualization', () => {
  const MAX_MOUNTED_TILE_COUNT = 36;

  test.each([100, 10_000])('mounts a bounded number of tiles with %i shots', async (shotCount) => {
    await renderGallery(createShots(shotCount));

    expect(queryTiles().length).toBeGreaterThanOrEqual(10);
    expect(queryTiles().length).toBeLessThanOrEqual(MAX_MOUNTED_TILE_COUNT);
  });

  test('recycles tiles while scrolling through later pages', async () => {
    await renderGallery(createShots(10_000));

    for (let y = 1000; y <= 15_000; y += 1000) {
      fireEvent.scroll(screen.getByTestId('gallery-grid'), {
        nativeEvent: { contentOffset: { x: 0, y } },
      });
      await advanceTimers(50);
    }

    expect(getTileLabels()).toContainEqual(expect.stringContaining('december'));
    expect(queryTiles().length).toBeLessThanOrEqual(MAX_MOUNTED_TILE_COUNT);
  });
});

describe('filter', () => {
  test('shows only the shots of its trigger', async () => {
    await renderGallery(createShots(3));

    await pressControl('Open palm', 'radio');

    expect(getTileLabels()).toEqual([expect.stringContaining('open palm')]);
  });

  test('says when nothing matches', async () => {
    await renderGallery([createShot(0)]);

    await pressControl('Nod', 'radio');

    expect(screen.getByText('No shots taken with a nod yet.')).toBeOnTheScreen();
  });

  test('is cleared by Show all shots', async () => {
    await renderGallery([createShot(0)]);
    await pressControl('Nod', 'radio');

    await pressControl('Show all shots');

    expect(queryTiles()).toHaveLength(1);
  });

  test('is cleared when the last shot is deleted', async () => {
    await renderGallery([createShot(0)]);
    await pressControl('Blink', 'radio');

    for (const label of ['Select', 'Select all', 'Delete', 'Delete photo'])
      await pressControl(label);

    expect(screen.getByText(EMPTY_GALLERY_TEXT)).toBeOnTheScreen();
  });
});

describe('selection', () => {
  const SHOTS = createShots(3);

  async function selectTwoShots() {
    const services = await renderGallery(SHOTS);
    await pressControl('Select');
    await pressControl(/blink/, 'checkbox');
    await pressControl(/open palm/, 'checkbox');
    return services;
  }

  async function deleteSelection() {
    await pressControl('Delete');
    await pressControl('Delete 2 shots');
  }

  test('starts with a long press', async () => {
    await renderGallery(SHOTS);

    fireEvent(queryTiles()[0], 'longPress');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  test('replaces the tab bar', async () => {
    await selectTwoShots();

    expect(screen.queryAllByRole('tab')).toHaveLength(0);
  });

  test('Select all includes the part of the day that is not loaded', async () => {
    const { createdAt } = createShot(0);
    await renderGallery(createShots(200).map((shot) => ({ ...shot, createdAt })));
    await pressControl('Select');

    await pressControl('Select all');

    expect(screen.getByText('200 selected')).toBeOnTheScreen();
  });

  test("ends with Android's back button", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderGallery(SHOTS);
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await pressControl('Select');
    platform.restore();

    const [, pressBack] = addBackListener.mock.lastCall;
    act(() => void pressBack());

    expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
  });

  test('is emptied by a change of filter', async () => {
    await selectTwoShots();

    await pressControl('Nod', 'radio');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('shares its files in one share sheet', async () => {
    const { fileStorage, sharing } = await selectTwoShots();

    await pressControl('Share');

    expect(sharing.sharedUris).toEqual([
      SHOTS.slice(0, 2).map((shot) => fileStorage.getUri(shot.fileName)),
    ]);
  });

  test('deletes its shots with one confirmation', async () => {
    await selectTwoShots();

    await deleteSelection();

    expect(getTileLabels()).toEqual([expect.stringContaining('nod')]);
  });

  test('is kept when the system confirmation is cancelled', async () => {
    const services = await selectTwoShots();
    services.mediaLibrary.deleteAnswer = 'cancelled';

    await deleteSelection();

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('reports a failed deletion', async () => {
    const services = await selectTwoShots();
    failNextCall(services.mediaLibrary, 'deleteAssets');

    await deleteSelection();

    expect(screen.getByText('Couldn’t delete')).toBeOnTheScreen();
  });
});
