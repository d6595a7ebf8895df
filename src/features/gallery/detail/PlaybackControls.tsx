import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../domain/format';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { Slider } from '../../../ui/Slider';
import { maxFontScales, MIN_TARGET_SIZE } from '../../../ui/theme';
import { MediaBar } from './MediaBar';
import type { Playback } from './usePlayback';

const SEEK_STEP_SEC = 5;
const ICON_SIZE = 20;

function TimeLabel({ timeSec }: { timeSec: number }): ReactElement {
  return (
    <AppText
      aria-hidden
      variant="footnote"
      weight="medium"
      isTabular
      maxFontSizeMultiplier={maxFontScales.compact}
    >
      {formatDuration(timeSec)}
    </AppText>
  );
}

export function PlaybackControls({ playback }: { playback: Playback }): ReactElement {
  const { isPlaying, isMuted, positionSec, durationSec } = playback;
  return (
    <MediaBar edge="bottom">
      <PressableScale
        aria-label={isPlaying ? 'Pause' : 'Play'}
        onPress={playback.togglePlaying}
        style={styles.button}
      >
        <Icon glyph={isPlaying ? Pause : Play} size={ICON_SIZE} isFilled />
      </PressableScale>
      <TimeLabel timeSec={positionSec} />
      <View style={styles.scrubber}>
        <Slider
          variant="continuous"
          label="Playback position"
          valueText={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
          value={positionSec}
          min={0}
          max={durationSec}
          step={SEEK_STEP_SEC}
          onChange={playback.seekTo}
        />
      </View>
      <TimeLabel timeSec={durationSec} />
      <PressableScale
        aria-label={isMuted ? 'Unmute' : 'Mute'}
        onPress={playback.toggleMuted}
        style={styles.button}
      >
        <Icon glyph={isMuted ? VolumeX : Volume2} size={ICON_SIZE} />
      </PressableScale>
    </MediaBar>
  );
}

const styles = StyleSheet.create({
  button: { padding: (MIN_TARGET_SIZE - ICON_SIZE) / 2 },
  scrubber: { flex: 1, marginHorizontal: 12 },
});
