import type { Size } from '../../src/domain/geometry';
import { isQuarterTurn } from '../../src/domain/previewMapping';
import type { Services } from '../../src/services/Services';
import { getAssetUrl } from '../getAssetUrl';
import { getMediaSize, limitSize, loadImage, loadVideo, resetCanvas } from '../mediaElements';
import { DEMO_IMAGE_SIZE, drawDemoScene, type DemoPose } from './demoScene';

/**
 * WebAssembly is several times slower than native inference. When a frame takes longer than this,
 * the demo scene and video files wait, so that the models do not miss a gesture.
 */
const MAX_FRAME_INTERVAL_MS = 125;

type Input =
  | { type: 'demo' | 'photo'; media: HTMLImageElement }
  | { type: 'video'; media: HTMLVideoElement }
  | { type: 'webcam'; media: HTMLVideoElement; stream: MediaStream };

/** What the preview's camera sees: the demo scene, a file or the webcam. */
export interface VideoSource {
  /** Multiplies the image's brightness. */
  lightLevel: number;
  /** The demo person's size: 1 is near, and 0 leaves the room empty. */
  subjectScale: number;
  /** Returns to the neutral pose after `durationMs` on the source's clock. */
  showDemoPose: (pose: DemoPose, durationMs?: number) => Promise<void>;
  /** Shows a photo, or plays a video in a loop. */
  showFile: (file: File) => Promise<void>;
  showStream: (stream: MediaStream) => Promise<void>;
  /** Call once per analyzed frame. Returns the frame's timestamp. */
  advanceClock: () => number;
  getFrameSize: () => Size;
  /** Draws the current upright frame, and sizes `canvas` to it. */
  drawFrame: (canvas: HTMLCanvasElement, isMirrored: boolean) => CanvasRenderingContext2D;
}

export function createVideoSource(deviceRotation: Services['deviceRotation']): VideoSource {
  let input: Input | null = null;
  let timestampMs = 0;
  let lastFrameTimeMs = performance.now();
  let poseEndTimestampMs = Infinity;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;

  function replaceInput(nextInput: Input, durationMs = Infinity): void {
    if (input?.type === 'webcam') input.stream.getTracks().forEach((track) => track.stop());
    if (input?.type === 'video') input.media.pause();
    input = nextInput;
    poseEndTimestampMs = timestampMs + durationMs;
  }

  function playOneInterval(video: HTMLVideoElement): void {
    video.playbackRate = 1;
    clearTimeout(pauseTimer);
    pauseTimer = setTimeout(() => (video.playbackRate = 0), MAX_FRAME_INTERVAL_MS);
  }

  async function startVideo(videoInput: string | MediaStream): Promise<HTMLVideoElement> {
    const video = Object.assign(await loadVideo(videoInput), { loop: true });
    await video.play();
    return video;
  }

  const source: VideoSource = {
    lightLevel: 1,
    subjectScale: 1,
    async showDemoPose(pose, durationMs) {
      const media = await loadImage(getAssetUrl(`dev/demo-scene/${pose}.png`));
      replaceInput({ type: 'demo', media }, durationMs);
    },
    async showFile(file) {
      const url = URL.createObjectURL(file);
      if (file.type.startsWith('image/'))
        replaceInput({ type: 'photo', media: await loadImage(url) });
      else replaceInput({ type: 'video', media: await startVideo(url) });
    },
    async showStream(stream) {
      replaceInput({ type: 'webcam', media: await startVideo(stream), stream });
    },
    advanceClock() {
      const elapsedMs = performance.now() - lastFrameTimeMs;
      lastFrameTimeMs += elapsedMs;
      timestampMs +=
        input?.type === 'webcam' ? elapsedMs : Math.min(elapsedMs, MAX_FRAME_INTERVAL_MS);
      if (input?.type === 'video') playOneInterval(input.media);
      if (timestampMs >= poseEndTimestampMs) void source.showDemoPose('neutral');
      return timestampMs;
    },
    getFrameSize() {
      const { width, height } = DEMO_IMAGE_SIZE;
      if (input && input.type !== 'demo') return limitSize(getMediaSize(input.media), height);
      return isQuarterTurn(deviceRotation.getState())
        ? { width: height, height: width }
        : { width, height };
    },
    drawFrame(canvas, isMirrored) {
      const size = source.getFrameSize();
      const context = resetCanvas(canvas, size);
      context.fillRect(0, 0, size.width, size.height);
      if (isMirrored) context.setTransform(-1, 0, 0, 1, size.width, 0);
      if (input?.type === 'demo') drawDemoScene(context, input.media, source.subjectScale);
      else if (input) context.drawImage(input.media, 0, 0, size.width, size.height);
      context.globalAlpha = 1 - source.lightLevel;
      context.fillRect(0, 0, size.width, size.height);
      return context;
    },
  };
  return source;
}
