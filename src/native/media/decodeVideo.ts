import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import pTimeout from 'p-timeout';
import type { LifecycleState } from '../../services/device';
import type { ReadonlyStore } from '../../services/ReadonlyStore';
import { withSharedObject } from './withSharedObject';

interface DecodedVideo {
  durationSec: number;
  /** Upright and at full size. The caller releases it. */
  frame: VideoThumbnail;
}

const LOAD_TIMEOUT_MS = 10_000;
/** A recording's audio can start before its first frame, so time 0 may have no image. */
const FRAME_TIME_SEC = 0.5;

function loadDurationSec(player: VideoPlayer, uri: string): Promise<number> {
  const durationSec = new Promise<number>((resolve, reject) => {
    // iOS also sends this event for an empty player and for a file that failed to load.
    player.addListener('sourceLoad', ({ duration }) => {
      if (duration > 0) resolve(duration);
    });
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') reject(new Error(`Cannot load ${uri}: ${error?.message}`));
    });
    // This promise resolves before the player has the item.
    player.replaceAsync(uri).catch(reject);
  });
  return pTimeout(durationSec, { milliseconds: LOAD_TIMEOUT_MS });
}

function decodeWithPlayer(uri: string): Promise<DecodedVideo> {
  // Playing, muting or attaching a view would take the iOS audio session from the camera.
  return withSharedObject(createVideoPlayer(null), async (player) => {
    const durationSec = await loadDurationSec(player, uri);
    const frameTimeSec = Math.min(FRAME_TIME_SEC, durationSec / 2);
    const [frame] = await player.generateThumbnailsAsync([frameTimeSec]);
    if (!frame) throw new Error(`${uri} has no frame at ${frameTimeSec} s`);
    return { durationSec, frame };
  });
}

function waitUntilActive(lifecycle: ReadonlyStore<LifecycleState>): Promise<void> {
  if (lifecycle.getState() === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = lifecycle.subscribe((state) => {
      if (state !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Rejects only after an attempt during which the app stayed active. In the background, iOS
 * withdraws the video decoder, and a recording that was stopped by leaving the app would appear
 * to be corrupt.
 */
export async function decodeVideo(
  uri: string,
  lifecycle: ReadonlyStore<LifecycleState>,
): Promise<DecodedVideo> {
  let hasStayedActive = lifecycle.getState() === 'active';
  const unsubscribe = lifecycle.subscribe(() => {
    hasStayedActive = false;
  });
  try {
    return await decodeWithPlayer(uri);
  } catch (error) {
    if (hasStayedActive) throw error;
    await waitUntilActive(lifecycle);
    return await decodeVideo(uri, lifecycle);
  } finally {
    unsubscribe();
  }
}
