import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Size } from '../../../domain/geometry';
import type { Shot } from '../../../domain/shot';
import { useServices } from '../../../services/ServicesContext';
import { ZoomableView } from './ZoomableView';

interface PhotoViewProps {
  shot: Shot;
  viewportSize: Size;
  onZoomChange: (isZoomed: boolean) => void;
  onError: () => void;
}

export function PhotoView({ shot, onError, ...zoomProps }: PhotoViewProps): ReactElement {
  const { getUri } = useServices().fileStorage;
  const { fileName, thumbnailFileName, width, height } = shot;
  return (
    <ZoomableView contentSize={{ width, height }} {...zoomProps}>
      <Image
        source={{ uri: getUri(fileName) }}
        placeholder={thumbnailFileName === null ? null : { uri: getUri(thumbnailFileName) }}
        contentFit="contain"
        placeholderContentFit="contain"
        // Zooming needs every pixel, and a full-size bitmap is too large to cache.
        allowDownscaling={false}
        cachePolicy="none"
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </ZoomableView>
  );
}
