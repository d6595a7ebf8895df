import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { useScreenLayout } from './useScreenLayout';

interface SheetPromptProps {
  /** Omitted in landscape and with large text, to keep the buttons on screen. */
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

/** The content of a `BottomSheet` that asks for a decision. */
export function SheetPrompt({
  illustration,
  title,
  message,
  children,
}: SheetPromptProps): ReactElement {
  const { isLandscape, isLargeText } = useScreenLayout();
  return (
    <>
      {!isLandscape && !isLargeText && (
        <View aria-hidden style={styles.illustration}>
          {illustration}
        </View>
      )}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.buttons}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', marginBottom: 16 },
  message: { marginTop: 8, paddingHorizontal: 8 },
  buttons: { gap: 8, marginTop: 24 },
});
