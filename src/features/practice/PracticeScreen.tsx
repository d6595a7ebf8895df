import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getEnabledGestures } from '../../domain/triggerBindings';
import { useEffectiveSettings } from '../../state/settings/useSettings';
import { useStores } from '../../state/StoresContext';
import { useCameraSession } from '../../state/triggers/useCameraSession';
import { useBlinkHoldCue } from '../../state/triggers/useHold';
import { useTriggerDetection } from '../../state/triggers/useTriggerDetection';
import { CAMERA_BLOCKER_MESSAGES } from '../../ui/cameraBlockerMessages';
import { MessageScreen } from '../../ui/MessageScreen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SensitivityControl } from '../../ui/SensitivityControl';
import { colors, margins, radii } from '../../ui/theme';
import { useScreenLayout } from '../../ui/useScreenLayout';
import { MeterList } from './MeterList';
import { PracticePreview } from './PracticePreview';
import { useRecognizedGesture } from './useRecognizedGesture';

export function PracticeScreen(): ReactElement {
  const navigation = useNavigation();
  const { settings } = useStores();
  const { insets } = useScreenLayout();
  const { bindings, sensitivity } = useEffectiveSettings();
  const enabledGestures = getEnabledGestures(bindings);
  const { recognizedGesture, promptGesture, handleDetection } =
    useRecognizedGesture(enabledGestures);

  const session = useCameraSession();
  const detection = useTriggerDetection({
    isActive: session.isRunning,
    config: { enabledGestures, sensitivity },
    onDetection: handleDetection,
  });
  useBlinkHoldCue(detection.readings, enabledGestures, sensitivity);

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title="Practice"
        subtitle="No photos are taken"
        onBack={() => navigation.goBack()}
      />
      <View style={styles.screen}>
        <View aria-hidden={session.blocker !== null} style={styles.screen}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 12 }]}
          >
            <PracticePreview
              session={session}
              detection={detection}
              enabledGestures={enabledGestures}
              recognizedGesture={recognizedGesture}
              promptGesture={promptGesture}
            />
            <View style={styles.card}>
              <MeterList detection={detection} />
            </View>
            <View style={styles.card}>
              <SensitivityControl
                sensitivity={sensitivity}
                onChange={(value) => settings.updateSettings({ sensitivity: value })}
              />
            </View>
          </ScrollView>
        </View>
        {session.blocker && (
          <View style={StyleSheet.absoluteFill}>
            <MessageScreen
              {...CAMERA_BLOCKER_MESSAGES[session.blocker]}
              onAction={session.resolveBlocker}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: margins.list },
  card: { borderRadius: radii.card, backgroundColor: colors.surface },
});
