import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createFile, deleteContainer, File, Paths } from '../../../test/mocks/expoFileSystem';
import { sharing } from './sharing';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/mocks/expoFileSystem'));

afterEach(deleteContainer);

test('shares the stored file on iOS, and allows dismissal', async () => {
  Platform.OS = 'ios';
  const { uri } = createFile('Documents/shots/shot.jpg');

  await sharing.shareFiles([uri]);

  expect(Share.open).toHaveBeenLastCalledWith({ urls: [uri], failOnCancel: false });
});

test('shares a copy in the cache directory on Android', async () => {
  Platform.OS = 'android';

  await sharing.shareFiles([createFile('Documents/shots/shot.jpg').uri]);

  const copy = new File(Paths.cache, 'share/shot.jpg');
  expect(copy.exists).toBe(true);
  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ urls: [copy.uri] }));
});
