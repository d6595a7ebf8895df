import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { margins, maxFontScales, MIN_TARGET_SIZE } from './theme';
import { useScreenLayout } from './useScreenLayout';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A modal screen has a Close button in place of Back. */
  isModal?: boolean;
  onBack: () => void;
}

/** Includes the top safe area. */
export function ScreenHeader({
  title,
  subtitle,
  isModal = false,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { insets } = useScreenLayout();
  return (
    <View style={[styles.header, { paddingTop: insets.top + 4 }]}>
      <IconButton
        glyph={isModal ? ChevronDown : ChevronLeft}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack}
      />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="headline"
          isCentered
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="footnote"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: margins.list,
    paddingBottom: 12,
  },
  // The margin balances the button, so the titles are centered on the screen.
  titles: { flex: 1, marginRight: MIN_TARGET_SIZE },
});
