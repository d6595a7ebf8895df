import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';
import type { VideoPlayer, VideoViewProps } from '../../src/services/media';

type PlaybackProps = Omit<VideoViewProps, 'ref'>;

export interface FakeVideoPlayer extends VideoPlayer {
  /** The props of the mounted view, through which a test reports progress. */
  viewProps: PlaybackProps | null;
  seekPositionsSec: number[];
}

export function createFakeVideoPlayer(): FakeVideoPlayer {
  function VideoView({ ref, ...props }: VideoViewProps): ReactElement {
    useImperativeHandle(ref, () => ({
      seekTo: (positionSec) => void player.seekPositionsSec.push(positionSec),
    }));
    useEffect(() => attachView(props));
    return <View testID="video-view" />;
  }

  function attachView(props: PlaybackProps): () => void {
    player.viewProps = props;
    return () => {
      player.viewProps = null;
    };
  }

  const player: FakeVideoPlayer = { VideoView, viewProps: null, seekPositionsSec: [] };
  return player;
}
