import { useEffect, useEffectEvent } from 'react';
import { useStores } from '../../../state/StoresContext';
import type { ViewfinderState } from '../ViewfinderState';
import { describeScene } from './describeScene';
import { getModeGestures } from './hints';

/** A description is spoken once two consecutive samples agree. */
const SAMPLE_INTERVAL_MS = 750;

/** While armed, announces each change of the scene without interrupting other speech. */
export function useSpokenGuidance({ view, detection, hint, hold }: ViewfinderState): void {
  const { feedback } = useStores();
  const isArmed = view.phase === 'armed';

  const getDescription = useEffectEvent((): string | null => {
    const observation = detection.observation.getState();
    if (!observation || hold) return null;
    const [trigger = 'manual'] = getModeGestures(view.bindings, view.outputKind);
    return describeScene(observation.faces, hint, trigger);
  });

  useEffect(() => {
    if (!isArmed) return;
    let previousSample: string | null = null;
    let lastAnnouncement: string | null = null;

    const timer = setInterval(() => {
      const description = getDescription();
      const isStable = description === previousSample;
      previousSample = description;
      if (description === null || description === lastAnnouncement) return;
      if (!isStable || feedback.isPlaybackAudible()) return;
      lastAnnouncement = description;
      feedback.announce(description);
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isArmed, feedback]);
}
