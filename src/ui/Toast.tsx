import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Fade } from './Fade';
import { Icon, type Glyph } from './Icon';
import { colors, maxFontScales, radii } from './theme';

const TOAST_DURATION_MS = 4000;

export interface ToastContent {
  glyph: Glyph;
  title: string;
  message: string;
}

/** Returns the current toast and a function that shows one. Null dismisses it early. */
export function useToast(): [ToastContent | null, (content: ToastContent | null) => void] {
  const [content, setContent] = useState<ToastContent | null>(null);
  useEffect(() => {
    if (!content) return;
    const timer = setTimeout(() => setContent(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);
  return [content, setContent];
}

interface ToastProps {
  content: ToastContent | null;
  /** Readable from across the room. */
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * Each screen renders its own toast, because a native modal would cover a global one. The screen
 * also announces the text to screen readers.
 */
export function Toast({ content, isLarge = false, style }: ToastProps): ReactElement {
  return (
    <Fade style={style}>
      {content && (
        <View accessible role="alert" style={[styles.toast, isLarge && styles.largeToast]}>
          <Icon glyph={content.glyph} size={isLarge ? 56 : 32} color="textInverse" />
          <View style={styles.text}>
            <AppText
              variant={isLarge ? 'largeTitle' : 'headline'}
              color="textInverse"
              maxFontSizeMultiplier={isLarge ? maxFontScales.fixed : maxFontScales.text}
            >
              {content.title}
            </AppText>
            <AppText
              variant="label"
              weight="regular"
              color="textInverseMuted"
              maxFontSizeMultiplier={isLarge ? maxFontScales.compact : maxFontScales.text}
            >
              {content.message}
            </AppText>
          </View>
        </View>
      )}
    </Fade>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 16,
    borderRadius: radii.card,
    backgroundColor: colors.textPrimary,
    pointerEvents: 'none',
  },
  largeToast: { borderRadius: 24 },
  text: { flex: 1, gap: 2 },
});
