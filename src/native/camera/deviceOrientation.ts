import { Platform } from 'react-native';
import { VisionCamera, type CameraOrientation } from 'react-native-vision-camera';
import { createStore } from 'zustand';
import type { Rotation } from '../../domain/geometry';
import type { ReadonlyStore } from '../../services/ReadonlyStore';
import { runLogged } from '../logError';

/** The phone's physical orientation. A phone that lies flat keeps its last value. */
export interface DeviceOrientation {
  /** In the platform's own convention, as the camera's outputs expect it. */
  orientation: ReadonlyStore<CameraOrientation>;
  rotation: ReadonlyStore<Rotation>;
  /** Both values stay constant until `resumeUpdates`. */
  pauseUpdates: () => void;
  resumeUpdates: () => void;
}

// VisionCamera reports a clockwise quarter turn as 'right' on iOS and as 'left' on Android.
const IOS_ROTATIONS = { up: 0, right: 90, down: 180, left: 270 } as const;
const ANDROID_ROTATIONS = { up: 0, left: 90, down: 180, right: 270 } as const;

export function createDeviceOrientation(): DeviceOrientation {
  const rotations = Platform.OS === 'ios' ? IOS_ROTATIONS : ANDROID_ROTATIONS;
  const manager = VisionCamera.createOrientationManager('device');
  const orientation = createStore<CameraOrientation>(() => 'up');
  const rotation = createStore<Rotation>(() => 0);
  let isUpdating = false;

  function publishOrientation(value: CameraOrientation): void {
    // A sensor event can already be in transit when updates are paused.
    if (!isUpdating) return;
    orientation.setState(value);
    rotation.setState(rotations[value]);
  }

  function pauseUpdates(): void {
    isUpdating = false;
    manager.stopOrientationUpdates();
  }

  function resumeUpdates(): void {
    if (isUpdating) return;
    isUpdating = true;
    // This throws without an accelerometer, as in the iOS Simulator.
    void runLogged('startOrientationUpdates', () =>
      manager.startOrientationUpdates(publishOrientation),
    );
  }

  resumeUpdates();
  return { orientation, rotation, pauseUpdates, resumeUpdates };
}
