import { Asset } from 'expo-media-library';
import { mediaLibrary } from './mediaLibrary';

jest.mock('expo-media-library', () => ({ Asset: Object.assign(jest.fn(), { delete: jest.fn() }) }));

function mockAssets(errorMessagesById = {}) {
  Asset.mockImplementation((id) => ({
    id,
    async getHeight() {
      if (errorMessagesById[id]) throw new Error(errorMessagesById[id]);
      return 4032;
    },
  }));
}

beforeEach(() => {
  jest.resetAllMocks();
  mockAssets();
});

test('omits an asset that the library cannot find', async () => {
  mockAssets({ 'ph://2': 'Asset not found: ph://2' });

  expect(await mediaLibrary.findVisibleAssetIds(['ph://1', 'ph://2'])).toEqual(['ph://1']);
});

test('does not treat a failed query as a missing asset', async () => {
  mockAssets({ 'ph://1': 'Could not obtain the content resolver' });

  await expect(mediaLibrary.findVisibleAssetIds(['ph://1'])).rejects.toThrow('content resolver');
});

test('deletes several assets with one system request', async () => {
  expect(await mediaLibrary.deleteAssets(['ph://1', 'ph://2'])).toBe('deleted');

  expect(Asset.delete.mock.calls).toMatchObject([[[{ id: 'ph://1' }, { id: 'ph://2' }]]]);
});

test.each([
  ['iOS', 'The operation couldn’t be completed. (PHPhotosErrorDomain error 3072.)'],
  [
    'iOS in German',
    'Der Vorgang konnte nicht abgeschlossen werden. (PHPhotosErrorDomain-Fehler 3072.)',
  ],
  ['Android', "User didn't grant write permission to requested files."],
])('recognizes a cancelled deletion on %s', async (_platform, message) => {
  Asset.delete.mockRejectedValue(new Error(message));

  expect(await mediaLibrary.deleteAssets(['ph://1'])).toBe('cancelled');
});

test('rejects when a deletion fails', async () => {
  Asset.delete.mockRejectedValue(new Error('PHPhotosErrorDomain error 3311.'));

  await expect(mediaLibrary.deleteAssets(['ph://1'])).rejects.toThrow('3311');
});
