import { useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../state/StoresContext';
import { useAppearance } from '../../ui/AppearanceContext';
import { Button } from '../../ui/Button';
import { TextButton } from '../../ui/TextButton';
import { colors, margins, maxFontScales, MIN_TARGET_SIZE, radii } from '../../ui/theme';
import { useScreenLayout } from '../../ui/useScreenLayout';
import { OnboardingPanel } from './OnboardingPanel';
import { PANELS } from './panels';

const LAST_PANEL_INDEX = PANELS.length - 1;

function ProgressSteps({ panelIndex }: { panelIndex: number }): ReactElement {
  return (
    <View accessible aria-label={`Step ${panelIndex + 1} of ${PANELS.length}`} style={styles.steps}>
      {PANELS.map(({ title }, index) => (
        <View key={title} style={[styles.step, index <= panelIndex && styles.reachedStep]} />
      ))}
    </View>
  );
}

export function OnboardingScreen(): ReactElement {
  const { accessibility } = useServices();
  const { permissions, settings } = useStores();
  const { width, insets } = useScreenLayout();
  const { isReduceMotionEnabled } = useAppearance();
  const pager = useRef<ScrollView>(null);
  const [panelIndex, setPanelIndex] = useState(0);
  const isLastPanel = panelIndex === LAST_PANEL_INDEX;

  function showPanel(index: number): void {
    setPanelIndex(index);
    pager.current?.scrollTo({ x: index * width, animated: !isReduceMotionEnabled });
    const panel = PANELS[index];
    if (panel) accessibility.announce(`${panel.title}. ${panel.body}`);
  }

  function handleSwipeEnd({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setPanelIndex(Math.round(nativeEvent.contentOffset.x / width));
  }

  async function finishOnboarding(): Promise<void> {
    await permissions.request('camera');
    settings.updateSettings({ onboardingDone: true });
  }

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top + 4, paddingBottom: insets.bottom + 16 }]}
    >
      <View style={styles.header}>
        <ProgressSteps panelIndex={panelIndex} />
        {!isLastPanel && (
          <TextButton
            label="Skip"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScales.compact}
            onPress={() => showPanel(LAST_PANEL_INDEX)}
            style={styles.skipButton}
          />
        )}
      </View>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onMomentumScrollEnd={handleSwipeEnd}
      >
        {PANELS.map((panel, index) => (
          <OnboardingPanel key={panel.title} panel={panel} isCurrent={index === panelIndex} />
        ))}
      </ScrollView>
      <Button
        label={isLastPanel ? 'Continue' : 'Next'}
        onPress={() => (isLastPanel ? void finishOnboarding() : showPanel(panelIndex + 1))}
        style={styles.nextButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    height: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: margins.onboarding,
  },
  steps: { flexDirection: 'row', gap: 6 },
  step: { width: 28, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.accent },
  skipButton: { alignItems: 'flex-end' },
  nextButton: { marginTop: 16, marginHorizontal: margins.onboarding },
});
