import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { createStore } from 'zustand';
import { createCamera } from '../../src/native/camera/camera';
import { createDeviceOrientation } from '../../src/native/camera/deviceOrientation';
import { flushPromises } from './mockUtilities';

/** Mounts the phone's `CameraPreview` on the VisionCamera mock, and waits for it to start. */
export async function renderNativeCamera(initialProps = {}, lifecycleState = 'active') {
  const dependencies = {
    audioSession: { acquireInput: jest.fn(), releaseInput: jest.fn() },
    deviceOrientation: createDeviceOrientation(),
    frameAnalyzer: { frameOutput: { type: 'frame' }, start: jest.fn() },
    lifecycle: createStore(() => lifecycleState),
  };
  const camera = createCamera(dependencies);
  const statuses: string[] = [];
  const props = {
    outputKind: 'photo',
    isAudioEnabled: false,
    isOutputMirrored: false,
    isHandDetectionEnabled: true,
    isBusy: false,
    onStatusChange: (status: string) => statuses.push(status),
    onObservation: jest.fn(),
    onDetectionError: jest.fn(),
  };
  const view = render(<View />);

  async function setProps(changedProps = {}) {
    view.rerender(
      <View>
        <camera.CameraPreview {...Object.assign(props, changedProps)} />
      </View>,
    );
    await act(flushPromises);
  }

  async function unmount() {
    view.rerender(<View />);
    await flushPromises();
  }

  await setProps(initialProps);
  return { ...dependencies, camera, statuses, setProps, unmount };
}
