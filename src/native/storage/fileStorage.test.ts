import { Platform } from 'react-native';
import { createFile, deleteContainer } from '../../../test/mocks/expoFileSystem';
import { fileStorage } from './fileStorage';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/mocks/expoFileSystem'));

afterEach(deleteContainer);

test('creates app storage for the first file that moves into it', async () => {
  const source = createFile('tmp/photo.jpeg', '12345');

  await fileStorage.moveFile(source.uri, 'shot.jpg');

  expect(await fileStorage.getFileSizeBytes('shot.jpg')).toBe(5);
});

test('reports no size for a missing file', async () => {
  expect(await fileStorage.getFileSizeBytes('missing.jpg')).toBeNull();
});

test('resolves when the file to delete is missing', async () => {
  await expect(fileStorage.deleteFile(fileStorage.getUri('missing.jpg'))).resolves.toBeUndefined();
});

test('reports unknown free space as null', () => {
  expect(fileStorage.getFreeSpaceBytes()).toBeNull();
});

describe('deleteTemporaryFiles', () => {
  async function isFileKept(platform, path) {
    Platform.OS = platform;
    const file = createFile(path);
    await fileStorage.deleteTemporaryFiles();
    return file.exists;
  }

  test.each([
    ['ios', 'tmp/0F8FAD5B-D9CB-469F-A165-70867728950E.jpeg'],
    ['ios', 'Caches/ImageManipulator/thumbnail.jpg'],
    ['android', 'Caches/VisionCamera_8231.jpg'],
    ['android', 'Caches/share/shot.mp4'],
  ])('on %s, deletes %s', async (platform, path) => {
    expect(await isFileKept(platform, path)).toBe(false);
  });

  test.each([
    ['ios', 'Documents/shots/shot.jpg'],
    ['android', 'Caches/ExponentAsset-1.tflite'],
  ])('on %s, keeps %s', async (platform, path) => {
    expect(await isFileKept(platform, path)).toBe(true);
  });
});
