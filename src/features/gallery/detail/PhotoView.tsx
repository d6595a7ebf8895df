import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Size } from '../../../domain/geometry';
import type { Shot } from '../../../domain/shot';
import { useServices } from '../../../services/ServicesContext';
import { ZoomableView } from './ZoomableView';

/**
 * expo-image decodes at the size of its view, so a zoomed photo gets a second, larger view. Turning
 * downscaling off instead would exceed Android's bitmap size limit from 26 megapixels.
 */
const DETAIL_SCALE = 2.5;

interface PhotoViewProps {
  shot: Shot;
  viewportSize: Size;
  onZoomChange: (isZoomed: boolean) => void;
  onError: () => void;
}

export function PhotoView({
  shot,
  viewportSize,
  onZoomChange,
  onError,
}: PhotoViewProps): ReactElement {
  const { getUri } = useServices().fileStorage;
  const { fileName, thumbnailFileName, width, height } = shot;
  const [isZoomed, setIsZoomed] = useState(false);
  const imageProps = {
    source: { uri: getUri(fileName) },
    contentFit: 'contain',
    cachePolicy: 'none',
  } as const;

  useEffect(() => {
    if (!isZoomed) return;
    onZoomChange(true);
    return () => onZoomChange(false);
  }, [isZoomed, onZoomChange]);

  return (
    <ZoomableView
      contentSize={{ width, height }}
      viewportSize={viewportSize}
      isZoomed={isZoomed}
      onZoomChange={setIsZoomed}
    >
      <Image
        {...imageProps}
        placeholder={thumbnailFileName === null ? null : { uri: getUri(thumbnailFileName) }}
        placeholderContentFit="contain"
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      {isZoomed && <Image {...imageProps} style={styles.detail} />}
    </ZoomableView>
  );
}

const styles = StyleSheet.create({
  detail: {
    position: 'absolute',
    width: `${100 * DETAIL_SCALE}%`,
    height: `${100 * DETAIL_SCALE}%`,
    transformOrigin: 'top left',
    transform: [{ scale: 1 / DETAIL_SCALE }],
  },
});
