import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import pTimeout from 'p-timeout';
import { withSharedObject } from './withSharedObject';

interface DecodedVideo {
  durationSec: number;
  /** Upright and at full size. The caller releases it. */
  frame: VideoThumbnail;
}

/** Ensures that a player which sends no event is released. */
const LOAD_TIMEOUT_MS = 10_000;
/** A recording's audio can start before its first frame, so time 0 may have no image. */
const FRAME_TIME_SEC = 0.5;

function loadDurationSec(player: VideoPlayer, uri: string): Promise<number> {
  const durationSec = new Promise<number>((resolve, reject) => {
    // iOS also sends this event for a file that failed to load.
    player.addListener('sourceLoad', ({ duration }) => {
      if (duration > 0) resolve(duration);
    });
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') reject(new Error(`Cannot load ${uri}: ${error?.message}`));
    });
  });
  return pTimeout(durationSec, { milliseconds: LOAD_TIMEOUT_MS });
}

export function decodeVideo(uri: string): Promise<DecodedVideo> {
  // Playing, muting or attaching a view would take the iOS audio session from the camera.
  return withSharedObject(createVideoPlayer(uri), async (player) => {
    const durationSec = await loadDurationSec(player, uri);
    const frameTimeSec = Math.min(FRAME_TIME_SEC, durationSec / 2);
    const [frame] = await player.generateThumbnailsAsync([frameTimeSec]);
    if (!frame) throw new Error(`${uri} has no frame at ${frameTimeSec} s`);
    return { durationSec, frame };
  });
}
