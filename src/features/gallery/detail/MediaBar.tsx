import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Overlay } from '../../../ui/Overlay';
import { colors } from '../../../ui/theme';
import { useScreenLayout } from '../../../ui/useScreenLayout';

const BAR_HEIGHT = 56;
const BAR_INSET = 12;

interface MediaBarProps {
  edge: 'top' | 'bottom';
  children: ReactNode;
}

/** A row of controls that floats over the shot. */
export function MediaBar({ edge, children }: MediaBarProps): ReactElement {
  const { insets, isLandscape } = useScreenLayout();
  // In landscape, the shot extends under the home indicator.
  const offset = isLandscape ? insets[edge] : BAR_INSET;
  return <Overlay style={[styles.bar, { [edge]: offset }]}>{children}</Overlay>;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: BAR_INSET,
    right: BAR_INSET,
    minHeight: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: BAR_HEIGHT / 2,
  },
});
