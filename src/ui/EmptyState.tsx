import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { colors, margins } from './theme';
import { useScreenLayout } from './useScreenLayout';

const FRAME_SIZE = 168;
const FRAME_PATH =
  'M2 43V28A26 26 0 0 1 28 2h15M125 2h15a26 26 0 0 1 26 26v15M166 125v15a26 26 0 0 1-26 26h-15M43 166H28a26 26 0 0 1-26-26v-15';

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  /** With a message, the title is large. */
  message?: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

/** Fills its parent with an explanation of why there is nothing to show. */
export function EmptyState({ glyph, title, message, children }: EmptyStateProps): ReactElement {
  const { isLandscape, isLargeText } = useScreenLayout();
  const hasMessage = message !== undefined;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {!isLandscape && !isLargeText && (
        <View aria-hidden style={styles.frame}>
          <Svg width={FRAME_SIZE} height={FRAME_SIZE} style={StyleSheet.absoluteFill}>
            <Path
              d={FRAME_PATH}
              fill="none"
              stroke={colors.outline}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </Svg>
          <Icon glyph={glyph} size={hasMessage ? 72 : 88} color="accent" />
        </View>
      )}
      <AppText role="heading" variant={hasMessage ? 'largeTitle' : 'title'} isCentered>
        {title}
      </AppText>
      {hasMessage && (
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {children !== undefined && <View style={styles.action}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: margins.onboarding,
  },
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 34,
  },
  message: { marginTop: 12, maxWidth: 480 },
  action: { marginTop: 32, minWidth: 190 },
});
