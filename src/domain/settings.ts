import { type } from 'arktype';
import { MAX_SENSITIVITY, MIN_SENSITIVITY } from './sensitivity';
import type { MediaKind } from './shot';
import { parseStoredFields, type FieldSchemas } from './storedFields';

export const MIN_COUNTDOWN_SEC = 1;
export const MAX_COUNTDOWN_SEC = 10;
export const FREE_COUNTDOWN_SEC = 3;

export const BURST_COUNTS = [1, 3, 5] as const;
export type BurstCount = (typeof BURST_COUNTS)[number];

export interface Settings {
  sensitivity: number;
  countdownSec: number;
  hapticsOn: boolean;
  captureMode: MediaKind;
  onboardingDone: boolean;
  countdownSoundsOn: boolean;
  /** Null until the user chooses: spoken guidance is then on while a screen reader runs. */
  spokenGuidanceOn: boolean | null;
  burstCount: BurstCount;
  waitForOpenEyesOn: boolean;
  mirrorPhotosOn: boolean;
  screenLightOn: boolean;
  gridOn: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  sensitivity: 3,
  countdownSec: FREE_COUNTDOWN_SEC,
  hapticsOn: true,
  captureMode: 'photo',
  onboardingDone: false,
  countdownSoundsOn: true,
  spokenGuidanceOn: null,
  burstCount: 1,
  waitForOpenEyesOn: true,
  mirrorPhotosOn: false,
  screenLightOn: false,
  gridOn: false,
};

const SETTINGS_SCHEMAS: FieldSchemas<Settings> = {
  sensitivity: type('number.integer').atLeast(MIN_SENSITIVITY).atMost(MAX_SENSITIVITY),
  countdownSec: type('number.integer').atLeast(MIN_COUNTDOWN_SEC).atMost(MAX_COUNTDOWN_SEC),
  hapticsOn: type.boolean,
  captureMode: type("'photo' | 'video'"),
  onboardingDone: type.boolean,
  countdownSoundsOn: type.boolean,
  spokenGuidanceOn: type('boolean | null'),
  burstCount: type.enumerated(...BURST_COUNTS),
  waitForOpenEyesOn: type.boolean,
  mirrorPhotosOn: type.boolean,
  screenLightOn: type.boolean,
  gridOn: type.boolean,
};

/** An invalid or missing field falls back to its default alone. */
export function parseSettings(stored: unknown): Settings {
  return parseStoredFields(stored, SETTINGS_SCHEMAS, DEFAULT_SETTINGS);
}

export function isSpokenGuidanceOn(settings: Settings, isScreenReaderEnabled: boolean): boolean {
  return settings.spokenGuidanceOn ?? isScreenReaderEnabled;
}
