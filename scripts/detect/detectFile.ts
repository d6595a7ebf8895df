import { createGestureDetector } from '../../src/detection/gestures/createGestureDetector';
import { createSoundDetector } from '../../src/detection/sound/createSoundDetector';
import { analyzeFrame } from '../../src/detection/vision/analyzeFrame';
import { createVisionContext } from '../../src/detection/vision/visionContext';
import type { DetectionConfig, DetectionEvent } from '../../src/domain/detection';
import { isHandGesture } from '../../src/domain/gestures';
import { getVisionRuntime } from './visionRuntime';
import { probeMedia, type AudioSource, type VideoSource } from './probeMedia';
import { DEFAULT_FRAMES_PER_SECOND, readFrames } from './readFrames';
import { readPcm } from './readPcm';

/** The app's cooldown after a capture. */
const SUPPRESSION_MS = 2000;

export interface FileDetection {
  events: DetectionEvent[];
  durationMs: number;
}

async function detectInVideo(
  source: VideoSource,
  config: DetectionConfig,
  framesPerSecond: number,
): Promise<FileDetection> {
  const { skia, models } = await getVisionRuntime();
  const context = createVisionContext(skia, models);
  const options = { isHandDetectionEnabled: config.enabledGestures.some(isHandGesture) };
  const detector = createGestureDetector();
  const detection: FileDetection = { events: [], durationMs: 0 };
  for await (const frame of readFrames(source, framesPerSecond)) {
    const observation = analyzeFrame(context, frame, options);
    detection.events.push(...detector.process(observation, config).events);
    detection.durationMs += 1000 / framesPerSecond;
  }
  return detection;
}

async function detectInAudio(source: AudioSource, config: DetectionConfig): Promise<FileDetection> {
  const detector = createSoundDetector();
  const detection: FileDetection = { events: [], durationMs: 0 };
  for await (const buffer of readPcm(source)) {
    detection.events.push(...detector.process(buffer, config).events);
    detection.durationMs += (1000 * buffer.samples.length) / buffer.sampleRate;
  }
  return detection;
}

/** Sorts `events` by time, and drops each one within 2 s of a kept event of the same gesture. */
export function suppressRepeats(events: DetectionEvent[]): DetectionEvent[] {
  const keptEvents: DetectionEvent[] = [];
  for (const event of events.toSorted((first, second) => first.at - second.at)) {
    const previous = keptEvents.findLast(({ gesture }) => gesture === event.gesture);
    if (!previous || event.at - previous.at >= SUPPRESSION_MS) keptEvents.push(event);
  }
  return keptEvents;
}

/** Runs the app's detectors, with fresh state, on the frames and the audio of a media file. */
export async function detectFile(
  filePath: string,
  config: DetectionConfig,
  framesPerSecond = DEFAULT_FRAMES_PER_SECOND,
): Promise<FileDetection> {
  const { video, audio } = await probeMedia(filePath);
  const detections: FileDetection[] = [];
  if (video) detections.push(await detectInVideo(video, config, framesPerSecond));
  if (audio) detections.push(await detectInAudio(audio, config));

  const events = suppressRepeats(detections.flatMap((detection) => detection.events));
  return {
    events: events.map(({ gesture, confidence, at }) => ({
      gesture,
      confidence: Number(confidence.toFixed(2)),
      at: Math.round(at),
    })),
    durationMs: Math.max(...detections.map(({ durationMs }) => durationMs)),
  };
}
