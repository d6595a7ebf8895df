import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { createShot } from '../fakes/shots';
import { pressControl } from '../support/renderApp';
import { EMPTY_GALLERY_TEXT, queryTiles, renderGallery } from '../support/renderGallery';

let services: FakeServices;

beforeEach(async () => {
  services = await renderGallery([createShot(0)]);
  await pressControl(/^Photo, blink/);
  await pressControl('Delete');
});

test('nothing is removed before the confirmation', () => {
  expect(screen.getByText('Delete this photo?')).toBeOnTheScreen();
  expect(services.mediaLibrary.assets.size).toBe(1);
});

test('confirming removes the tile, and the empty state returns', async () => {
  await pressControl('Delete photo');

  expect(queryTiles()).toHaveLength(0);
  expect(screen.getByText(EMPTY_GALLERY_TEXT)).toBeOnTheScreen();
});

test('confirming removes the library asset and the files', async () => {
  await pressControl('Delete photo');

  expect(services.mediaLibrary.assets.size).toBe(0);
  expect(services.fileStorage.files.size).toBe(0);
});
