import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Camera, CameraPreviewProps, CameraStatus } from '../../src/services/camera';
import { createFakeCapture, type FakeCapture } from './capture';
import type { FakeFileStorage } from './fileStorage';

export interface FakeCamera extends Camera, FakeCapture {
  /** The props of the mounted preview, through which a test sends frames. */
  previewProps: CameraPreviewProps | null;
  /** What a preview reports when it mounts. */
  initialStatus: CameraStatus;
}

export function createFakeCamera(fileStorage: FakeFileStorage): FakeCamera {
  function CameraPreview(props: CameraPreviewProps): ReactElement {
    useEffect(() => attachPreview(props));
    useEffect(() => camera.previewProps?.onStatusChange(camera.initialStatus), []);
    return <View testID="camera-preview" />;
  }

  function attachPreview(props: CameraPreviewProps): () => void {
    camera.previewProps = props;
    return () => {
      camera.previewProps = null;
    };
  }

  const capture = createFakeCapture(
    fileStorage,
    (kind) => camera.previewProps?.outputKind === kind,
  );
  const camera: FakeCamera = Object.assign(capture, {
    CameraPreview,
    videoFileExtension: 'mov',
    previewProps: null,
    initialStatus: 'running' as const,
  });
  return camera;
}
