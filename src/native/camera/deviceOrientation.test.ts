import { Platform } from 'react-native';
import { silenceWarnings } from '../../../test/mocks/mockUtilities';
import { emitOrientation, nativeCamera, resetCamera } from '../../../test/mocks/visionCamera';
import { createDeviceOrientation } from './deviceOrientation';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-vision-camera', () =>
  jest.requireActual('../../../test/mocks/visionCamera'),
);

beforeEach(resetCamera);

test.each([
  ['ios', 'up', 0],
  ['ios', 'right', 90],
  ['ios', 'down', 180],
  ['ios', 'left', 270],
  ['android', 'up', 0],
  ['android', 'left', 90],
  ['android', 'down', 180],
  ['android', 'right', 270],
])('on %s, converts %s to %i degrees clockwise', (platform, orientation, expectedRotation) => {
  Platform.OS = platform;
  const { rotation } = createDeviceOrientation();
  emitOrientation('down');

  emitOrientation(orientation);

  expect(rotation.getState()).toBe(expectedRotation);
});

test('assumes portrait on a device without an accelerometer', () => {
  silenceWarnings();
  nativeCamera.orientationManager.startOrientationUpdates.mockImplementation(() => {
    throw new Error('accelerometer is not available');
  });

  expect(createDeviceOrientation().rotation.getState()).toBe(0);
});
