import {
  VisionCamera,
  type CameraFrameOutput,
  type RuntimeThread,
} from 'react-native-vision-camera';
import { provider } from 'react-native-vision-camera-worklets';
import type { ModelName, VisionModels } from '../../detection/vision/models';
import { createFrameWorklet, type AnalysisOptions } from './frameWorklet';
import { loadModels } from './loadModels';

export interface FrameAnalyzer {
  frameOutput: CameraFrameOutput;
  /** Analyzes the frames of `frameOutput`. Returns the function that stops the analysis. */
  start: (options: AnalysisOptions) => () => void;
}

/** The largest 4:3 size that Android guarantees beside a preview and a full-resolution photo. */
const FRAME_RESOLUTION = { width: 1080, height: 1440 };

/**
 * Neither Skia nor the models have a lock, so the app has one frame output, with one thread and one
 * worklet runtime. VisionCamera's `useFrameOutput` would create all three on every mount.
 */
export function createFrameAnalyzer(modelAssetIds: Record<ModelName, number>): FrameAnalyzer {
  const frameOutput = VisionCamera.createFrameOutput({
    targetResolution: FRAME_RESOLUTION,
    pixelFormat: 'rgb',
    enablePhysicalBufferRotation: true,
    dropFramesWhileBusy: true,
    allowDeferredStart: true,
    enableCameraMatrixDelivery: false,
    enablePreviewSizedOutputBuffers: false,
  });
  let runtime: RuntimeThread | null = null;
  let cachedModels: Promise<VisionModels> | null = null;

  async function getModels(): Promise<VisionModels> {
    try {
      cachedModels ??= loadModels(modelAssetIds);
      return await cachedModels;
    } catch (error) {
      cachedModels = null;
      throw error;
    }
  }

  function start({ isHandDetectionEnabled, ...listeners }: AnalysisOptions): () => void {
    // The frame thread can deliver a result after the analysis has been stopped.
    let activeListeners: typeof listeners | null = listeners;
    const options: AnalysisOptions = {
      isHandDetectionEnabled,
      onObservation: (observation) => activeListeners?.onObservation(observation),
      onDetectionError: (message) => activeListeners?.onDetectionError(message),
    };

    async function installWorklet(): Promise<void> {
      const models = await getModels();
      if (!activeListeners) return;
      runtime ??= provider.createRuntimeForThread(frameOutput.thread);
      runtime.setOnFrameCallback(frameOutput, createFrameWorklet(models, options));
    }

    installWorklet().catch((error: unknown) => options.onDetectionError(String(error)));
    return () => {
      activeListeners = null;
      runtime?.setOnFrameCallback(frameOutput, undefined);
    };
  }

  return { frameOutput, start };
}
