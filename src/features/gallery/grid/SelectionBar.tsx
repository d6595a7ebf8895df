import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Fade } from '../../../ui/Fade';
import { Overlay } from '../../../ui/Overlay';
import { margins } from '../../../ui/theme';
import { useScreenLayout } from '../../../ui/useScreenLayout';

/** Without the safe area. */
export const SELECTION_BAR_SIZE = 72;

/** Replaces the tab bar while it has children. */
export function SelectionBar({ children }: { children: ReactNode }): ReactElement {
  const { insets } = useScreenLayout();
  return (
    <Fade style={styles.frame}>
      {children && (
        <Overlay variant="bar" style={[styles.bar, { height: SELECTION_BAR_SIZE + insets.bottom }]}>
          {children}
        </Overlay>
      )}
    </Fade>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: { paddingTop: 12, paddingHorizontal: margins.list },
});
