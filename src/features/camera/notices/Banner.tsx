import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Icon, type Glyph } from '../../../ui/Icon';
import { Overlay } from '../../../ui/Overlay';
import { PressableScale } from '../../../ui/PressableScale';
import { TextButton } from '../../../ui/TextButton';
import { maxFontScales, MIN_TARGET_SIZE, radii } from '../../../ui/theme';

export interface BannerText {
  glyph: Glyph;
  title: string;
  message: string;
}

export interface BannerAction {
  label: string;
  onPress: () => void;
}

export interface BannerProps extends BannerText {
  action: BannerAction;
  onDismiss: () => void;
}

export function Banner({ glyph, title, message, action, onDismiss }: BannerProps): ReactElement {
  const textProps = { maxFontSizeMultiplier: maxFontScales.compact };
  return (
    <Overlay variant="banner" style={styles.banner}>
      <Icon glyph={glyph} color="accent" />
      <View style={styles.text}>
        <View accessible role="alert" style={styles.summary}>
          <AppText variant="headline" {...textProps}>
            {title}
          </AppText>
          <AppText variant="label" weight="regular" color="textSecondary" {...textProps}>
            {message}
          </AppText>
        </View>
        <TextButton {...action} weight="semiBold" {...textProps} style={styles.action} />
      </View>
      <PressableScale aria-label="Dismiss" onPress={onDismiss} style={styles.dismissButton}>
        <Icon glyph={X} size={20} color="textSecondary" />
      </PressableScale>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingTop: 15,
    paddingLeft: 15,
    paddingRight: MIN_TARGET_SIZE,
    paddingBottom: 4,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
  summary: { gap: 2 },
  action: { alignSelf: 'flex-start' },
  dismissButton: { position: 'absolute', top: 4, right: 4, padding: 12 },
});
