import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Size } from '../../../domain/geometry';
import type { Shot } from '../../../domain/shot';
import { useServices } from '../../../services/ServicesContext';
import { EmptyState } from '../../../ui/EmptyState';
import { useScreenLayout } from '../../../ui/useScreenLayout';
import { LibraryNotice } from './LibraryNotice';
import { PhotoView } from './PhotoView';
import { VideoPlayback } from './VideoPlayback';

function UnreadableShot({ shot }: { shot: Shot }): ReactElement {
  const nextStep =
    shot.assetId === null ? 'You can delete it here.' : 'Look for its copy in your photo library.';
  return (
    <EmptyState
      glyph={shot.kind === 'photo' ? ImageOff : VideoOff}
      title={`Can’t open ${shot.kind}`}
      message={`Its file is missing or damaged. ${nextStep}`}
    />
  );
}

interface ShotPageProps {
  shot: Shot;
  /** Only the current page holds a video player. */
  isCurrent: boolean;
  viewportSize: Size;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ShotPage({ shot, isCurrent, ...zoomProps }: ShotPageProps): ReactElement {
  const { fileStorage, system } = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const handleError = (): void => setIsUnreadable(true);
  const { isLandscape } = useScreenLayout();
  const isVideo = shot.kind === 'video';

  useEffect(() => {
    fileStorage.getFileSizeBytes(shot.fileName).then(
      (sizeBytes) => {
        if (sizeBytes === null) setIsUnreadable(true);
      },
      (error: unknown) => system.logError('getFileSizeBytes', error),
    );
  }, [fileStorage, shot.fileName, system]);

  if (isUnreadable) return <UnreadableShot shot={shot} />;
  return (
    <>
      {/* The key resets the zoom when the phone rotates. */}
      {!isVideo && (
        <PhotoView key={String(isLandscape)} shot={shot} onError={handleError} {...zoomProps} />
      )}
      {isVideo && shot.thumbnailFileName !== null && (
        <Image
          source={{ uri: fileStorage.getUri(shot.thumbnailFileName) }}
          contentFit="contain"
          cachePolicy="memory"
          style={styles.poster}
        />
      )}
      {isVideo && isCurrent && <VideoPlayback shot={shot} onError={handleError} />}
      {shot.assetId === null && <LibraryNotice edge={isVideo ? 'top' : 'bottom'} />}
    </>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, pointerEvents: 'none' },
});
