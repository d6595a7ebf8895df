import { useEventListener } from 'expo';
import * as ExpoVideo from 'expo-video';
import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { VideoPlayer, VideoViewProps } from '../../services/media';
import type { AudioSession } from '../audio/audioSession';

const PROGRESS_INTERVAL_SEC = 0.25;

function configurePlayer(player: ExpoVideo.VideoPlayer): void {
  // The iOS default stops the user's music.
  player.audioMixingMode = 'mixWithOthers';
  player.timeUpdateEventInterval = PROGRESS_INTERVAL_SEC;
}

function setMuted(player: ExpoVideo.VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

function setPosition(player: ExpoVideo.VideoPlayer, positionSec: number): void {
  player.currentTime = positionSec;
}

function PlayerView({
  ref,
  uri,
  isPlaying,
  isMuted,
  onProgress,
  onEnd,
  onError,
}: VideoViewProps): ReactElement {
  const player = ExpoVideo.useVideoPlayer(uri, configurePlayer);

  useImperativeHandle(ref, () => ({ seekTo: (positionSec) => setPosition(player, positionSec) }), [
    player,
  ]);
  useEffect(() => setMuted(player, isMuted), [player, isMuted]);
  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    // Android also sends this event while paused.
    if (isPlaying) onProgress(currentTime);
  });
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  return (
    <ExpoVideo.VideoView
      player={player}
      style={StyleSheet.absoluteFill}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default SurfaceView ignores the transform and opacity of a swipe gesture.
      surfaceType="textureView"
    />
  );
}

export function createVideoPlayer(audioSession: AudioSession): VideoPlayer {
  // expo-video selects a playback category with the session's current options. That fails with the
  // options of a recording category, so the player exists only while no input is open.
  function VideoView(props: VideoViewProps): ReactElement | null {
    const isInputActive = useStore(audioSession.isInputActive);
    return isInputActive ? null : <PlayerView {...props} />;
  }

  return { VideoView };
}
