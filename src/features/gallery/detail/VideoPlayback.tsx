import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shot } from '../../../domain/shot';
import type { VideoViewHandle } from '../../../services/media';
import { useServices } from '../../../services/ServicesContext';
import { PlaybackControls } from './PlaybackControls';
import { usePlayback } from './usePlayback';

interface VideoPlaybackProps {
  shot: Shot;
  onError: () => void;
}

export function VideoPlayback({ shot, onError }: VideoPlaybackProps): ReactElement {
  const { fileStorage, videoPlayer } = useServices();
  const videoRef = useRef<VideoViewHandle>(null);
  const playback = usePlayback(videoRef, shot.durationSec ?? 0);

  return (
    <>
      <View aria-hidden style={styles.video}>
        <videoPlayer.VideoView
          ref={videoRef}
          uri={fileStorage.getUri(shot.fileName)}
          isPlaying={playback.isPlaying}
          isMuted={playback.isMuted}
          onProgress={playback.handleProgress}
          onEnd={playback.handleEnd}
          onError={onError}
        />
      </View>
      <PlaybackControls playback={playback} />
    </>
  );
}

const styles = StyleSheet.create({
  video: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
