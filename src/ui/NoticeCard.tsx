import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { colors, radii, type ColorName } from './theme';
import type { ToastContent } from './Toast';

interface NoticeCardProps extends ToastContent {
  glyphColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A notice that stays in the layout for as long as its cause lasts. */
export function NoticeCard({
  glyph,
  glyphColor = 'accent',
  title,
  message,
  style,
}: NoticeCardProps): ReactElement {
  return (
    <View accessible role="alert" style={[styles.card, style]}>
      <Icon glyph={glyph} size={32} color={glyphColor} />
      <View style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="label" weight="regular" color="textSecondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: 16,
    paddingLeft: 20,
    paddingRight: 16,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: 4 },
});
