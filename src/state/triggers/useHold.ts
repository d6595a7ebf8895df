import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Gesture } from '../../domain/gestures';
import { getHoldDurationMs } from '../../domain/sensitivity';
import { useStores } from '../StoresContext';
import type { GestureReadings, TriggerEngine } from './createTriggerEngine';

/** Hides holds that last only a frame or two. */
const VISIBLE_HOLD_MS = 120;
/** Natural blinks last up to about 270 ms, and must change nothing on screen. */
const VISIBLE_BLINK_MS = 300;

export interface Hold {
  gesture: Gesture;
  trackId: number | null;
}

export function getHeldMs(readings: GestureReadings, gesture: Gesture): number {
  return readings[gesture]?.heldMs ?? 0;
}

function findVisibleHold(readings: GestureReadings, gestures: Gesture[]): Hold | null {
  const gesture = gestures.find(
    (candidate) =>
      getHeldMs(readings, candidate) >=
      (candidate === 'blink' ? VISIBLE_BLINK_MS : VISIBLE_HOLD_MS),
  );
  return gesture ? { gesture, trackId: readings[gesture]?.trackId ?? null } : null;
}

/** Returns the hold in progress among `gestures`, once it has lasted long enough to show. */
export function useHold(store: TriggerEngine['readings'], gestures: Gesture[]): Hold | null {
  return useStore(
    store,
    useShallow((readings) => findVisibleHold(readings, gestures)),
  );
}

/** Plays the cue to reopen the eyes. Every other gesture fires as soon as its hold completes. */
export function useBlinkHoldCue(
  store: TriggerEngine['readings'],
  gestures: Gesture[],
  sensitivity: number,
): void {
  const { feedback } = useStores();
  const isHoldComplete = useStore(
    store,
    (readings) =>
      gestures.includes('blink') && getHeldMs(readings, 'blink') >= getHoldDurationMs(sensitivity),
  );
  useEffect(() => {
    if (isHoldComplete) feedback.playCue('holdComplete');
  }, [isHoldComplete, feedback]);
}
