import { createDeferred, flushPromises } from '../../../test/mocks/mockUtilities';
import { renderNativeCamera } from '../../../test/mocks/renderNativeCamera';
import { nativeCamera, resetCamera } from '../../../test/mocks/visionCamera';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/mocks/expoFileSystem'));
jest.mock('react-native-vision-camera', () =>
  jest.requireActual('../../../test/mocks/visionCamera'),
);

beforeEach(resetCamera);

test("converts the photo's path to a file URI", async () => {
  const { camera } = await renderNativeCamera();

  expect(await camera.takePhoto()).toBe('file:///tmp/new%20photo.jpeg');
});

test('takes a photo without the shutter sound', async () => {
  const { camera } = await renderNativeCamera();

  await camera.takePhoto();

  expect(nativeCamera.capturePhotoToFile.mock.lastCall[0].enableShutterSound).toBe(false);
});

test('waits for a pending change of output', async () => {
  const { camera, setProps } = await renderNativeCamera({ outputKind: 'video' });
  const configuration = createDeferred();
  nativeCamera.session.configure.mockReturnValueOnce(configuration.promise);
  await setProps({ outputKind: 'photo' });

  const photoUri = camera.takePhoto();
  await flushPromises();
  expect(nativeCamera.capturePhotoToFile).not.toHaveBeenCalled();
  configuration.resolve();

  await expect(photoUri).resolves.toMatch('file://');
});

test('rejects a photo while the video output is attached', async () => {
  const { camera } = await renderNativeCamera({ outputKind: 'video' });

  await expect(camera.takePhoto()).rejects.toThrow("outputKind 'photo'");
});

test('rejects a photo after the preview unmounts', async () => {
  const { camera, unmount } = await renderNativeCamera();
  await unmount();

  await expect(camera.takePhoto()).rejects.toThrow("outputKind 'photo'");
});

test('stops the camera only after a photo in progress is complete', async () => {
  const { camera, unmount } = await renderNativeCamera();
  const capture = createDeferred();
  nativeCamera.capturePhotoToFile.mockReturnValue(capture.promise);
  camera.takePhoto();

  await unmount();
  expect(nativeCamera.session.stop).not.toHaveBeenCalled();
  capture.resolve({ filePath: '/tmp/photo.jpeg' });
  await flushPromises();

  expect(nativeCamera.session.stop).toHaveBeenCalledTimes(1);
});
