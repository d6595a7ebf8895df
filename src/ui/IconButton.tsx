import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { PressableScale } from './PressableScale';
import { colors, MIN_TARGET_SIZE, radii } from './theme';

interface IconButtonProps {
  glyph: Glyph;
  label: string;
  onPress: () => void;
}

export function IconButton({ glyph, label, onPress }: IconButtonProps): ReactElement {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.button}>
      <Icon glyph={glyph} size={20} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
