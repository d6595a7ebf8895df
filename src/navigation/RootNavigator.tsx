import {
  DarkTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type Route,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ShotDetailScreen } from '../features/gallery/ShotDetailScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { PracticeScreen } from '../features/practice/PracticeScreen';
import { PrivacyScreen } from '../features/settings/PrivacyScreen';
import { UpgradeScreen } from '../features/subscription/UpgradeScreen';
import { useStores } from '../state/StoresContext';
import { useAppearance } from '../ui/AppearanceContext';
import { colors } from '../ui/theme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

/** Bottom tabs have no orientation option, so the stack screen that holds them follows the tab. */
function getTabsOptions({ route }: { route: Route<string> }): NativeStackNavigationOptions {
  const tabName = getFocusedRouteNameFromRoute(route) ?? 'Camera';
  return { orientation: tabName === 'Camera' ? 'default' : 'portrait_up', animation: 'fade' };
}

/** An iOS full-screen modal takes the root view out of the window, so that view's insets go stale. */
function renderModalLayout({ children }: { children: ReactElement }): ReactElement {
  return <SafeAreaProvider>{children}</SafeAreaProvider>;
}

export function RootNavigator(): ReactElement {
  const { settings } = useStores();
  const isOnboardingDone = useStore(settings.state, (state) => state.settings.onboardingDone);
  const { isReduceMotionEnabled } = useAppearance();

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          orientation: 'portrait_up',
          animation: isReduceMotionEnabled ? 'fade' : 'default',
        }}
      >
        {isOnboardingDone ? (
          <Stack.Screen name="Tabs" component={TabNavigator} options={getTabsOptions} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="Practice" component={PracticeScreen} />
        <Stack.Group
          screenOptions={{ presentation: 'fullScreenModal' }}
          screenLayout={renderModalLayout}
        >
          <Stack.Screen
            name="ShotDetail"
            component={ShotDetailScreen}
            options={{ orientation: 'default' }}
          />
          <Stack.Screen name="Upgrade" component={UpgradeScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
