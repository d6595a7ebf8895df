// Runs index.tsx, the real App and every adapter together. Only the device libraries are mocks.
import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-media-library';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';
import { createFile, deleteContainer, File } from '../mocks/expoFileSystem';
import * as iap from '../mocks/expoIap';
import { getCallOrder } from '../mocks/mockUtilities';
import { getConnectedOutputs, nativeCamera, VisionCamera } from '../mocks/visionCamera';
import {
  advanceTimers,
  createSeededServices,
  openTab,
  PORTRAIT_WINDOW,
  pressControl,
  resizeWindow,
} from '../support/renderApp';

async function mockGrantPermission() {
  return { granted: true };
}

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///asset' }) }) },
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: () => ({ play: jest.fn(), seekTo: jest.fn() }),
  getRecordingPermissionsAsync: mockGrantPermission,
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('../mocks/expoFileSystem'));
jest.mock('expo-iap', () => jest.requireActual('../mocks/expoIap'));
jest.mock('expo-image-manipulator', () => {
  const { createFile: createMockFile } = jest.requireActual('../mocks/expoFileSystem');
  const saveAsync = async () => createMockFile('Caches/ImageManipulator/thumbnail.jpg');
  const renderAsync = async () => ({ width: 3024, height: 4032, saveAsync, release: jest.fn() });
  const manipulate = () => ({ renderAsync, resize: jest.fn(), release: jest.fn() });
  return { ImageManipulator: { manipulate }, SaveFormat: {} };
});
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn(async () => ({ id: 'ph://1' })) },
  getPermissionsAsync: mockGrantPermission,
}));
jest.mock('expo-speech', () => ({ stop: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-video', () => ({}));
jest.mock('@shopify/react-native-skia', () => ({ Skia: {} }));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => jest.requireActual('../mocks/visionCamera'));
jest.mock('react-native-vision-camera-worklets', () => ({
  provider: { createRuntimeForThread: () => ({ setOnFrameCallback: jest.fn() }) },
}));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createSynchronizable: jest.fn(),
}));

let Root;

beforeAll(() => {
  // Metro resolves each of these files to an asset id.
  for (const directory of ['assets/models', 'assets/sounds']) {
    for (const name of readdirSync(directory)) jest.doMock(resolve(directory, name), () => 1);
  }
  AppState.currentState = 'active';
  VisionCamera.cameraPermissionStatus = 'authorized';
  iap.purchaseUpdatedListener.mockReturnValue({ remove: jest.fn() });
  // The store never answers, as in airplane mode.
  iap.initConnection.mockReturnValue(new Promise(() => {}));
  jest.requireActual('../../index');
  [Root] = registerRootComponent.mock.lastCall;
});

beforeEach(async () => {
  jest.spyOn(console, 'warn');
  const { database } = await createSeededServices();
  openDatabaseAsync.mockResolvedValue(database.connection);
  render(<Root />);
  await resizeWindow(PORTRAIT_WINDOW);
  await advanceTimers(1000);
});

afterEach(deleteContainer);

test('keeps the splash screen until the app hides it', () => {
  const { preventAutoHideAsync, hide } = SplashScreen;

  expect(getCallOrder({ preventAutoHideAsync, hide }).slice(0, 2)).toEqual([
    'preventAutoHideAsync',
    'hide',
  ]);
});

test('arms the camera at launch, with no logged failure', () => {
  expect(screen.getByText('Armed')).toBeOnTheScreen();
  expect(console.warn).not.toHaveBeenCalled();
});

test('moves a photo to app storage and exports it to the library', async () => {
  nativeCamera.capturePhotoToFile.mockResolvedValue({
    filePath: createFile('tmp/photo.jpeg').path,
  });

  await pressControl('Take photo');
  await advanceTimers(2000);

  const [uri] = Asset.create.mock.lastCall;
  expect(uri).toMatch(/\/Documents\/shots\/[\w-]+\.jpg$/);
  expect(new File(uri).exists).toBe(true);
});

test('detaches the camera when the Gallery opens', async () => {
  await openTab('Gallery');

  expect(getConnectedOutputs()).toEqual({});
});
