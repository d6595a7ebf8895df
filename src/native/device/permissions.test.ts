import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { permissions } from './permissions';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn() }));
jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
});

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps the camera status %s to %s', async (nativeStatus, expectedStatus) => {
  VisionCamera.cameraPermissionStatus = nativeStatus;

  expect(await permissions.getStatus('camera')).toBe(expectedStatus);
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('maps a missing permission with canAskAgain %s to %s', async (canAskAgain, expectedStatus) => {
  getRecordingPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await permissions.getStatus('microphone')).toBe(expectedStatus);
});

test('reports a refusal as denied when another prompt is possible', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await permissions.request('microphone')).toBe('denied');
});

test.each([
  ['libraryAdd', true],
  ['libraryManage', false],
])('requests %s with writeOnly %s', async (name, isWriteOnly) => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  await permissions.request(name);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(isWriteOnly);
});

test.each([
  ['libraryAdd', 'granted'],
  ['libraryManage', 'limited'],
])('reports %s as %s under limited access', async (name, expectedStatus) => {
  requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'limited' });

  expect(await permissions.request(name)).toBe(expectedStatus);
});

test('grants library access without a prompt from Android 11', async () => {
  Object.assign(Platform, { OS: 'android', Version: 30 });

  expect(await permissions.request('libraryManage')).toBe('granted');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('prompts for library access on Android 10', async () => {
  Object.assign(Platform, { OS: 'android', Version: 29 });
  requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await permissions.request('libraryAdd')).toBe('denied');
});
