import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Icon, type Glyph } from './Icon';
import { colors, margins, maxFontScales } from './theme';
import { useScreenLayout } from './useScreenLayout';

export interface MessageScreenProps {
  glyph: Glyph;
  title: string;
  message: string;
  /** Shown above the button. */
  privacyNote?: string;
  actionLabel: string;
  onAction: () => void;
  hasTabBar?: boolean;
}

/** A whole screen that explains a problem and offers one action. */
export function MessageScreen({
  privacyNote,
  actionLabel,
  onAction,
  hasTabBar = false,
  ...explanation
}: MessageScreenProps): ReactElement {
  const { insets, tabBarHeight } = useScreenLayout();
  const paddingBottom = hasTabBar ? tabBarHeight : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      <EmptyState {...explanation} />
      <View style={styles.footer}>
        {privacyNote !== undefined && (
          <View style={styles.note}>
            <Icon glyph={ShieldCheck} size={16} color="textSecondary" />
            <AppText
              variant="footnote"
              color="textSecondary"
              maxFontSizeMultiplier={maxFontScales.compact}
              style={styles.noteText}
            >
              {privacyNote}
            </AppText>
          </View>
        )}
        <Button label={actionLabel} onPress={onAction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: 16,
    paddingHorizontal: margins.onboarding,
    paddingBottom: 24,
  },
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  noteText: { flexShrink: 1 },
});
