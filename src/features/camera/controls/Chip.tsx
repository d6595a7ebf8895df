import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText, type AppTextProps } from '../../../ui/AppText';
import { Overlay } from '../../../ui/Overlay';
import { colors, maxFontScales, radii, type ColorName } from '../../../ui/theme';
import { ROW_HEIGHT } from '../cameraLayout';

interface ChipProps extends ViewProps {
  /** Without a fill, the chip is a dark overlay. */
  fill?: ColorName;
}

/** The rounded container of the camera's indicators and toggles. */
export function Chip({ fill, style, ...viewProps }: ChipProps): ReactElement {
  if (!fill) return <Overlay {...viewProps} style={[styles.chip, style]} />;
  return <View {...viewProps} style={[styles.chip, { backgroundColor: colors[fill] }, style]} />;
}

export function ChipText(props: AppTextProps): ReactElement {
  return (
    <AppText
      variant="headline"
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScales.compact}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: ROW_HEIGHT,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
