import { useEffect, useState } from 'react';
import type { DetectionEvent } from '../../domain/detection';
import type { Gesture } from '../../domain/gestures';
import { useStores } from '../../state/StoresContext';
import { TRIGGER_LABELS } from '../../ui/triggerLabels';

const CONFIRMATION_DURATION_MS = 1500;

interface Recognition {
  /** The gesture that fired within the last 1.5 s. */
  recognizedGesture: Gesture | null;
  /** The gesture to try next: the enabled one after the last that fired. */
  promptGesture: Gesture | null;
  handleDetection: (event: DetectionEvent) => void;
}

export function useRecognizedGesture(enabledGestures: Gesture[]): Recognition {
  const { feedback } = useStores();
  const [lastDetection, setLastDetection] = useState<{ gesture: Gesture; isRecent: boolean }>();

  useEffect(() => {
    if (!lastDetection?.isRecent) return;
    const timer = setTimeout(
      () => setLastDetection({ ...lastDetection, isRecent: false }),
      CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [lastDetection]);

  function handleDetection({ gesture }: DetectionEvent): void {
    setLastDetection({ gesture, isRecent: true });
    feedback.playHaptic('tick');
    feedback.playCue('tick');
    feedback.announce(`Got it. ${TRIGGER_LABELS[gesture]}.`);
  }

  const lastIndex = lastDetection ? enabledGestures.indexOf(lastDetection.gesture) : -1;
  return {
    recognizedGesture: lastDetection?.isRecent ? lastDetection.gesture : null,
    promptGesture: enabledGestures[lastIndex + 1] ?? enabledGestures[0] ?? null,
    handleDetection,
  };
}
