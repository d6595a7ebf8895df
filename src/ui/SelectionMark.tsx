import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { colors, getTranslucentColor, radii } from './theme';

interface SelectionMarkProps {
  isSelected: boolean;
  size?: number;
  isOverImage?: boolean;
}

/** Draws a checkbox or radio button. The control around it carries the accessibility state. */
export function SelectionMark({
  isSelected,
  size = 24,
  isOverImage = false,
}: SelectionMarkProps): ReactElement {
  return (
    <View
      style={[
        styles.mark,
        { width: size, height: size },
        isOverImage && styles.overImage,
        isSelected && styles.selected,
      ]}
    >
      {isSelected && <Icon glyph={Check} size={size - 8} color="textInverse" strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.full,
    borderColor: colors.outline,
  },
  overImage: { borderColor: colors.white, backgroundColor: getTranslucentColor('background', 0.4) },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});
