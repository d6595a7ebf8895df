import { useEffect, useState, type RefObject } from 'react';
import type { VideoViewHandle } from '../../../services/media';
import { useServices } from '../../../services/ServicesContext';
import { useAppearance } from '../../../ui/AppearanceContext';

export interface Playback {
  isPlaying: boolean;
  isMuted: boolean;
  positionSec: number;
  durationSec: number;
  togglePlaying: () => void;
  toggleMuted: () => void;
  seekTo: (positionSec: number) => void;
  handleProgress: (positionSec: number) => void;
  handleEnd: () => void;
}

/** Starts muted, because the app's audio session ignores the silent switch. */
export function usePlayback(
  videoRef: RefObject<VideoViewHandle | null>,
  durationSec: number,
): Playback {
  const { lifecycle } = useServices();
  const [isPlaying, setIsPlaying] = useState(!useAppearance().isReduceMotionEnabled);
  const [isMuted, setIsMuted] = useState(true);
  const [positionSec, setPositionSec] = useState(0);

  useEffect(
    () =>
      lifecycle.subscribe((state) => {
        if (state !== 'active') setIsPlaying(false);
      }),
    [lifecycle],
  );

  function seekTo(nextPositionSec: number): void {
    videoRef.current?.seekTo(nextPositionSec);
    setPositionSec(nextPositionSec);
  }

  return {
    isPlaying,
    isMuted,
    positionSec,
    durationSec,
    seekTo,
    togglePlaying() {
      if (!isPlaying && positionSec >= durationSec) seekTo(0);
      setIsPlaying(!isPlaying);
    },
    toggleMuted: () => setIsMuted(!isMuted),
    handleProgress(reportedPositionSec) {
      if (isPlaying) setPositionSec(reportedPositionSec);
    },
    handleEnd() {
      setIsPlaying(false);
      setPositionSec(durationSec);
    },
  };
}
