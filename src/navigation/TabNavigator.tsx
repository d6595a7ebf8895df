import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CameraScreen } from '../features/camera/CameraScreen';
import { GalleryScreen } from '../features/gallery/GalleryScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TriggerMapScreen } from '../features/settings/TriggerMapScreen';
import { useAppearance } from '../ui/AppearanceContext';
import { TabBarProvider } from '../ui/TabBarContext';
import type { SettingsStackParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();
const SettingsStack = createNativeStackNavigator<SettingsStackParamList>();

function SettingsNavigator(): ReactElement {
  const { isReduceMotionEnabled } = useAppearance();
  return (
    <SettingsStack.Navigator
      screenOptions={{ headerShown: false, animation: isReduceMotionEnabled ? 'fade' : 'default' }}
    >
      <SettingsStack.Screen name="SettingsList" component={SettingsScreen} />
      <SettingsStack.Screen name="TriggerMap" component={TriggerMapScreen} />
    </SettingsStack.Navigator>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <TabBarProvider>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Camera" component={CameraScreen} />
        <Tabs.Screen name="Gallery" component={GalleryScreen} />
        <Tabs.Screen name="Settings" component={SettingsNavigator} />
      </Tabs.Navigator>
    </TabBarProvider>
  );
}
