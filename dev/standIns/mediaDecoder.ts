import type { MediaKind } from '../../src/domain/shot';
import type { MediaDecoder } from '../../src/services/media';
import {
  encodeJpeg,
  getMediaSize,
  limitSize,
  loadImage,
  loadVideo,
  resetCanvas,
  waitForVideoEvent,
  type MediaElement,
} from '../mediaElements';

const THUMBNAIL_SIDE_LENGTH = 640;

function loadMedia(uri: string, kind: MediaKind): Promise<MediaElement> {
  return kind === 'photo' ? loadImage(uri) : loadVideo(uri);
}

async function seekVideo(video: HTMLVideoElement, positionSec: number): Promise<void> {
  video.currentTime = positionSec;
  await waitForVideoEvent(video, 'seeked');
}

async function readDurationSec(video: HTMLVideoElement): Promise<number> {
  // MediaRecorder writes no duration. Seeking past the end makes the browser compute it.
  if (video.duration === Infinity) await seekVideo(video, Number.MAX_SAFE_INTEGER);
  return video.duration;
}

export const browserMediaDecoder: MediaDecoder = {
  async readMetadata(uri, kind) {
    const media = await loadMedia(uri, kind);
    const durationSec = media instanceof HTMLVideoElement ? await readDurationSec(media) : null;
    return { ...getMediaSize(media), durationSec };
  },
  async createThumbnail(uri, kind) {
    const media = await loadMedia(uri, kind);
    // A video has no drawable frame until it has played or seeked.
    if (media instanceof HTMLVideoElement) await seekVideo(media, 0.1);
    const size = limitSize(getMediaSize(media), THUMBNAIL_SIDE_LENGTH);
    const canvas = document.createElement('canvas');
    resetCanvas(canvas, size).drawImage(media, 0, 0, size.width, size.height);
    return encodeJpeg(canvas);
  },
};
