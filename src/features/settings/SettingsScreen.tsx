import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useIsPremium } from '../../state/settings/useSettings';
import { BottomSheet } from '../../ui/BottomSheet';
import { ScreenToast } from '../../ui/ScreenToast';
import { useTabBarVariant } from '../../ui/TabBarContext';
import { useScreenLayout } from '../../ui/useScreenLayout';
import { CollapsingTitleScrollView } from './list/CollapsingTitleScrollView';
import { MicrophonePrompt } from './MicrophonePrompt';
import { CountdownSection } from './sections/CountdownSection';
import { DetectionSection } from './sections/DetectionSection';
import { PhotosSection } from './sections/PhotosSection';
import { PremiumCard } from './sections/PremiumCard';
import { SettingsFooter } from './sections/SettingsFooter';
import { SubscriptionSection } from './sections/SubscriptionSection';
import { TriggersSection } from './sections/TriggersSection';
import { UpgradeCard } from './sections/UpgradeCard';
import { useSettingsToast } from './useSettingsToast';

export function SettingsScreen(): ReactElement {
  const { announce } = useServices().accessibility;
  const { tabBarHeight } = useScreenLayout();
  const isPremium = useIsPremium();
  const [toast, showToast] = useSettingsToast();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const closePrompt = (): void => setIsPromptOpen(false);
  useTabBarVariant(isPromptOpen ? 'hidden' : 'standard');

  return (
    <View style={styles.fill}>
      <View aria-hidden={isPromptOpen} style={styles.fill}>
        <CollapsingTitleScrollView title="Settings">
          <View style={styles.sections}>
            {isPremium ? <PremiumCard /> : <UpgradeCard />}
            <DetectionSection />
            <TriggersSection onMicrophoneDenied={() => setIsPromptOpen(true)} />
            <CountdownSection />
            <PhotosSection />
            <SubscriptionSection onNotice={showToast} />
            <SettingsFooter />
          </View>
        </CollapsingTitleScrollView>
      </View>
      <ScreenToast content={toast} bottomOffset={tabBarHeight} onAnnounce={announce} />
      <BottomSheet onClose={closePrompt}>
        {isPromptOpen && <MicrophonePrompt onClose={closePrompt} />}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sections: { gap: 24 },
});
