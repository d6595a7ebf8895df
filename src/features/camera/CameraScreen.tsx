import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useStoredSettings } from '../../state/settings/useSettings';
import type { CameraSession } from '../../state/triggers/useCameraSession';
import { useRotation } from '../../state/triggers/useRotation';
import { CAMERA_BLOCKER_MESSAGES } from '../../ui/cameraBlockerMessages';
import { MessageScreen } from '../../ui/MessageScreen';
import { useTabBarVariant, type TabBarVariant } from '../../ui/TabBarContext';
import { colors } from '../../ui/theme';
import { useScreenLayout } from '../../ui/useScreenLayout';
import { CameraFeed } from './CameraFeed';
import { computeCameraLayout } from './cameraLayout';
import { useCapture, type Capture } from './capture/useCapture';
import { useAnnouncement } from './guidance/useAnnouncement';
import { useIdlePause } from './useIdlePause';
import { Viewfinder } from './Viewfinder';

function getTabBarVariant({ session, view }: Capture, isScreenLightOn: boolean): TabBarVariant {
  if (session.blocker) return 'standard';
  if (view.isBusy) return 'hidden';
  return isScreenLightOn ? 'light' : 'transparent';
}

function BlockerMessage({ session }: { session: CameraSession }): ReactElement | null {
  const { blocker, resolveBlocker } = session;
  const message = blocker && CAMERA_BLOCKER_MESSAGES[blocker];
  useAnnouncement(message && message.title);

  return (
    message && (
      <Pressable
        accessible={false}
        onPress={blocker === 'paused' ? resolveBlocker : undefined}
        style={StyleSheet.absoluteFill}
      >
        <MessageScreen {...message} onAction={resolveBlocker} hasTabBar />
      </Pressable>
    )
  );
}

export function CameraScreen(): ReactElement {
  const { display } = useServices();
  const capture = useCapture();
  const { session, view } = capture;
  const isFocused = useIsFocused();
  const screen = useScreenLayout();
  const isScreenLightOn = useStoredSettings().screenLightOn && !session.blocker;
  const layout = computeCameraLayout(screen, useRotation(screen.isLandscape), isScreenLightOn);
  const restartIdleTimer = useIdlePause(capture);

  useTabBarVariant(
    getTabBarVariant(capture, isScreenLightOn),
    session.blocker ? 'bottom' : layout.controlEdge,
  );

  const isBrightnessMaximized = isScreenLightOn && session.isRunning;
  useEffect(
    () => (isBrightnessMaximized ? display.maximizeBrightness() : undefined),
    [isBrightnessMaximized, display],
  );

  return (
    <View
      testID="camera-screen"
      onTouchStart={restartIdleTimer}
      style={[styles.screen, isScreenLightOn && styles.screenLight]}
    >
      {isFocused && (
        <StatusBar
          animated
          style={isScreenLightOn ? 'dark' : 'light'}
          // On Android, hiding the bar changes the safe area, which would move the chips.
          hidden={screen.isCompact || (view.isBusy && Platform.OS !== 'android')}
        />
      )}
      <CameraFeed capture={capture} layout={layout} />
      {!session.blocker && <Viewfinder capture={capture} layout={layout} />}
      <BlockerMessage session={session} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  screenLight: { backgroundColor: colors.screenLight },
});
