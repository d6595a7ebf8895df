import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { VideoThumbnail } from 'expo-video';
import type { MediaMetadata } from '../../domain/shot';
import type { LifecycleState } from '../../services/device';
import type { MediaDecoder } from '../../services/media';
import type { ReadonlyStore } from '../../services/ReadonlyStore';
import { decodeVideo } from './decodeVideo';
import { retryInForeground } from './retryInForeground';
import { withSharedObject } from './withSharedObject';

/** Covers a Gallery tile on a 3x screen in either orientation. */
const THUMBNAIL_HEIGHT_PIXELS = 720;
const THUMBNAIL_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8 };

/** Rendering applies the EXIF orientation. */
function readPhotoMetadata(uri: string): Promise<MediaMetadata> {
  return withSharedObject(ImageManipulator.manipulate(uri), async (context) => {
    const image = await context.renderAsync();
    return withSharedObject(image, ({ width, height }) => ({ width, height, durationSec: null }));
  });
}

function saveThumbnail(source: string | VideoThumbnail): Promise<string> {
  return withSharedObject(ImageManipulator.manipulate(source), async (context) => {
    context.resize({ height: THUMBNAIL_HEIGHT_PIXELS });
    const image = await context.renderAsync();
    const { uri } = await withSharedObject(image, () => image.saveAsync(THUMBNAIL_OPTIONS));
    return uri;
  });
}

async function readVideoMetadata(uri: string): Promise<MediaMetadata> {
  const { durationSec, frame } = await decodeVideo(uri);
  return withSharedObject(frame, ({ width, height }) => ({ width, height, durationSec }));
}

async function saveVideoThumbnail(uri: string): Promise<string> {
  const { frame } = await decodeVideo(uri);
  return withSharedObject(frame, saveThumbnail);
}

export function createMediaDecoder(lifecycle: ReadonlyStore<LifecycleState>): MediaDecoder {
  return {
    readMetadata: (uri, kind) =>
      retryInForeground(lifecycle, () =>
        kind === 'photo' ? readPhotoMetadata(uri) : readVideoMetadata(uri),
      ),
    createThumbnail: (uri, kind) =>
      retryInForeground(lifecycle, () =>
        kind === 'photo' ? saveThumbnail(uri) : saveVideoThumbnail(uri),
      ),
  };
}
