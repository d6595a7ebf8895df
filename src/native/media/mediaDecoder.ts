import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { VideoThumbnail } from 'expo-video';
import type { MediaMetadata } from '../../domain/shot';
import type { LifecycleState } from '../../services/device';
import type { MediaDecoder } from '../../services/media';
import type { ReadonlyStore } from '../../services/ReadonlyStore';
import { decodeVideo } from './decodeVideo';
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

export function createMediaDecoder(lifecycle: ReadonlyStore<LifecycleState>): MediaDecoder {
  return {
    async readMetadata(uri, kind) {
      if (kind === 'photo') return readPhotoMetadata(uri);
      const { durationSec, frame } = await decodeVideo(uri, lifecycle);
      return withSharedObject(frame, ({ width, height }) => ({ width, height, durationSec }));
    },
    async createThumbnail(uri, kind) {
      if (kind === 'photo') return saveThumbnail(uri);
      const { frame } = await decodeVideo(uri, lifecycle);
      return withSharedObject(frame, saveThumbnail);
    },
  };
}
