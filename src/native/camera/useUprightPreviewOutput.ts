import { useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { VisionCamera, type CameraPreviewOutput } from 'react-native-vision-camera';

interface Preview {
  output: CameraPreviewOutput;
  /** The interface orientation that `output` read when it was created. */
  isLandscape: boolean;
}

function createPreview(isLandscape: boolean): Preview {
  return { output: VisionCamera.createPreviewOutput(), isLandscape };
}

/**
 * An iOS preview output reads the interface orientation when it is created, and afterwards only
 * when the phone turns. It misses a rotation that navigation causes, and assumes portrait while the
 * app is inactive. This hook replaces the output once the app is active and `isBusy` is false.
 */
export function useUprightPreviewOutput(isActive: boolean, isBusy: boolean): CameraPreviewOutput {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [preview, setPreview] = useState(() => createPreview(isLandscape && isActive));

  const isOutdated = Platform.OS === 'ios' && preview.isLandscape !== isLandscape;
  if (isOutdated && isActive && !isBusy) setPreview(createPreview(isLandscape));
  return preview.output;
}
