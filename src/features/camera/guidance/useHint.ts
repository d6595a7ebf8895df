import {
  hasSubject,
  useSceneCondition,
  type SceneCondition,
} from '../../../state/triggers/useSceneCondition';
import type { Capture } from '../capture/useCapture';
import { isTooDark, isTooFarForBlink, selectHint, type Hint } from './hints';

const HINT_DELAY_MS = 1500;

const DARK_SCENE: SceneCondition = { isMet: isTooDark, onDelayMs: HINT_DELAY_MS, offDelayMs: 500 };
const DISTANT_FACES: SceneCondition = { ...DARK_SCENE, isMet: isTooFarForBlink };
const EMPTY_SCENE: SceneCondition = {
  isMet: (observation) => !hasSubject(observation),
  onDelayMs: HINT_DELAY_MS,
  offDelayMs: 0,
};

export function useHint({ view, detection }: Capture): Hint | null {
  const problems = {
    isTooDark: useSceneCondition(detection.observation, DARK_SCENE),
    isEmpty: useSceneCondition(detection.observation, EMPTY_SCENE),
    isTooFar: useSceneCondition(detection.observation, DISTANT_FACES),
  };
  return view.phase === 'armed' ? selectHint(problems, view.bindings, view.outputKind) : null;
}
