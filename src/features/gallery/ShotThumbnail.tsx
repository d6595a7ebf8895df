import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Shot } from '../../domain/shot';
import { useServices } from '../../services/ServicesContext';
import { Icon } from '../../ui/Icon';
import { colors } from '../../ui/theme';

interface ShotThumbnailProps {
  shot: Shot;
  style: StyleProp<ViewStyle>;
}

export function ShotThumbnail({ shot, style }: ShotThumbnailProps): ReactElement {
  const { fileStorage } = useServices();
  // The grid recycles this component, so the failure is tied to the file.
  const [failedFileName, setFailedFileName] = useState<string | null>(null);
  const fileName = shot.thumbnailFileName ?? (shot.kind === 'photo' ? shot.fileName : null);

  return (
    <View style={[styles.frame, style]}>
      {fileName === null || fileName === failedFileName ? (
        <Icon glyph={shot.kind === 'photo' ? ImageOff : Video} size={28} color="outline" />
      ) : (
        <Image
          source={{ uri: fileStorage.getUri(fileName) }}
          recyclingKey={fileName}
          // A disk cache would keep a copy after the shot is deleted.
          cachePolicy="memory"
          onError={() => setFailedFileName(fileName)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
});
