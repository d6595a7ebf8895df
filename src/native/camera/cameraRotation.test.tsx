import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { flushPromises } from '../../../test/mocks/mockUtilities';
import { renderNativeCamera } from '../../../test/mocks/renderNativeCamera';
import {
  emitOrientation,
  emitRecordingFinished,
  getConnectedOutputs,
  nativeCamera,
  resetCamera,
} from '../../../test/mocks/visionCamera';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/mocks/expoFileSystem'));
jest.mock('react-native-vision-camera', () =>
  jest.requireActual('../../../test/mocks/visionCamera'),
);

const RECORDING_OPTIONS = { fileName: 'shot.mov', maxDurationSec: 600, maxFileSizeBytes: null };
const PORTRAIT = { width: 393, height: 852 };
const LANDSCAPE = { width: 852, height: 393 };

function resizeWindow(size) {
  return act(async () => Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } }));
}

beforeEach(async () => {
  resetCamera();
  await resizeWindow(PORTRAIT);
});

describe('frames and files', () => {
  async function rotateDevice(orientation) {
    await flushPromises();
    emitOrientation(orientation);
    await flushPromises();
  }

  function getOutputOrientations() {
    const { frame, video } = getConnectedOutputs();
    return [frame.outputOrientation, video.outputOrientation];
  }

  test('follow the device while the interface stays in portrait', async () => {
    await renderNativeCamera({ outputKind: 'video' });

    await rotateDevice('left');

    expect(getOutputOrientations()).toEqual(['left', 'left']);
  });

  test('keep the orientation across a change of output', async () => {
    const { setProps } = await renderNativeCamera();
    await rotateDevice('right');

    await setProps({ outputKind: 'video' });

    expect(getOutputOrientations()).toEqual(['right', 'right']);
  });

  test('keep their orientation, as does deviceRotation, during a recording', async () => {
    const { camera, deviceOrientation } = await renderNativeCamera({ outputKind: 'video' });
    await camera.startRecording(RECORDING_OPTIONS);

    await rotateDevice('left');

    expect(getOutputOrientations()).toEqual(['up', 'up']);
    expect(deviceOrientation.rotation.getState()).toBe(0);
  });

  test('follow the device again after a recording', async () => {
    const { camera } = await renderNativeCamera({ outputKind: 'video' });
    await camera.startRecording(RECORDING_OPTIONS);
    emitRecordingFinished('stopped');

    await rotateDevice('left');

    expect(getOutputOrientations()).toEqual(['left', 'left']);
  });

  test('follow the device again after a recording fails to start', async () => {
    const { camera } = await renderNativeCamera({ outputKind: 'video' });
    nativeCamera.recorder.startRecording.mockRejectedValue(new Error('Cannot record'));
    await expect(camera.startRecording(RECORDING_OPTIONS)).rejects.toThrow('Cannot record');

    await rotateDevice('left');

    expect(getOutputOrientations()).toEqual(['left', 'left']);
  });
});

describe('the iOS preview output', () => {
  const getPreviewOutput = () => screen.root.findByType('NativePreviewView').props.previewOutput;

  test('is replaced and connected when the window rotates', async () => {
    await renderNativeCamera();
    const initialOutput = getPreviewOutput();

    await resizeWindow(LANDSCAPE);
    await flushPromises();

    const [[connection]] = nativeCamera.session.configure.mock.lastCall;
    expect(getPreviewOutput()).not.toBe(initialOutput);
    expect(connection.outputs[0].output).toBe(getPreviewOutput());
  });

  test('is not replaced until isBusy is false', async () => {
    const { setProps } = await renderNativeCamera({ isBusy: true });
    const initialOutput = getPreviewOutput();

    await resizeWindow(LANDSCAPE);
    expect(getPreviewOutput()).toBe(initialOutput);
    await setProps({ isBusy: false });

    expect(getPreviewOutput()).not.toBe(initialOutput);
  });

  test('is replaced when the app becomes active after a launch in landscape', async () => {
    await resizeWindow(LANDSCAPE);
    const { lifecycle } = await renderNativeCamera({}, 'inactive');
    const initialOutput = getPreviewOutput();

    await act(async () => lifecycle.setState('active'));

    expect(getPreviewOutput()).not.toBe(initialOutput);
  });
});
