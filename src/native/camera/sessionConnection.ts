import {
  CommonResolutions,
  VisionCamera,
  type CameraDevice,
  type CameraFrameOutput,
  type CameraOutputConfiguration,
  type CameraPhotoOutput,
  type CameraPreviewOutput,
  type CameraSessionConnection,
  type CameraVideoOutput,
} from 'react-native-vision-camera';
import type { MediaKind } from '../../domain/shot';

export interface SessionOptions {
  previewOutput: CameraPreviewOutput;
  frameOutput: CameraFrameOutput;
  outputKind: MediaKind | null;
  /** Whether the session attaches the microphone. True only when `outputKind` is 'video'. */
  hasAudioInput: boolean;
  isOutputMirrored: boolean;
}

export interface CaptureOutputs {
  photo: CameraPhotoOutput;
  silentVideo: CameraVideoOutput;
  videoWithAudio: CameraVideoOutput;
}

const JPEG_QUALITY = 0.95;

export function createCaptureOutputs(): CaptureOutputs {
  const targetResolution = CommonResolutions.FHD_16_9;
  return {
    photo: VisionCamera.createPhotoOutput({
      targetResolution: CommonResolutions.HIGHEST_4_3,
      containerFormat: 'jpeg',
      quality: JPEG_QUALITY,
      qualityPrioritization: 'quality',
    }),
    // `enableAudio` cannot change after an output is created.
    silentVideo: VisionCamera.createVideoOutput({ targetResolution, enableAudio: false }),
    videoWithAudio: VisionCamera.createVideoOutput({ targetResolution, enableAudio: true }),
  };
}

export function getVideoOutput(
  outputs: CaptureOutputs,
  options: SessionOptions,
): CameraVideoOutput {
  return options.hasAudioInput ? outputs.videoWithAudio : outputs.silentVideo;
}

/** Connects at most three outputs, because many Android cameras cannot stream four. */
export function createConnection(
  device: CameraDevice,
  captureOutputs: CaptureOutputs,
  options: SessionOptions,
): CameraSessionConnection {
  const { previewOutput, frameOutput, outputKind, isOutputMirrored } = options;
  const mirrorMode = isOutputMirrored ? 'on' : 'off';
  const outputs: CameraOutputConfiguration[] = [
    // 'auto' mirrors a front camera's preview on both platforms.
    { output: previewOutput, mirrorMode: 'auto' },
    { output: frameOutput, mirrorMode: 'off' },
  ];

  // On iOS, one device format serves every output and sets the size of the frames. The preview has
  // no resolution bias, which would ask for frames as large as the screen.
  if (outputKind === 'photo') {
    const output = captureOutputs.photo;
    return {
      input: device,
      outputs: [...outputs, { output, mirrorMode }],
      constraints: [{ resolutionBias: output }, { resolutionBias: frameOutput }],
    };
  }
  if (outputKind === 'video') {
    const output = getVideoOutput(captureOutputs, options);
    return {
      input: device,
      outputs: [...outputs, { output, mirrorMode }],
      // The frame output's 4:3 target would compete with the video's 16:9.
      constraints: [{ resolutionBias: output }],
    };
  }
  return { input: device, outputs, constraints: [{ resolutionBias: frameOutput }] };
}
