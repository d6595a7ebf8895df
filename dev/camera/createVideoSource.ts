import type { Size } from '../../src/domain/geometry';
import { isQuarterTurn } from '../../src/domain/previewMapping';
import type { Services } from '../../src/services/Services';
import { getAssetUrl } from '../getAssetUrl';
import {
  getMediaSize,
  limitSize,
  loadImage,
  loadVideo,
  resetCanvas,
  type MediaElement,
} from '../mediaElements';
import { DEMO_IMAGE_SIZE, drawDemoScene, type DemoPose } from './demoScene';

/** What the preview's camera sees: the demo scene, a file or the webcam. */
export interface VideoSource {
  /** Multiplies the image's brightness. */
  lightLevel: number;
  /** The demo person's size: 1 is near, and 0 leaves the room empty. */
  subjectScale: number;
  showDemoPose: (pose: DemoPose) => Promise<void>;
  /** Shows a photo, or plays a video in a loop. */
  showFile: (file: File) => Promise<void>;
  showStream: (stream: MediaStream) => Promise<void>;
  getFrameSize: () => Size;
  /** Draws the current upright frame, and sizes `canvas` to it. */
  drawFrame: (canvas: HTMLCanvasElement, isMirrored: boolean) => CanvasRenderingContext2D;
}

export function createVideoSource(deviceRotation: Services['deviceRotation']): VideoSource {
  let current: { media: MediaElement; isDemo: boolean } | null = null;

  function showMedia(media: MediaElement, isDemo: boolean): void {
    if (current?.media instanceof HTMLVideoElement) {
      const webcamStream = current.media.srcObject as MediaStream | null;
      webcamStream?.getTracks().forEach((track) => track.stop());
      current.media.pause();
    }
    current = { media, isDemo };
  }

  async function playVideo(videoInput: string | MediaStream): Promise<void> {
    const video = Object.assign(await loadVideo(videoInput), { loop: true });
    await video.play();
    showMedia(video, false);
  }

  function getFrameSize(): Size {
    const { width, height } = DEMO_IMAGE_SIZE;
    if (current && !current.isDemo) return limitSize(getMediaSize(current.media), height);
    return isQuarterTurn(deviceRotation.getState())
      ? { width: height, height: width }
      : { width, height };
  }

  const source: VideoSource = {
    lightLevel: 1,
    subjectScale: 1,
    showDemoPose: async (pose) =>
      showMedia(await loadImage(getAssetUrl(`dev/demo-scene/${pose}.png`)), true),
    async showFile(file) {
      const url = URL.createObjectURL(file);
      if (file.type.startsWith('image/')) showMedia(await loadImage(url), false);
      else await playVideo(url);
    },
    showStream: playVideo,
    getFrameSize,
    drawFrame(canvas, isMirrored) {
      const size = getFrameSize();
      const context = resetCanvas(canvas, size);
      context.fillRect(0, 0, size.width, size.height);
      if (isMirrored) context.setTransform(-1, 0, 0, 1, size.width, 0);
      if (current?.isDemo) drawDemoScene(context, current.media, source.subjectScale);
      else if (current) context.drawImage(current.media, 0, 0, size.width, size.height);
      context.globalAlpha = 1 - source.lightLevel;
      context.fillRect(0, 0, size.width, size.height);
      return context;
    },
  };
  return source;
}
