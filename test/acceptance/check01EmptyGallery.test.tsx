import { screen } from '@testing-library/react-native';
import { openTab, renderApp } from '../support/renderApp';
import { EMPTY_GALLERY_TEXT, queryTiles } from '../support/renderGallery';

test('a fresh install shows the empty state and no tiles', async () => {
  await renderApp();

  await openTab('Gallery');

  expect(screen.getByText(EMPTY_GALLERY_TEXT)).toBeOnTheScreen();
  expect(queryTiles()).toHaveLength(0);
});
