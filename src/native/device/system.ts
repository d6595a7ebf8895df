import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import type { System } from '../../services/device';
import { logError, runLogged } from '../logError';

/** Call before the first render, which would otherwise hide the splash screen. */
export function createSystem(): System {
  void runLogged('preventAutoHideAsync', SplashScreen.preventAutoHideAsync);

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    createUuid: randomUUID,
    hideSplashScreen: SplashScreen.hide,
    openUrl: (url) => void runLogged(`openURL(${url})`, () => Linking.openURL(url)),
    logError,
  };
}
