import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  Accessibility,
  AccessibilityPreferences,
  Clock,
  Display,
  HapticPattern,
  Haptics,
  System,
} from '../../src/services/device';

export interface FakeHaptics extends Haptics {
  playedPatterns: HapticPattern[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedPatterns: HapticPattern[] = [];
  return { playedPatterns, play: (pattern) => void playedPatterns.push(pattern) };
}

export interface FakeDisplay extends Display {
  /** The number of calls that have not been reverted. */
  activeCounts: Record<keyof Display, number>;
}

export function createFakeDisplay(): FakeDisplay {
  const activeCounts = { keepAwake: 0, maximizeBrightness: 0 };

  function countCall(name: keyof Display): () => void {
    activeCounts[name] += 1;
    return () => {
      activeCounts[name] -= 1;
    };
  }

  return {
    activeCounts,
    keepAwake: () => countCall('keepAwake'),
    maximizeBrightness: () => countCall('maximizeBrightness'),
  };
}

export interface FakeAccessibility extends Accessibility {
  preferences: StoreApi<AccessibilityPreferences>;
  announcements: string[];
}

export function createFakeAccessibility(): FakeAccessibility {
  const announcements: string[] = [];
  const preferences = createStore<AccessibilityPreferences>(() => ({
    isScreenReaderEnabled: false,
    isReduceMotionEnabled: false,
    isReduceTransparencyEnabled: false,
  }));
  return { preferences, announcements, announce: (text) => void announcements.push(text) };
}

export interface FakeClock extends Clock {
  /** Added to `Date.now()`. */
  offsetMs: number;
}

export function createFakeClock(): FakeClock {
  const clock: FakeClock = { offsetMs: 0, getTimeMs: () => Date.now() + clock.offsetMs };
  return clock;
}

export interface FakeSystem extends System {
  isSplashScreenVisible: boolean;
  openedUrls: string[];
  loggedErrors: { operation: string; error: unknown }[];
}

export function createFakeSystem(): FakeSystem {
  let uuidCount = 0;
  const system: FakeSystem = {
    appVersion: '1.0.0',
    isSplashScreenVisible: true,
    openedUrls: [],
    loggedErrors: [],
    createUuid() {
      uuidCount += 1;
      return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
    },
    hideSplashScreen() {
      system.isSplashScreenVisible = false;
    },
    openUrl: (url) => void system.openedUrls.push(url),
    logError: (operation, error) => void system.loggedErrors.push({ operation, error }),
  };
  return system;
}
