import { Mutex } from 'async-mutex';
import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import type { Display, LifecycleState } from '../../services/device';
import type { ReadonlyStore } from '../../services/ReadonlyStore';
import { runLogged } from '../logError';

const MAX_BRIGHTNESS = 1;

export function createDisplay(lifecycle: ReadonlyStore<LifecycleState>): Display {
  const brightnessMutex = new Mutex();
  const brightnessRequests = new Set<symbol>();
  /** The user's brightness while it is overridden, and otherwise null. */
  let savedBrightness: number | null = null;
  let keepAwakeCount = 0;

  async function applyBrightness(): Promise<void> {
    // iOS keeps an app's brightness after the user leaves it and ignores a change from the
    // background, so the override already ends at `inactive`.
    const shouldOverride = brightnessRequests.size > 0 && lifecycle.getState() === 'active';
    if (shouldOverride) {
      savedBrightness ??= await getBrightnessAsync();
      await setBrightnessAsync(MAX_BRIGHTNESS);
    } else if (savedBrightness !== null) {
      if (Platform.OS === 'ios') await setBrightnessAsync(savedBrightness);
      else await restoreSystemBrightnessAsync();
      savedBrightness = null;
    }
  }

  function updateBrightness(): void {
    void runLogged('applyBrightness', () => brightnessMutex.runExclusive(applyBrightness));
  }

  lifecycle.subscribe(updateBrightness);

  return {
    keepAwake() {
      keepAwakeCount += 1;
      const tag = `display-${keepAwakeCount}`;
      void runLogged('activateKeepAwakeAsync', () => activateKeepAwakeAsync(tag));
      return () => void runLogged('deactivateKeepAwake', () => deactivateKeepAwake(tag));
    },
    maximizeBrightness() {
      const request = Symbol();
      brightnessRequests.add(request);
      updateBrightness();
      return () => {
        brightnessRequests.delete(request);
        updateBrightness();
      };
    },
  };
}
