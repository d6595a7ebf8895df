import { useEffect, useReducer } from 'react';
import { SUBJECT_IN_FRAME, useSceneCondition } from '../../state/triggers/useSceneCondition';
import type { Capture } from './capture/useCapture';

const IDLE_TIMEOUT_MS = 3 * 60_000;

/** Pauses an armed camera that sees nobody. Returns a function that restarts the timeout. */
export function useIdlePause({ view, session, detection }: Capture): () => void {
  const isSubjectInFrame = useSceneCondition(detection.observation, SUBJECT_IN_FRAME);
  const isIdle = view.phase === 'armed' && !isSubjectInFrame;
  const [restartCount, restartTimer] = useReducer((count: number) => count + 1, 0);
  const { setStatus } = session;

  useEffect(() => {
    if (!isIdle) return;
    const timer = setTimeout(() => setStatus('paused'), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isIdle, restartCount, setStatus]);

  return restartTimer;
}
