import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import type { Frame } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { analyzeFrame } from '../../detection/vision/analyzeFrame';
import type { VisionFrame } from '../../detection/vision/frame';
import type { VisionModels } from '../../detection/vision/models';
import { createVisionContext, type VisionContext } from '../../detection/vision/visionContext';
import type { FrameObservation } from '../../domain/observation';
import type { CameraPreviewProps } from '../../services/camera';

export type AnalysisOptions = Pick<
  CameraPreviewProps,
  'isHandDetectionEnabled' | 'onObservation' | 'onDetectionError'
>;

interface AnalysisState {
  context: VisionContext;
  lastIntervalIndex: number | null;
}

declare global {
  /** Exists on the frame runtime only. A worklet cannot keep state in a captured variable. */
  var frameAnalysisState: AnalysisState | undefined;
}

/** At most one frame of each interval is analyzed. */
const ANALYSIS_INTERVAL_MS = 1000 / 15;
/** Keeps an error that recurs every few frames from making its banner flicker. */
const RETRY_DELAY_MS = 3000;

function getAnalysisState(models: VisionModels): AnalysisState {
  'worklet';
  globalThis.frameAnalysisState ??= {
    context: createVisionContext(Skia, models),
    lastIntervalIndex: null,
  };
  return globalThis.frameAnalysisState;
}

function getTimestampMs(frame: Frame, isIos: boolean): number {
  'worklet';
  // frame.timestamp is in seconds on iOS and nanoseconds on Android.
  return isIos ? frame.timestamp * 1000 : frame.timestamp / 1_000_000;
}

/** The pixels alias camera memory, and are invalid after `frame.dispose()`. */
function toVisionFrame(frame: Frame, isIos: boolean): VisionFrame {
  'worklet';
  // An iOS frame has no planes. On Android, the frame's own buffer needs a HardwareBuffer lock,
  // which fails on some devices.
  const source = isIos ? frame : frame.getPlanes()[0];
  if (!source) throw new Error('frame.getPlanes() returned no plane');
  return {
    pixels: new Uint8Array(source.getPixelBuffer()),
    width: frame.width,
    height: frame.height,
    bytesPerRow: source.bytesPerRow,
    pixelFormat: isIos ? 'bgra' : 'rgba',
    timestampMs: getTimestampMs(frame, isIos),
  };
}

/** Returns the frame output's callback. Consecutive failures are reported once. */
export function createFrameWorklet(
  models: VisionModels,
  { isHandDetectionEnabled, onObservation, onDetectionError }: AnalysisOptions,
): (frame: Frame) => void {
  const isIos = Platform.OS === 'ios';
  // Frames are dropped until the JavaScript thread has handled a result, so results never queue.
  const isPaused = createSynchronizable(false);
  let isFailing = false;

  function handleObservation(observation: FrameObservation): void {
    isPaused.setBlocking(false);
    isFailing = false;
    onObservation(observation);
  }

  function handleError(message: string): void {
    setTimeout(() => isPaused.setBlocking(false), RETRY_DELAY_MS);
    if (!isFailing) onDetectionError(message);
    isFailing = true;
  }

  return (frame) => {
    'worklet';
    try {
      if (isPaused.getBlocking()) return;
      const state = getAnalysisState(models);
      const intervalIndex = Math.floor(getTimestampMs(frame, isIos) / ANALYSIS_INTERVAL_MS);
      if (intervalIndex === state.lastIntervalIndex) return;
      state.lastIntervalIndex = intervalIndex;

      const visionFrame = toVisionFrame(frame, isIos);
      const observation = analyzeFrame(state.context, visionFrame, { isHandDetectionEnabled });
      isPaused.setBlocking(true);
      scheduleOnRN(handleObservation, observation);
    } catch (error) {
      // The exception may have left a track or a canvas in an inconsistent state.
      globalThis.frameAnalysisState = undefined;
      isPaused.setBlocking(true);
      scheduleOnRN(handleError, String(error));
    } finally {
      // The camera stalls when it runs out of buffers.
      frame.dispose();
    }
  };
}
