import { useIsFocused, useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isSoundGesture, type Gesture } from '../../domain/gestures';
import {
  getVideoStartGestures,
  getVideoStopGestures,
  type TriggerAction,
  type TriggerBinding,
} from '../../domain/triggerBindings';
import { useServices } from '../../services/ServicesContext';
import { useIsPremium, useStoredBindings } from '../../state/settings/useSettings';
import { useStores } from '../../state/StoresContext';
import { BottomSheet } from '../../ui/BottomSheet';
import { NoticeCard } from '../../ui/NoticeCard';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenToast } from '../../ui/ScreenToast';
import { useTabBarVariant } from '../../ui/TabBarContext';
import { TextButton } from '../../ui/TextButton';
import { margins } from '../../ui/theme';
import { useScreenLayout } from '../../ui/useScreenLayout';
import { SettingsSection } from './list/SettingsSection';
import { ActionPicker } from './triggerMap/ActionPicker';
import { BindingRow } from './triggerMap/BindingRow';
import { useSettingsToast } from './useSettingsToast';

export function TriggerMapScreen(): ReactElement {
  const navigation = useNavigation();
  const { announce } = useServices().accessibility;
  const { feedback, settings } = useStores();
  const { tabBarHeight } = useScreenLayout();
  const [toast] = useSettingsToast();
  const bindings = useStoredBindings();
  const [editedGesture, setEditedGesture] = useState<Gesture | null>(null);
  const editedBinding = bindings.find(({ gesture }) => gesture === editedGesture);
  const isStopGestureMissing =
    getVideoStartGestures(bindings).length > 0 && getVideoStopGestures(bindings).length === 0;
  useTabBarVariant(editedBinding ? 'hidden' : 'standard');

  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && !isPremium) navigation.goBack();
  }, [isFocused, isPremium, navigation]);

  function selectAction(action: TriggerAction): void {
    if (editedGesture) settings.updateBinding(editedGesture, { action });
    feedback.playHaptic('selection');
    setEditedGesture(null);
  }

  function renderRow(binding: TriggerBinding): ReactElement {
    const { gesture } = binding;
    return <BindingRow key={gesture} binding={binding} onPress={() => setEditedGesture(gesture)} />;
  }

  return (
    <View style={styles.fill}>
      <View aria-hidden={editedBinding !== undefined} style={styles.fill}>
        <ScreenHeader
          title="Trigger map"
          subtitle="Choose what each trigger does"
          onBack={() => navigation.goBack()}
        />
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: tabBarHeight + 16 }]}>
          {isStopGestureMissing && (
            <NoticeCard
              glyph={Info}
              title="No trigger stops video"
              message="You’ll need to tap the shutter, or turn on a trigger that stops it."
            />
          )}
          <SettingsSection title="Gestures">
            {bindings.filter(({ gesture }) => !isSoundGesture(gesture)).map(renderRow)}
          </SettingsSection>
          <SettingsSection title="Sounds">
            {bindings.filter(({ gesture }) => isSoundGesture(gesture)).map(renderRow)}
          </SettingsSection>
          <TextButton label="Reset to defaults" onPress={settings.resetActions} />
        </ScrollView>
      </View>
      <ScreenToast content={toast} bottomOffset={tabBarHeight} onAnnounce={announce} />
      <BottomSheet onClose={() => setEditedGesture(null)}>
        {editedBinding && <ActionPicker binding={editedBinding} onSelect={selectAction} />}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: 24, padding: margins.list },
});
