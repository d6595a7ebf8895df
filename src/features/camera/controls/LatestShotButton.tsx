import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../state/StoresContext';
import { Icon } from '../../../ui/Icon';
import { Overlay } from '../../../ui/Overlay';
import { PressableScale } from '../../../ui/PressableScale';
import { colors, radii } from '../../../ui/theme';
import { THUMBNAIL_SIZE } from '../cameraLayout';
import { getThumbnailSource } from '../../../state/shots/shotSources';

export function LatestShotButton(): ReactElement {
  const navigation = useNavigation();
  const { fileStorage } = useServices();
  const shot = useStore(useStores().shots.state, (state) => state.latestShot);

  function openShot(): void {
    if (shot) navigation.navigate('ShotDetail', { shotId: shot.id, trigger: null });
    else navigation.navigate('Gallery');
  }

  return (
    <PressableScale aria-label={shot ? 'Open latest shot' : 'Open Gallery'} onPress={openShot}>
      <Overlay style={styles.frame}>
        <Icon glyph={Images} size={22} />
        {shot && (
          <Image
            source={getThumbnailSource(shot, fileStorage)}
            cachePolicy="memory"
            style={styles.image}
          />
        )}
      </Overlay>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
  image: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1.5,
    borderColor: colors.textPrimary,
    borderRadius: radii.thumbnail,
  },
});
