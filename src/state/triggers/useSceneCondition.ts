import { useEffect, useState } from 'react';
import type { FrameObservation } from '../../domain/observation';
import type { TriggerEngine } from './createTriggerEngine';

export interface SceneCondition {
  isMet: (observation: FrameObservation) => boolean;
  /** How long `isMet` must stay true before the result does. */
  onDelayMs: number;
  /** How long `isMet` must stay false before the result does. */
  offDelayMs: number;
}

export function hasSubject({ faces, hands }: FrameObservation): boolean {
  return faces.length + hands.length > 0;
}

export const SUBJECT_IN_FRAME: SceneCondition = {
  isMet: hasSubject,
  onDelayMs: 0,
  offDelayMs: 500,
};

/** Debounces `condition` outside React, so a value that flickers between frames causes no render. */
export function useSceneCondition(
  store: TriggerEngine['observation'],
  condition: SceneCondition,
): boolean {
  const [result, setResult] = useState(false);

  useEffect(() => {
    let latestValue = result;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function evaluateCondition(observation: FrameObservation | null): void {
      const value = observation !== null && condition.isMet(observation);
      if (value === latestValue) return;
      latestValue = value;
      clearTimeout(timer);
      if (value === result) return;
      timer = setTimeout(
        () => setResult(value),
        value ? condition.onDelayMs : condition.offDelayMs,
      );
    }

    evaluateCondition(store.getState());
    const unsubscribe = store.subscribe(evaluateCondition);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, condition, result]);

  return result;
}
