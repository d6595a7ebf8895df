import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Overlay } from '../../../ui/Overlay';

const BAR_HEIGHT = 56;
const BAR_INSET = 12;

interface MediaBarProps {
  edge: 'top' | 'bottom';
  children: ReactNode;
}

/** A row of controls that floats over the shot. */
export function MediaBar({ edge, children }: MediaBarProps): ReactElement {
  return <Overlay style={[styles.bar, { [edge]: BAR_INSET }]}>{children}</Overlay>;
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
    borderRadius: BAR_HEIGHT / 2,
  },
});
