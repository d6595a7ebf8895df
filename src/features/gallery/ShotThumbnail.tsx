import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Shot } from '../../domain/shot';
import { useServices } from '../../services/ServicesContext';
import { getThumbnailSource } from '../../state/shots/shotSources';
import { Icon } from '../../ui/Icon';
import { colors } from '../../ui/theme';

interface ShotThumbnailProps {
  shot: Shot;
  style: StyleProp<ViewStyle>;
}

export function ShotThumbnail({ shot, style }: ShotThumbnailProps): ReactElement {
  const { fileStorage } = useServices();
  // The grid recycles this component, so the failure is tied to the file.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const source = getThumbnailSource(shot, fileStorage);

  return (
    <View style={[styles.frame, style]}>
      {source === null || source.uri === failedUri ? (
        <Icon glyph={shot.kind === 'photo' ? ImageOff : Video} size={28} color="outline" />
      ) : (
        <Image
          source={source}
          recyclingKey={source.uri}
          // A disk cache would keep a copy after the shot is deleted.
          cachePolicy="memory"
          onError={() => setFailedUri(source.uri)}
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
