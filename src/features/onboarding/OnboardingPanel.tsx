import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { colors, margins, maxFontScales } from '../../ui/theme';
import { useScreenLayout } from '../../ui/useScreenLayout';
import type { Panel } from './panels';

function Illustration({ panel }: { panel: Panel }): ReactElement {
  const { isCompact, isLargeText } = useScreenLayout();
  const height = isCompact || isLargeText ? 260 : 380;
  const scale = height / 380;
  return (
    <View aria-hidden style={styles.illustration}>
      <SvgXml xml={panel.illustrationSvg} width={360 * scale} height={height} />
      <AppText
        variant={scale < 1 ? 'footnote' : 'label'}
        weight="medium"
        isCentered
        maxFontSizeMultiplier={maxFontScales.fixed}
        style={[styles.distanceLabel, { left: 138 * scale - 40, top: 364 * scale - 10 }]}
      >
        {panel.distanceLabel}
      </AppText>
    </View>
  );
}

interface OnboardingPanelProps {
  panel: Panel;
  isCurrent: boolean;
}

export function OnboardingPanel({ panel, isCurrent }: OnboardingPanelProps): ReactElement {
  const { width } = useScreenLayout();
  return (
    <View aria-hidden={!isCurrent} style={[styles.panel, { width }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Illustration panel={panel} />
        <AppText role="heading" variant="largeTitle">
          {panel.title}
        </AppText>
        <AppText color="textSecondary" style={styles.body}>
          {panel.body}
        </AppText>
        <View accessible style={styles.tip}>
          <Icon glyph={panel.tip.glyph} color="accent" />
          <View style={styles.tipText}>
            <AppText variant="label">{panel.tip.title}</AppText>
            <AppText variant="footnote" color="textSecondary">
              {panel.tip.detail}
            </AppText>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { height: '100%' },
  content: { flexGrow: 1, paddingHorizontal: margins.onboarding, paddingBottom: 8 },
  illustration: { alignSelf: 'center', marginTop: 8, marginBottom: 26 },
  distanceLabel: { position: 'absolute', width: 80 },
  body: { flexGrow: 1, marginTop: 12, marginBottom: 16 },
  tip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingTop: 20,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tipText: { flex: 1, gap: 2 },
});
