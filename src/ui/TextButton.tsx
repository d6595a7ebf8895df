import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, type AppTextProps } from './AppText';
import { PressableScale } from './PressableScale';
import { MIN_TARGET_SIZE } from './theme';

interface TextButtonProps extends Pick<
  AppTextProps,
  'variant' | 'color' | 'weight' | 'maxFontSizeMultiplier'
> {
  label: string;
  onPress: () => void;
  role?: 'button' | 'link';
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  role = 'button',
  style,
  ...textProps
}: TextButtonProps): ReactElement {
  return (
    <PressableScale role={role} aria-label={label} onPress={onPress} style={[styles.target, style]}>
      <AppText variant="label" color="accent" weight="medium" {...textProps}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
