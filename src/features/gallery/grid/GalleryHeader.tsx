import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { TextButton } from '../../../ui/TextButton';
import { colors, margins, maxFontScales, MIN_TARGET_SIZE, radii } from '../../../ui/theme';
import type { Selection } from './useSelection';

interface GalleryHeaderProps {
  selection: Selection;
  canSelect: boolean;
}

export function GalleryHeader({ selection, canSelect }: GalleryHeaderProps): ReactElement {
  const { isActive, shots, startSelection, endSelection } = selection;
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="largeTitle" style={styles.title}>
        {isActive ? `${shots.length} selected` : 'Gallery'}
      </AppText>
      {(isActive || canSelect) && (
        <TextButton
          label={isActive ? 'Cancel' : 'Select'}
          color="textPrimary"
          maxFontSizeMultiplier={maxFontScales.compact}
          onPress={isActive ? endSelection : startSelection}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 5,
    marginBottom: 10,
    paddingHorizontal: margins.list,
  },
  title: { flex: 1 },
  button: { paddingHorizontal: 16, borderRadius: radii.full, backgroundColor: colors.surface },
});
