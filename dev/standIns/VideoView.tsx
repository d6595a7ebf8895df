import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { VideoViewProps } from '../../src/services/media';

export function VideoView({
  ref,
  uri,
  isPlaying,
  isMuted,
  onProgress,
  onEnd,
  onError,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    seekTo(positionSec) {
      if (videoRef.current) videoRef.current.currentTime = positionSec;
    },
  }));

  useEffect(() => {
    // play() rejects when a pause interrupts it. The error event reports decoding failures.
    if (isPlaying) videoRef.current?.play().catch(() => {});
    else videoRef.current?.pause();
  }, [isPlaying]);

  return (
    <video
      ref={videoRef}
      src={uri}
      muted={isMuted}
      onTimeUpdate={(event) => onProgress(event.currentTarget.currentTime)}
      onEnded={onEnd}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
