import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Trigger } from '../domain/gestures';

export type SettingsStackParamList = {
  SettingsList: undefined;
  TriggerMap: undefined;
};

export type TabParamList = {
  Camera: undefined;
  Gallery: undefined;
  Settings: NavigatorScreenParams<SettingsStackParamList> | undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Practice: undefined;
  /** `trigger` is the Gallery's filter: swiping stays within it. */
  ShotDetail: { shotId: string; trigger: Trigger | null };
  Upgrade: undefined;
  Privacy: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList, TabParamList, SettingsStackParamList {}
  }
}
