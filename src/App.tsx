import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { ServicesContext, useServices } from './services/ServicesContext';
import { StoresContext } from './state/StoresContext';
import { useStoresLoader } from './state/useStoresLoader';
import { AppearanceContext } from './ui/AppearanceContext';
import { ErrorBoundary } from './ui/ErrorBoundary';
import { FONT_ASSETS } from './ui/fonts';
import { MessageScreen } from './ui/MessageScreen';
import { colors } from './ui/theme';

function AppContent(): ReactElement | null {
  const services = useServices();
  const { result, retryLoad } = useStoresLoader(services);
  // Without the bundled font, text falls back to the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = result.status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) services.system.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  if (result.status === 'failed') {
    return (
      <MessageScreen
        glyph={HardDrive}
        title="Can’t open your shots"
        message="Nothing was deleted. If your phone is nearly full, free up some space, then try again."
        actionLabel="Try again"
        onAction={retryLoad}
      />
    );
  }
  return (
    <StoresContext value={result.stores}>
      <RootNavigator />
    </StoresContext>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const preferences = useStore(services.accessibility.preferences);

  function handleRenderError(error: unknown): void {
    services.system.logError('render', error);
    services.system.hideSplashScreen();
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <AppearanceContext value={preferences}>
            <StatusBar style="light" />
            <ErrorBoundary onError={handleRenderError}>
              <AppContent />
            </ErrorBoundary>
          </AppearanceContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
